import { expect, test } from 'vitest';

import { createTestDevice, getStreaks, launchApp, logDays, SeededRandom } from '../../test';
import { shiftDate } from '../dates';
import { setRestDay } from './rest-day-commands';

/** Each character is a day, and the last is today: P is practised, R is rest and - is missed. */
async function launchWithDays(pattern) {
  const app = await launchApp(createTestDevice('2026-03-12T10:00+01:00'));
  for (const [index, mark] of [...pattern].entries()) {
    const date = shiftDate('2026-03-12', index + 1 - pattern.length);
    await (mark === 'P'
      ? logDays(app.repository, date)
      : setRestDay(app.repository, date, mark === 'R'));
  }
  return app;
}

test.each([
  ['PPRRP', 3],
  ['PPRR-', 2],
  ['PPRR', 2],
  ['PP-RP', 1],
  ['PPR--', 0],
  ['RRR', 0],
])('%s is a streak of %d', async (pattern, expected) => {
  expect(getStreaks((await launchWithDays(pattern)).repository).current).toBe(expected);
});

test('a milestone counts only the practised days of a streak', async () => {
  const { repository } = await launchWithDays('PPRR-');

  expect(await logDays(repository, '2026-03-12')).toEqual({ milestone: 3 });
});

test('practice on a rest day counts', async () => {
  const { repository } = await launchWithDays('PRP');
  await logDays(repository, '2026-03-11');

  expect(getStreaks(repository).current).toBe(3);
});

test('a streak is unknown while rest days lead into months that are still loading', async () => {
  const { repository } = await launchApp(await launchWithDays(`PP${'R'.repeat(14)}P`));

  expect(getStreaks(repository).current).toBeNull();
});

test('streaks equal those of the same days with the rest days cut out', async () => {
  const random = new SeededRandom(9);
  for (let run = 0; run < 40; run += 1) {
    const pattern = Array.from({ length: 25 }, () => random.pickItem([...'PPPRR-'])).join('');
    const runLengths = pattern
      .replace(/-$/, '')
      .replaceAll('R', '')
      .split('-')
      .map((days) => days.length);

    expect(getStreaks((await launchWithDays(pattern)).repository)).toEqual({
      current: runLengths.at(-1),
      best: Math.max(...runLengths),
    });
  }
});
