import { EPOCH_TIMESTAMP, getNextUpdatedAt, type RecordDraft, type StoredRecord } from '../records';
import type { Repository } from './repository';

/**
 * Creates a revision that is dated `updatedAt`, or just after the local revision if that is later.
 * Dated now, it would overwrite the edits that this device has not pulled yet.
 */
export function createBackdatedRevision(
  repository: Repository,
  draft: RecordDraft | StoredRecord,
  updatedAt?: string,
): StoredRecord {
  const previous = repository.records.getRecord(draft.id);
  const time = updatedAt ? Math.min(Date.parse(updatedAt), repository.clock.getTime()) : 0;
  const isOnboardingValue = updatedAt === EPOCH_TIMESTAMP;
  return {
    ...repository.createRevision(draft),
    updatedAt: isOnboardingValue ? updatedAt : getNextUpdatedAt(previous, time),
  };
}
