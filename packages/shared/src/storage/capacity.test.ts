import { beforeAll, describe, expect, it } from 'vitest';

import { createSessionInput, launchApp, listSessions, logDays } from '../../test/fixtures';
import { listDates, shiftDate } from '../dates';
import { saveSessions } from '../repository';

const TODAY = '2026-03-02';
const SESSIONS_PER_DAY = 8;
/** Half of the 2 MB that Android can read back. */
const MAX_VALUE_BYTES = 1_000_000;

async function launchWithHistory(dayCount, notes = 'Three octaves, slow bows. '.repeat(8)) {
  const app = await launchApp();
  const inputs = listDates(shiftDate(TODAY, 1 - dayCount), dayCount).flatMap((date) =>
    Array.from({ length: SESSIONS_PER_DAY }, () => createSessionInput(date, { notes })),
  );
  await saveSessions(app.repository, inputs);
  return app;
}

function getLargestValueBytes({ storage }) {
  return Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)));
}

async function measureSaveBytes({ repository, storage }) {
  const writeCount = storage.writes.length;
  await logDays(repository, TODAY);
  return Buffer.byteLength(JSON.stringify(storage.writes.slice(writeCount)));
}

describe('ten years at eight sessions a day', () => {
  let app;

  beforeAll(async () => {
    app = await launchWithHistory(3650);
  });

  it('all load', async () => {
    const { repository, faults } = await launchApp(app);

    await repository.waitForHistory();

    expect(faults).toEqual([]);
    expect(listSessions(repository)).toHaveLength(29_200);
  });

  it('fit in values that Android can read back', () => {
    expect(getLargestValueBytes(app)).toBeLessThan(MAX_VALUE_BYTES);
  });
});

describe('a save', () => {
  it('writes no more after ten years than after one month', async () => {
    const bytesAfterOneMonth = await measureSaveBytes(await launchWithHistory(31));
    const bytesAfterTenYears = await measureSaveBytes(await launchWithHistory(3650));

    expect(bytesAfterTenYears).toBeLessThanOrEqual(bytesAfterOneMonth);
  });

  it('splits a month of the longest notes into values that Android can read back', async () => {
    const app = await launchWithHistory(61, '🎻'.repeat(2000));

    expect(getLargestValueBytes(app)).toBeLessThan(MAX_VALUE_BYTES);
  });
});
