import { expect, test } from 'vitest';

import {
  createPairedApps,
  createUnpairedApps,
  joinStore,
  listSessionIds,
  listSessions,
  SCALES,
  syncInOrder,
  TECHNIQUE,
} from '../../test';
import { importCsv } from '../../test/csv';
import { undoImport } from '../csv';
import { listDates } from '../dates';

const ROW_COUNT = 20;
const CSV = [
  'Date,Minutes',
  ...listDates('2026-01-01', ROW_COUNT).map((date) => `${date},15`),
].join('\n');

function importFile({ repository }, areaId = SCALES.id) {
  return importCsv(repository, CSV, areaId);
}

async function importAndUndo(app) {
  await undoImport(app.repository, await importFile(app));
}

test.each([-86_400, 86_400])(
  'an import survives pairing with a device that undid the same import %d s later',
  async (offsetSeconds) => {
    const { phone, tablet } = await createUnpairedApps();
    tablet.clock.advanceSeconds(offsetSeconds);
    await importFile(phone);
    await tablet.sync.turnOn();
    await importAndUndo(tablet);
    await joinStore(phone, tablet);
    await syncInOrder(tablet, phone, tablet);

    expect(listSessionIds(tablet)).toHaveLength(ROW_COUNT);
  },
);

test.each([0, 1])(
  'undoing a second import after a sync keeps the first, with %d undos before the sync',
  async (undoCount) => {
    const { phone, tablet } = await createPairedApps();
    await importFile(phone);
    tablet.clock.advanceSeconds(60);
    for (let index = 0; index < undoCount; index += 1) {
      await importAndUndo(tablet);
    }
    const receipt = await importFile(tablet);
    await syncInOrder(phone, tablet, phone, tablet);
    await undoImport(tablet.repository, receipt);
    await syncInOrder(tablet, phone);

    expect(listSessionIds(phone)).toHaveLength(ROW_COUNT);
  },
);

test('a repeated undo reaches a device that has pulled only the first import', async () => {
  const { phone, tablet } = await createPairedApps();
  const receipt = await importFile(phone);
  await syncInOrder(phone, tablet);
  await undoImport(phone.repository, receipt);
  await importAndUndo(phone);
  await syncInOrder(phone, tablet);

  expect(listSessionIds(tablet)).toEqual([]);
});

test('equal rows that two devices import into different areas are all kept', async () => {
  const { phone, tablet } = await createPairedApps();
  await importFile(phone, SCALES.id);
  await importFile(tablet, TECHNIQUE.id);
  await syncInOrder(phone, tablet);

  expect(listSessionIds(tablet)).toHaveLength(2 * ROW_COUNT);
});

test('two devices that repeat an undone import into different areas converge', async () => {
  const { phone, tablet } = await createPairedApps();
  const labelledCsv = 'Date,Area,Minutes\n2026-01-01,Bowing,15';
  await undoImport(phone.repository, await importCsv(phone.repository, labelledCsv));
  await syncInOrder(phone, tablet);
  await importCsv(phone.repository, labelledCsv, SCALES.id);
  await importCsv(tablet.repository, labelledCsv, TECHNIQUE.id);
  await syncInOrder(phone, tablet, phone);

  expect(listSessions(phone.repository)).toEqual(listSessions(tablet.repository));
});
