import { toTimestamp } from '../dates';
import type { Piece, PieceFields } from '../records';
import type { Repository } from './repository';

/** Creates or replaces the piece `id`. */
export function savePiece(repository: Repository, id: string, fields: PieceFields): Promise<void> {
  return repository.saveDrafts(() => {
    const createdAt =
      repository.findRecord('piece', id)?.createdAt ?? toTimestamp(repository.clock.getTime());
    return [{ ...fields, id, kind: 'piece', deleted: false, createdAt }];
  });
}

export function deletePiece(repository: Repository, piece: Piece): Promise<void> {
  return repository.saveDrafts(() => [{ ...piece, deleted: true }]);
}
