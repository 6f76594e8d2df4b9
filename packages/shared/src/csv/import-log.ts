import { mapInTimeSlices, type OnProgress, scaleProgress } from '../async';
import { toTimestamp } from '../dates';
import {
  addImportId,
  createImportId,
  getImportId,
  type RecordDraft,
  type StoredRecord,
} from '../records';
import { createBackdatedRevision, type Repository } from '../repository';
import type { RecordChanges } from '../storage';
import type { ImportOptions, LoggedSession, PracticeLog } from './practice-log';
import { ReferenceResolver } from './reference-resolver';

/** The records that an import added. */
export interface ImportReceipt {
  importId: string;
  sessionCount: number;
  /** The `rev` of each added session, area and piece, by id. */
  revisionsById: ReadonlyMap<string, string>;
}

/** Keeps a session's id within the 64 characters of `recordIdSchema`. */
const AREA_SUFFIX_LENGTH = 12;

/** Only the chosen area tells apart rows with neither a time nor a label, as in one sheet per area. */
function needsAreaSuffix({ label, hasStartTime }: LoggedSession): boolean {
  return label === null && !hasStartTime;
}

function listNewSessions(
  repository: Repository,
  { sessions }: PracticeLog,
  fallbackAreaId: string | null,
): LoggedSession[] {
  // Versions before 1.0.2 stored rows without the suffix.
  const isStoredWithoutSuffix = sessions.some(
    (session) =>
      needsAreaSuffix(session) &&
      repository.findRecord('session', session.id)?.areaId === fallbackAreaId,
  );
  const areaSuffix = isStoredWithoutSuffix
    ? ''
    : `:${fallbackAreaId?.slice(-AREA_SUFFIX_LENGTH) ?? ''}`;

  return sessions.flatMap((session) => {
    const id = needsAreaSuffix(session) ? session.id + areaSuffix : session.id;
    const existing = repository.records.getRecord(id);
    return !existing || existing.deleted ? { ...session, id } : [];
  });
}

/** An undo or a repeat of an import keeps that import's id, which other devices may still hold. */
export function createImportRevision(
  repository: Repository,
  draft: RecordDraft,
  importId: string,
): StoredRecord {
  const previous = repository.records.getRecord(draft.id);
  const previousImportId = previous && getImportId(previous);
  return addImportId(createBackdatedRevision(repository, draft), previousImportId ?? importId);
}

function createSessionDraft(
  session: LoggedSession,
  resolver: ReferenceResolver,
  importedAt: string,
): RecordDraft {
  const { label, piece, metadata, hasStartTime, ...fields } = session;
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

/**
 * `fallbackAreaId` is the area of the rows without a label, or `null` until the player chooses it.
 * Call it after `repository.waitForHistory()`.
 */
export function countNewSessions(
  repository: Repository,
  log: PracticeLog,
  fallbackAreaId: string | null,
): number {
  return listNewSessions(repository, log, fallbackAreaId).length;
}

/** Adds the sessions that the device lacks, with their areas and pieces, atomically. */
export async function importLog(
  repository: Repository,
  log: PracticeLog,
  options: ImportOptions,
  onProgress?: OnProgress,
): Promise<ImportReceipt> {
  const importId = createImportId(repository.clock.getTime(), repository.random.createUuid());
  const receipt = { importId, sessionCount: 0, revisionsById: new Map<string, string>() };
  const getChanges = async (): Promise<RecordChanges> => {
    const resolver = new ReferenceResolver(repository, options);
    const importedAt = toTimestamp(repository.clock.getTime());
    const sessions = await mapInTimeSlices(
      listNewSessions(repository, log, options.getAreaId(null)),
      (session) => createSessionDraft(session, resolver, importedAt),
      scaleProgress(onProgress, 0, 0.2),
    );
    const upserts = await mapInTimeSlices(
      [...resolver.areaDrafts.values(), ...resolver.pieceDrafts.values(), ...sessions],
      (draft) => createImportRevision(repository, draft, importId),
      scaleProgress(onProgress, 0.2, 0.8),
    );
    receipt.sessionCount = sessions.length;
    upserts.forEach(({ id, rev }) => receipt.revisionsById.set(id, rev));
    return { upserts };
  };
  await repository.records.writeBulk(getChanges, scaleProgress(onProgress, 0.8, 1));
  return receipt;
}
