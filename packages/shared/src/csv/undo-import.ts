import { mapInTimeSlices } from '../async';
import {
  type Area,
  filterLiveRecords,
  type Piece,
  type Session,
  type StoredRecord,
} from '../records';
import {
  collectReferencedIds,
  createBackdatedRevision,
  createSessionTombstone,
  type Repository,
} from '../repository';
import type { ImportReceipt } from './import-log';

type ImportedRecord = Area | Piece | Session;

/** Leaves out the records that were edited since the import, or that a remaining session uses. */
function listRemovableRecords(repository: Repository, receipt: ImportReceipt): ImportedRecord[] {
  const isUnedited = ({ id, rev }: StoredRecord): boolean => receipt.revisionsById.get(id) === rev;
  const records = repository.records.listAllRecords();
  const sessions = filterLiveRecords(records, 'session');
  const usedIds = collectReferencedIds(sessions.filter((session) => !isUnedited(session)));
  const unusedRecords = [
    ...filterLiveRecords(records, 'area'),
    ...filterLiveRecords(records, 'piece'),
  ].filter(({ id }) => !usedIds.has(id));
  return [...unusedRecords, ...sessions].filter(isUnedited);
}

function createTombstone(repository: Repository, record: ImportedRecord): StoredRecord {
  return createBackdatedRevision(
    repository,
    record.kind === 'session' ? createSessionTombstone(record) : { ...record, deleted: true },
  );
}

/**
 * Removes what an import added. A device that pairs later can hold records with the same ids, which
 * a tombstone would delete, so a record that no server has received is erased without one.
 */
export function undoImport(
  repository: Repository,
  receipt: ImportReceipt,
  { isSyncOn }: { isSyncOn: boolean },
): Promise<void> {
  const needsTombstone = ({ syncedAt }: StoredRecord): boolean => isSyncOn || syncedAt !== null;

  return repository.records.writeBulk(async () => {
    const records = listRemovableRecords(repository, receipt);
    return {
      upserts: await mapInTimeSlices(records.filter(needsTombstone), (record) =>
        createTombstone(repository, record),
      ),
      removedIds: records.filter((record) => !needsTombstone(record)).map(({ id }) => id),
    };
  });
}
