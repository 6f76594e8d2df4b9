import { mapInTimeSlices } from '../async';
import {
  type Area,
  filterLiveRecords,
  type Piece,
  type RecordDraft,
  type Session,
  type StoredRecord,
} from '../records';
import { collectReferencedIds, createSessionTombstone, type Repository } from '../repository';
import { createImportRevision, type ImportReceipt } from './import-log';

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

function createTombstone(record: ImportedRecord): RecordDraft {
  return record.kind === 'session' ? createSessionTombstone(record) : { ...record, deleted: true };
}

export function undoImport(repository: Repository, receipt: ImportReceipt): Promise<void> {
  return repository.records.writeBulk(async () => ({
    upserts: await mapInTimeSlices(listRemovableRecords(repository, receipt), (record) =>
      createImportRevision(repository, createTombstone(record), receipt.importId),
    ),
  }));
}
