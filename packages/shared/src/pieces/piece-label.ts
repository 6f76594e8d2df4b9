import type { Piece } from '../records';

/** Returns the title, followed by the composer if another of `pieces` has the same title. */
export function getPieceLabel(piece: Piece, pieces: Iterable<Piece>): string {
  const isAmbiguous = [...pieces].some(({ id, title }) => id !== piece.id && title === piece.title);
  return isAmbiguous && piece.composer ? `${piece.title} (${piece.composer})` : piece.title;
}
