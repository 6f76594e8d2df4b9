import { mapInTimeSlices, type OnProgress, scaleProgress } from '../async';
import {
  EPOCH_TIMESTAMP,
  filterLiveRecords,
  INITIAL_METADATA,
  type StoredRecord,
} from '../records';
import { createBackdatedRevision, type Repository } from '../repository';
import type { Backup } from './backup-file';

/** Counts the records that a restore would add or change. */
export interface RestorePreview {
  sessionCount: number;
  /** The part of `sessionCount` that has been deleted since the backup. */
  deletedSessionCount: number;
  areaCount: number;
  pieceCount: number;
  restDayCount: number;
  settingCount: number;
  /** Includes the kinds that only a newer release knows. */
  totalCount: number;
}

function hasSameContent(local: Record<string, unknown>, backedUp: StoredRecord): boolean {
  return Object.entries(backedUp).every(
    ([field, value]) =>
      field in INITIAL_METADATA || JSON.stringify(value) === JSON.stringify(local[field]),
  );
}

function shouldRestore(
  backedUp: StoredRecord,
  local: StoredRecord | undefined,
  backupCreatedAt: string,
): boolean {
  if (!local || local.deleted) {
    return true;
  }
  const isOnboardingValue = local.updatedAt === EPOCH_TIMESTAMP;
  const isOlder = local.updatedAt < backedUp.updatedAt && local.updatedAt <= backupCreatedAt;
  return (isOnboardingValue || isOlder) && !hasSameContent(local, backedUp);
}

function listRecordsToRestore({ records }: Repository, backup: Backup): StoredRecord[] {
  return backup.records.filter((record) =>
    shouldRestore(record, records.getRecord(record.id), backup.createdAt),
  );
}

/** Call it after `repository.waitForHistory()`. */
export function previewRestore(repository: Repository, backup: Backup): RestorePreview {
  const records = listRecordsToRestore(repository, backup);
  const sessions = filterLiveRecords(records, 'session');
  return {
    sessionCount: sessions.length,
    deletedSessionCount: sessions.filter(({ id }) => repository.records.getRecord(id)?.deleted)
      .length,
    areaCount: filterLiveRecords(records, 'area').length,
    pieceCount: filterLiveRecords(records, 'piece').length,
    restDayCount: filterLiveRecords(records, 'rest-day').length,
    settingCount: filterLiveRecords(records, 'setting').length,
    totalCount: records.length,
  };
}

/** Merges the records of `backup` as new revisions, atomically. */
export function restoreBackup(
  repository: Repository,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<void> {
  return repository.records.writeBulk(
    async () => ({
      upserts: await mapInTimeSlices(
        listRecordsToRestore(repository, backup),
        (record) => createBackdatedRevision(repository, record, record.updatedAt),
        scaleProgress(onProgress, 0, 0.8),
      ),
    }),
    scaleProgress(onProgress, 0.8, 1),
  );
}
