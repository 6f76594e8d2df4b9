import { getPieceLabel } from '@upbow/shared/pieces';
import type { Piece } from '@upbow/shared/records';

import { usePracticeData } from './usePracticeData';

/** Returns the pieces that `isIncluded` accepts as picker options. */
export function usePieceOptions(
  isIncluded: (piece: Piece) => boolean,
): { value: string; label: string }[] {
  const pieces = usePracticeData((data) => data.pieces);
  return [...pieces.values()]
    .filter(isIncluded)
    .map((piece) => ({ value: piece.id, label: getPieceLabel(piece, pieces.values()) }));
}
