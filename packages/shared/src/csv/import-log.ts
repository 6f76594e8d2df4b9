import { mapInTimeSlices, type OnProgress, scaleProgress } from '../async';
import { toTimestamp } from '../dates';
import { filterLiveRecords, type RecordDraft, type StoredRecord } from '../records';
import {
  collectReferencedIds,
  createBackdatedRevision,
  createSessionTombstone,
  type Repository,
} from '../repository';
import type { RecordChanges } from '../storage';
import type { ImportOptions, LoggedSession, PracticeLog } from './practice-log';
import { ReferenceResolver } from './reference-resolver';

/** The records that an import added. */
export interface ImportReceipt {
  sessionCount: number;
  /** The `rev` of each added session, area and piece, by id. */
  revisionsById: ReadonlyMap<string, string>;
}

/** The earliest `updatedAt` that is pushed, so that any edit of an imported record supersedes it. */
const IMPORT_UPDATED_AT = toTimestamp(1);

function listNewSessions({ records }: Repository, log: PracticeLog): LoggedSession[] {
  return log.sessions.filter(({ id }) => {
    const existing = records.getRecord(id);
    return !existing || existing.deleted;
  });
}

function createSessionDraft(
  session: LoggedSession,
  resolver: ReferenceResolver,
  importedAt: string,
): RecordDraft {
  const { label, piece, metadata, ...fields } = session;
  return {
    ...fields,
    kind: 'session',
    areaId: resolver.resolveAreaId(session),
    pieceId: resolver.resolvePieceId(session),
    source: metadata?.source ?? 'manual',
    createdAt: metadata?.createdAt ?? importedAt,
    deleted: false,
  };
}

/** Call it after `repository.waitForHistory()`. */
export function countNewSessions(repository: Repository, log: PracticeLog): number {
  return listNewSessions(repository, log).length;
}

/** Adds the sessions that the device lacks, with their areas and pieces, atomically. */
export async function importLog(
  repository: Repository,
  log: PracticeLog,
  options: ImportOptions,
  onProgress?: OnProgress,
): Promise<ImportReceipt> {
  const receipt = { sessionCount: 0, revisionsById: new Map<string, string>() };
  const getChanges = async (): Promise<RecordChanges> => {
    const resolver = new ReferenceResolver(repository, options);
    const importedAt = toTimestamp(repository.clock.getTime());
    const sessions = await mapInTimeSlices(
      listNewSessions(repository, log),
      (session) => createSessionDraft(session, resolver, importedAt),
      scaleProgress(onProgress, 0, 0.2),
    );
    const upserts = await mapInTimeSlices(
      [...resolver.areaDrafts.values(), ...resolver.pieceDrafts.values(), ...sessions],
      (draft) => createBackdatedRevision(repository, draft, IMPORT_UPDATED_AT),
      scaleProgress(onProgress, 0.2, 0.8),
    );
    receipt.sessionCount = sessions.length;
    upserts.forEach(({ id, rev }) => receipt.revisionsById.set(id, rev));
    return { upserts };
  };
  await repository.records.writeBulk(getChanges, scaleProgress(onProgress, 0.8, 1));
  return receipt;
}

/** Deletes what the import added, except records that were edited since or that are still in use. */
export function undoImport(repository: Repository, receipt: ImportReceipt): Promise<void> {
  const isUnedited = ({ id, rev }: StoredRecord): boolean => receipt.revisionsById.get(id) === rev;

  return repository.saveBulkDrafts(() => {
    const records = repository.records.listAllRecords();
    const sessions = filterLiveRecords(records, 'session');
    const usedIds = collectReferencedIds(sessions.filter((session) => !isUnedited(session)));
    const unusedRecords = [
      ...filterLiveRecords(records, 'area'),
      ...filterLiveRecords(records, 'piece'),
    ].filter(({ id }) => !usedIds.has(id));

    return mapInTimeSlices(
      [...unusedRecords, ...sessions].filter(isUnedited),
      (record): RecordDraft =>
        record.kind === 'session' ? createSessionTombstone(record) : { ...record, deleted: true },
    );
  });
}
