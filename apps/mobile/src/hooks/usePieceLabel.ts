import { getPieceLabel } from '@upbow/shared/pieces';

import { usePracticeData } from './usePracticeData';

export function usePieceLabel(pieceId: string | null | undefined): string | undefined {
  return usePracticeData(({ pieces }) => {
    const piece = pieces.get(pieceId ?? '');
    return piece && getPieceLabel(piece, pieces.values());
  });
}
