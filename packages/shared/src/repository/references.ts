import type { Area, Piece, RecordDraft, SessionFields } from '../records';
import type { Repository } from './repository';

type SessionReferences = Pick<SessionFields, 'areaId' | 'pieceId'>;

/** Returns the ids of the areas and pieces of `sessions`. */
export function collectReferencedIds(sessions: readonly SessionReferences[]): Set<string> {
  const ids = new Set<string>();
  for (const { areaId, pieceId } of sessions) {
    ids.add(areaId);
    if (pieceId) {
      ids.add(pieceId);
    }
  }
  return ids;
}

/** Undeletes a record that still has a live session. An area comes back archived. */
export function createRestoredDraft(record: Area | Piece): RecordDraft {
  return record.kind === 'area'
    ? { ...record, deleted: false, archived: true }
    : { ...record, deleted: false };
}

/** An area or a piece may have been deleted while a timer or a form was using it. */
export function createRestoredReferenceDrafts(
  repository: Repository,
  sessions: readonly SessionReferences[],
): RecordDraft[] {
  return [...collectReferencedIds(sessions)].flatMap((id) => {
    const record = repository.findRecord('area', id) ?? repository.findRecord('piece', id);
    return record?.deleted ? [createRestoredDraft(record)] : [];
  });
}
