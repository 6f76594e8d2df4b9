import type { RecordDraft, StoredRecord } from '../records';
import type { Repository } from './repository';

/**
 * Creates a revision of content from a file, dated `updatedAt` at the latest. Dated now, it would
 * overwrite later edits that this device has not pulled yet. A local tombstone is always superseded.
 */
export function createBackdatedRevision(
  repository: Repository,
  draft: RecordDraft | StoredRecord,
  updatedAt: string,
): StoredRecord {
  const revision = repository.createRevision(draft);
  const isDeleted = repository.records.getRecord(draft.id)?.deleted;
  return isDeleted || revision.updatedAt < updatedAt ? revision : { ...revision, updatedAt };
}
