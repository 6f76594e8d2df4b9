import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../test';
import { createSession, SCALES } from '../../test/fixtures';
import { createSessionFormSchema, getStartEndingNow, toSessionFormValues } from './session-form';

const berlinClock = new FakeClock('2026-03-02T10:00+01:00');
const honoluluClock = new FakeClock('2026-06-09T23:00-10:00', 'Pacific/Honolulu');

function parseEntry(overrides, clock = berlinClock) {
  const values = {
    areaId: SCALES.id,
    date: '2026-03-02',
    time: '09:00',
    minutes: '30',
    notes: '',
    pieceId: null,
    tempoBpm: '',
  };
  return createSessionFormSchema(clock).safeParse({ ...values, ...overrides });
}

function parseEdit(session, edits, clock = berlinClock) {
  return createSessionFormSchema(clock, session).parse({
    ...toSessionFormValues(session, clock),
    ...edits,
  });
}

describe('a new entry', () => {
  it('starts in the current zone', () => {
    expect(parseEntry({ time: '00:30' }).data).toEqual({
      pieceId: null,
      tempoBpm: null,
      areaId: SCALES.id,
      localDate: '2026-03-02',
      startedAt: '2026-03-01T23:30:00.000Z',
      durationSeconds: 1800,
      notes: '',
    });
  });

  it.each([
    ['date', '2026-03-03', 'futureDate'],
    ['time', '10:01', 'futureTime'],
    ['minutes', '601', 'minutesRange'],
    ['areaId', '', 'areaRequired'],
  ])('reports %s %j at its field as %s', (field, value, message) => {
    expect(parseEntry({ [field]: value }).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it('can start in the current minute', () => {
    expect(parseEntry({ time: '10:00' }).success).toBe(true);
  });

  it('starts on the previous date when it ends just after midnight', () => {
    const clock = new FakeClock('2026-03-03T00:10+01:00');

    expect(getStartEndingNow(clock, 30)).toEqual({ date: '2026-03-02', time: '23:40' });
  });

  it('can end now during the hour that repeats when daylight saving time ends', () => {
    const clock = new FakeClock('2026-10-25T02:20+01:00');

    const { data } = parseEntry(getStartEndingNow(clock, 30), clock);

    expect(data?.startedAt).toBe('2026-10-25T00:50:00.000Z');
  });
});

describe('an edit', () => {
  const timing = { startedAt: '2026-03-01T08:00:42.123Z', durationSeconds: 125 };
  const session = createSession('2026-03-01', timing);
  const tokyoSession = createSession('2026-06-10', { startedAt: '2026-06-10T00:00:00.000Z' });

  it('of the notes keeps the exact start and duration', () => {
    expect(parseEdit(session, { notes: 'Slow' })).toMatchObject({ ...timing, notes: 'Slow' });
  });

  it('of the minutes replaces the duration', () => {
    expect(parseEdit(session, { minutes: '3' }).durationSeconds).toBe(180);
  });

  it('of the date moves the start', () => {
    expect(parseEdit(session, { date: '2026-02-27' })).toMatchObject({
      localDate: '2026-02-27',
      startedAt: '2026-02-27T08:00:00.000Z',
    });
  });

  it('of the notes keeps a date that is still in the future in the current zone', () => {
    expect(parseEdit(tokyoSession, { notes: 'Slow' }, honoluluClock)).toMatchObject({
      localDate: '2026-06-10',
      startedAt: tokyoSession.startedAt,
    });
  });

  it('of the time shifts a session from another zone by the difference only', () => {
    expect(parseEdit(tokyoSession, { time: '15:00' }, honoluluClock)).toMatchObject({
      localDate: '2026-06-10',
      startedAt: '2026-06-10T01:00:00.000Z',
    });
  });
});

it('accepts a past start time on a session from a zone further west', () => {
  const session = createSession('2026-06-09', { startedAt: '2026-06-09T22:30:00.000Z' });

  expect(
    parseEdit(session, { time: '18:30' }, new FakeClock('2026-06-10T14:00+02:00')),
  ).toMatchObject({
    localDate: '2026-06-09',
    startedAt: '2026-06-09T16:30:00.000Z',
  });
});
