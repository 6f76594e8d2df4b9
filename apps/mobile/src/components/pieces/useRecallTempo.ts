import { summarizePiece } from '@upbow/shared/pieces';

import { useStores } from '@/providers';

/** Returns the function that sets the metronome to where a piece was left, and to its target. */
export function useRecallTempo(): (pieceId: string | null | undefined) => Promise<void> {
  const { repository, sound } = useStores();

  return async (pieceId) => {
    const piece = repository.getData().pieces.get(pieceId ?? '');
    if (piece) {
      await repository.waitForHistory();
      const { lastBpm } = summarizePiece(repository.getData().history, piece);
      const current = sound.settings.getValue();
      await sound.changeSettings({
        bpm: lastBpm ?? piece.targetBpm ?? current.bpm,
        trainerTargetBpm: piece.targetBpm ?? current.trainerTargetBpm,
      });
    }
  };
}
