import { utf8ToBytes } from '@noble/hashes/utils';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createSession,
  createSessionInput,
  launchApp,
  listSessions,
  logDays,
  SCALES,
} from '../../test';
import { shiftDate } from '../dates';
import { MAX_BACKUP_BYTES } from '../files';
import { DEFAULT_REMINDER } from '../reminders';
import {
  completeOnboarding,
  deleteSession,
  type Repository,
  savePiece,
  saveSessions,
  setRestDay,
  updateArea,
  updateSettings,
} from '../repository';
import { DEFAULT_SOUND_SETTINGS } from '../sound';
import { createBackup, previewRestore, readBackup, restoreBackup } from '.';

const DEVICE_SETTINGS = {
  reminders: [{ ...DEFAULT_REMINDER, id: 'evening', scheduledIds: ['notification'] }],
  sound: { ...DEFAULT_SOUND_SETTINGS, bpm: 96 },
};

async function launchOnboardedApp() {
  const app = await launchApp();
  await completeOnboarding(app.repository, { language: 'en' });
  return app;
}

async function captureBackup(repository: Repository) {
  return readBackup(utf8ToBytes(await createBackup(repository, DEVICE_SETTINGS)));
}

async function createBackupText() {
  const { repository } = await launchApp();
  await saveSessions(repository, [createSessionInput('2026-03-01', { notes: '音階' })]);
  return createBackup(repository, DEVICE_SETTINGS);
}

function getContentById({ records }: Repository) {
  return new Map(
    records.listAllRecords().map(({ updatedAt, rev, ...content }) => [content.id, content]),
  );
}

describe('a backup file', () => {
  it('holds no sync state or notification ids', async () => {
    expect(await createBackupText()).not.toMatch(/"(rev|syncedAt|scheduledIds)"/);
  });

  it('holds the reminders and the sound settings', async () => {
    const backup = await readBackup(utf8ToBytes(await createBackupText()));
    expect(backup).toMatchObject({
      reminders: [{ id: 'evening', time: '18:00' }],
      sound: { bpm: 96 },
    });
  });

  it('is refused as damaged when truncated at any byte after its signature', async () => {
    const bytes = utf8ToBytes(await createBackupText());
    for (let length = '{"format":"upbow-backup"'.length; length < bytes.length; length += 1) {
      await expect(readBackup(bytes.subarray(0, length))).rejects.toMatchObject({
        fault: 'damagedBackup',
      });
    }
  });

  it.each([
    ['"upbow-backup"', '"other"', 'notBackup'],
    ['"version":1', '"version":2', 'newerBackup'],
    ['"durationSeconds":900', '"durationSeconds":-1', 'damagedBackup'],
    ['"bpm":96', '"bpm":9600', 'damagedBackup'],
    ['"records":[', '"records":[null,', 'damagedBackup'],
  ])('with %s changed to %s is refused as %s', async (original, replacement, fault) => {
    const text = (await createBackupText()).replace(original, replacement);
    await expect(readBackup(utf8ToBytes(text))).rejects.toMatchObject({ fault });
  });

  it('is refused above the size limit', async () => {
    await expect(readBackup(new Uint8Array(MAX_BACKUP_BYTES + 1))).rejects.toMatchObject({
      fault: 'tooLarge',
    });
  });
});

describe('restoreBackup', () => {
  it('gives equal data after a wipe', async () => {
    const date = fc.integer({ min: -900, max: 0 }).map((offset) => shiftDate('2026-03-01', offset));
    const session = fc.record({
      date,
      notes: fc.string({ unit: 'grapheme' }),
      durationSeconds: fc.integer({ min: 60, max: 36_000 }),
    });
    const property = fc.asyncProperty(fc.array(session), date, async (sessions, restDate) => {
      const { repository } = await launchOnboardedApp();
      await savePiece(repository, 'piece', {
        title: 'Partita',
        composer: 'Bach',
        status: 'ready',
        targetBpm: 88,
      });
      await saveSessions(
        repository,
        sessions.map(({ date, ...fields }) => createSessionInput(date, fields)),
      );
      await setRestDay(repository, restDate, true);
      await updateArea(repository, SCALES.id, { dailyGoalMinutes: 25 });
      await updateSettings(repository, { theme: 'dark' });
      const wiped = await launchOnboardedApp();

      await restoreBackup(wiped.repository, await captureBackup(repository));

      expect(getContentById(wiped.repository)).toEqual(getContentById(repository));
    });
    await fc.assert(property, { seed: 440, numRuns: 40 });
  });

  it('keeps unknown kinds and fields', async () => {
    const { repository } = await launchApp();
    const session = { ...createSession('2026-03-01'), mood: { score: 4 } };
    await repository.records.write(() => ({
      upserts: [session, { ...session, id: 'lesson', kind: 'lesson' }],
    }));
    const wiped = await launchApp();

    await restoreBackup(wiped.repository, await captureBackup(repository));

    expect(getContentById(wiped.repository)).toEqual(getContentById(repository));
  });

  it('restores a deleted session as a queued edit that supersedes the tombstone', async () => {
    const { repository, clock } = await launchOnboardedApp();
    await saveSessions(repository, [
      createSessionInput('2026-03-01', { id: 'session', notes: 'Vibrato' }),
    ]);
    const backup = await captureBackup(repository);
    await deleteSession(repository, listSessions(repository)[0]);
    const deletedAt = Date.parse(repository.findRecord('session', 'session').updatedAt);
    clock.setTime('2026-03-05T00:00:00.000Z');
    expect(previewRestore(repository, backup)).toMatchObject({
      sessionCount: 1,
      deletedSessionCount: 1,
      totalCount: 1,
    });

    await restoreBackup(repository, backup);

    expect(repository.records.getQueuedRecords().get('session')).toMatchObject({
      notes: 'Vibrato',
      deleted: false,
      updatedAt: new Date(deletedAt + 1).toISOString(),
    });
  });

  it('keeps an edit that is newer than the backup', async () => {
    const { repository, clock } = await launchOnboardedApp();
    await updateSettings(repository, { theme: 'dark' });
    const backup = await captureBackup(repository);
    clock.advanceSeconds(60);
    await updateSettings(repository, { theme: 'light' });

    await restoreBackup(repository, backup);

    expect(repository.getData().settings.theme).toBe('light');
  });

  it('replaces an onboarding value with the one in the backup, without queueing it', async () => {
    const source = await launchApp();
    await completeOnboarding(source.repository, { language: 'ja' });
    const { repository } = await launchOnboardedApp();

    await restoreBackup(repository, await captureBackup(source.repository));

    expect(repository.getData().settings.language).toBe('ja');
    expect(repository.records.getQueuedRecords().size).toBe(0);
  });

  it('stores all months in one write, and nothing the second time', async () => {
    const source = await launchOnboardedApp();
    await logDays(source.repository, '2025-01-01', 400);
    const backup = await captureBackup(source.repository);
    const { repository, storage } = await launchApp();

    await restoreBackup(repository, backup);
    await restoreBackup(repository, backup);

    expect(storage.writes).toHaveLength(1);
  });

  it('changes nothing if the write fails', async () => {
    const backup = await readBackup(utf8ToBytes(await createBackupText()));
    const { repository, storage } = await launchApp();
    storage.remainingWriteCount = 0;

    await expect(restoreBackup(repository, backup)).rejects.toThrow('Disk full');

    expect(repository.records.listAllRecords()).toEqual([]);
  });
});
