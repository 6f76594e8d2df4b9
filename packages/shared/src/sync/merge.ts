import { processInChunks } from '../async';
import {
  EPOCH_TIMESTAMP,
  filterLiveRecords,
  getNextUpdatedAt,
  hasKind,
  isNewerRevision,
  outranksOtherImport,
  type StoredRecord,
} from '../records';
import { collectReferencedIds, createRestoredDraft, type Repository } from '../repository';
import { GENERAL_PARTITION, type RecordChanges, sortByPartition } from '../storage';
import type { Download, IncomingRecord } from './downloader';

const WRITE_CHUNK_SIZE = 500;

export interface MergeContext {
  repository: Repository;
  download: Download;
  /** The device's cursor before `download`. */
  cursor: string;
  /** Whether to check the local records that `download` lacks. A full pull requires it. */
  scansLocalRecords: boolean;
  /** Throws to abort the merge before its next write. */
  assertActive: () => void;
}

function applyStamp(record: StoredRecord, syncedAt: string | null): StoredRecord {
  return record.syncedAt === syncedAt ? record : { ...record, syncedAt };
}

/** A local revision that lost to an unreadable one is dequeued too: pushing it changes nothing. */
function resolveConflict(local: StoredRecord, incoming: IncomingRecord): StoredRecord {
  if (isNewerRevision(local, incoming)) {
    return applyStamp(local, null);
  }
  if (outranksOtherImport(local, incoming)) {
    return { ...local, updatedAt: getNextUpdatedAt(incoming, 0), syncedAt: null };
  }
  return incoming.decrypted ?? applyStamp(local, incoming.syncedAt);
}

/**
 * Returns why the server no longer holds a confirmed record: `lost` in a restore or a change of
 * store, or `purged` after its deletion. `null` means that the record needs no action.
 */
function classifyAbsence(
  record: StoredRecord,
  { download, cursor }: MergeContext,
): 'lost' | 'purged' | null {
  if (record.syncedAt === null || download.records.has(record.id)) {
    return null;
  }
  if (record.syncedAt > download.knownThrough) {
    return 'lost';
  }
  if (record.deleted && record.syncedAt <= download.purgedThrough) {
    return 'purged';
  }
  if (download.since === EPOCH_TIMESTAMP) {
    return cursor < download.purgedThrough ? 'purged' : 'lost';
  }
  return null;
}

/** Returns the record to write for `id`, or `null` if the local state stands. */
function mergeRecord(id: string, context: MergeContext): StoredRecord | null {
  const local = context.repository.records.getRecord(id);
  const incoming = context.download.records.get(id);
  if (!local) {
    return incoming?.decrypted ?? null;
  }
  if (!incoming) {
    return classifyAbsence(local, context) === 'lost' ? applyStamp(local, null) : null;
  }
  const winner = resolveConflict(local, incoming);
  return winner === local ? null : winner;
}

/** Restores deleted areas and pieces that have live sessions, and erases the other purged records. */
function getCleanupChanges(context: MergeContext): RecordChanges {
  const { repository, scansLocalRecords } = context;
  const { records } = repository;
  const purgedIds = new Set(
    (scansLocalRecords ? records.listAllRecords() : [])
      .filter((record) => classifyAbsence(record, context) === 'purged')
      .map(({ id }) => id),
  );
  const deletedRecords = records
    .listRecords(GENERAL_PARTITION)
    .filter((record) => hasKind(record, 'area') || hasKind(record, 'piece'))
    .filter((record) => record.deleted || purgedIds.has(record.id));
  const referencedIds = collectReferencedIds(
    deletedRecords.length > 0 ? filterLiveRecords(records.listAllRecords(), 'session') : [],
  );
  const usedRecords = deletedRecords.filter(({ id }) => referencedIds.has(id));
  usedRecords.forEach(({ id }) => purgedIds.delete(id));
  return {
    upserts: usedRecords.map((record) => repository.createRevision(createRestoredDraft(record))),
    removedIds: [...purgedIds],
  };
}

/**
 * Applies a complete download in several writes, and is safe to repeat after a crash. Each record
 * is resolved inside the write queue, so that a concurrent edit is never overwritten.
 */
export async function mergeDownload(context: MergeContext): Promise<void> {
  const { repository, download, scansLocalRecords, assertActive } = context;
  const { records } = repository;
  const incomingRecords = [...download.records.values()].flatMap(
    ({ id, decrypted }) => decrypted ?? records.getRecord(id) ?? [],
  );
  const lostRecords = (scansLocalRecords ? records.listAllRecords() : []).filter(
    (record) => classifyAbsence(record, context) === 'lost',
  );

  // In partition order, a chunk rewrites a few pages instead of one page per record.
  const candidates = sortByPartition([...incomingRecords, ...lostRecords]);
  await processInChunks(candidates, WRITE_CHUNK_SIZE, (chunk) =>
    records.write(() => {
      assertActive();
      return { upserts: chunk.flatMap(({ id }) => mergeRecord(id, context) ?? []) };
    }),
  );
  await records.write(() => {
    assertActive();
    return getCleanupChanges(context);
  });
}
