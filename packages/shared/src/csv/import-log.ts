import { mapInTimeSlices, type OnProgress, scaleProgress } from '../async';
import { toTimestamp } from '../dates';
import { filterLiveRecords, type RecordDraft } from '../records';
import type { Repository } from '../repository';
import type { ImportOptions, LoggedSession, PracticeLog } from './practice-log';
import { ReferenceResolver } from './reference-resolver';

/** The records that an import added. */
export interface ImportReceipt {
  sessionCount: number;
  sessionIds: string[];
  areaIds: string[];
  pieceIds: string[];
}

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
  let receipt: ImportReceipt = { sessionCount: 0, sessionIds: [], areaIds: [], pieceIds: [] };
  const getDrafts = async (): Promise<RecordDraft[]> => {
    const resolver = new ReferenceResolver(repository, options);
    const importedAt = toTimestamp(repository.clock.getTime());
    const sessions = await mapInTimeSlices(
      listNewSessions(repository, log),
      (session) => createSessionDraft(session, resolver, importedAt),
      scaleProgress(onProgress, 0, 0.2),
    );
    receipt = {
      sessionCount: sessions.length,
      sessionIds: sessions.map(({ id }) => id),
      areaIds: [...resolver.areaDrafts.keys()],
      pieceIds: [...resolver.pieceDrafts.keys()],
    };
    return [...resolver.areaDrafts.values(), ...resolver.pieceDrafts.values(), ...sessions];
  };
  await repository.saveBulkDrafts(getDrafts, scaleProgress(onProgress, 0.2, 1));
  return receipt;
}

/** Deletes what the import added, except the areas and pieces that other sessions now use. */
export function undoImport(repository: Repository, receipt: ImportReceipt): Promise<void> {
  return repository.saveBulkDrafts(() => {
    const importedIds = new Set(receipt.sessionIds);
    const sessions = filterLiveRecords(repository.records.listAllRecords(), 'session');
    const usedIds = new Set(
      sessions
        .filter(({ id }) => !importedIds.has(id))
        .flatMap(({ areaId, pieceId }) => [areaId, pieceId]),
    );
    const unusedRecords = [
      ...receipt.areaIds.flatMap((id) => repository.findRecord('area', id) ?? []),
      ...receipt.pieceIds.flatMap((id) => repository.findRecord('piece', id) ?? []),
    ].filter(({ id }) => !usedIds.has(id));

    return mapInTimeSlices(
      [...unusedRecords, ...sessions.filter(({ id }) => importedIds.has(id))],
      (record): RecordDraft =>
        record.kind === 'session'
          ? { ...record, notes: '', deleted: true }
          : { ...record, deleted: true },
    );
  });
}
