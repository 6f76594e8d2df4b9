import { utf8ToBytes } from '@noble/hashes/utils';
import { describe, expect, test } from 'vitest';

import {
  createPairedApps,
  listSessionIds,
  listSessions,
  runBeforeResponse,
  saveSession,
  SCALES,
  syncInOrder,
} from '../../test';
import { importCsv } from '../../test/csv';
import { createBackup, readBackup, restoreBackup } from '../backup';
import { exportSessionsCsv, undoImport } from '../csv';
import { deleteSession, saveSessions, updateArea } from '../repository';
import { DEFAULT_SOUND_SETTINGS } from '../sound';

async function captureBackup({ repository }) {
  const text = await createBackup(repository, { reminders: [], sound: DEFAULT_SOUND_SETTINGS });
  return readBackup(utf8ToBytes(text));
}

describe('a restore', () => {
  async function createAppsWithBackup() {
    const apps = await createPairedApps();
    const session = await saveSession(apps.phone, 'session', { notes: 'Backed up' });
    await updateArea(apps.phone.repository, SCALES.id, { dailyGoalMinutes: 20 });
    apps.tablet.clock.advanceSeconds(86_400);
    return { ...apps, session, backup: await captureBackup(apps.phone) };
  }

  test('before the first pull keeps notes that were edited after the backup', async () => {
    const { phone, tablet, backup } = await createAppsWithBackup();
    await saveSession(phone, 'session', { notes: 'Edited' });
    await restoreBackup(tablet.repository, backup);
    await syncInOrder(phone, tablet, phone);

    expect(listSessions(phone.repository)).toMatchObject([{ notes: 'Edited' }]);
  });

  test('over an onboarding value keeps a goal that was edited after the backup', async () => {
    const { phone, tablet, backup } = await createAppsWithBackup();
    await updateArea(phone.repository, SCALES.id, { dailyGoalMinutes: 40 });
    await restoreBackup(tablet.repository, backup);
    await syncInOrder(phone, tablet, phone);

    expect(phone.repository.findRecord('area', SCALES.id).dailyGoalMinutes).toBe(40);
  });

  test('brings a deleted session back on every device', async () => {
    const { phone, tablet, session, backup } = await createAppsWithBackup();
    await deleteSession(phone.repository, session);
    await syncInOrder(phone, tablet);
    await restoreBackup(tablet.repository, backup);
    await syncInOrder(tablet, phone);

    expect(listSessions(phone.repository)).toMatchObject([{ notes: 'Backed up' }]);
  });

  test('during a pull reaches the other devices', async () => {
    const { laptop, tablet, backup } = await createAppsWithBackup();
    runBeforeResponse(tablet, '/sync/pull', () => restoreBackup(tablet.repository, backup));
    await syncInOrder(tablet, laptop);

    expect(listSessionIds(laptop)).toEqual(['session']);
  });
});

describe('an import', () => {
  const CSV = 'Date,Area,Minutes\n2026-03-01,Scales,15';

  test('before the first pull keeps the edits of the same import on another device', async () => {
    const { phone, tablet } = await createPairedApps();
    await importCsv(phone.repository, CSV);
    const [session] = listSessions(phone.repository);
    await saveSessions(phone.repository, [{ ...session, notes: 'Edited' }]);
    tablet.clock.advanceSeconds(86_400);
    await importCsv(tablet.repository, CSV);
    await syncInOrder(phone, tablet, phone);

    expect(listSessions(phone.repository)).toMatchObject([{ notes: 'Edited' }]);
  });

  test('that is undone and repeated reaches the other devices', async () => {
    const { phone, tablet } = await createPairedApps();
    await undoImport(phone.repository, await importCsv(phone.repository, CSV));
    await syncInOrder(phone, tablet);
    await importCsv(phone.repository, CSV);
    await syncInOrder(phone, tablet);

    expect(listSessionIds(tablet)).toHaveLength(1);
  });

  test('that is undone and repeated before a pull keeps the edits on another device', async () => {
    const { phone, tablet } = await createPairedApps();
    await importCsv(phone.repository, CSV);
    await saveSessions(phone.repository, [
      { ...listSessions(phone.repository)[0], notes: 'Edited' },
    ]);
    tablet.clock.advanceSeconds(86_400);
    await undoImport(tablet.repository, await importCsv(tablet.repository, CSV));
    await importCsv(tablet.repository, CSV);
    await syncInOrder(phone, tablet, phone);

    expect(listSessions(phone.repository)).toMatchObject([{ notes: 'Edited' }]);
  });

  test('of an export that is undone before a pull keeps the original sessions', async () => {
    const { phone, tablet } = await createPairedApps();
    await saveSession(phone, 'session');
    const text = await exportSessionsCsv(phone.repository.getData(), {
      timeZone: 'UTC',
      language: 'en',
      getAreaName: () => SCALES.name,
    });
    tablet.clock.advanceSeconds(86_400);
    await undoImport(tablet.repository, await importCsv(tablet.repository, text));
    await syncInOrder(phone, tablet, phone);

    expect(listSessionIds(phone)).toEqual(['session']);
  });

  test('can be undone after it has synced', async () => {
    const { phone, tablet } = await createPairedApps();
    const receipt = await importCsv(phone.repository, CSV);
    await syncInOrder(phone, tablet);
    expect(listSessionIds(tablet)).toHaveLength(1);

    await undoImport(phone.repository, receipt);
    await syncInOrder(phone, tablet);

    expect(listSessionIds(tablet)).toEqual([]);
  });
});
