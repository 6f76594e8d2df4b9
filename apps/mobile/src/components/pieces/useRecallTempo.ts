import { tempoField } from '@upbow/shared/forms';
import { summarizePiece } from '@upbow/shared/pieces';
import type { ActiveTimer } from '@upbow/shared/timer';

import { useStores } from '@/providers';

/** Returns the tempo that the piece reached earlier in the timer's run. */
function findUnsavedTempo(timer: ActiveTimer | null, pieceId: string): number | null | undefined {
  const stretches = timer ? [...timer.earlierStretches, timer] : [];
  const latest = stretches
    .filter((stretch) => stretch.pieceId === pieceId && stretch.tempoDraft !== '')
    .at(-1);
  return tempoField.safeParse(latest?.tempoDraft).data;
}

/** Returns the function that sets the metronome to where a piece was left, and to its target. */
export function useRecallTempo(): (pieceId: string | null | undefined) => Promise<void> {
  const { repository, sound, timer } = useStores();

  return async (pieceId) => {
    const piece = repository.getData().pieces.get(pieceId ?? '');
    if (piece) {
      await repository.waitForHistory();
      const { lastBpm } = summarizePiece(repository.getData().history, piece);
      const current = sound.settings.getValue();
      await sound.changeSettings({
        bpm:
          findUnsavedTempo(timer.state.getState().value, piece.id) ??
          lastBpm ??
          piece.targetBpm ??
          current.bpm,
        trainerTargetBpm: piece.targetBpm ?? current.trainerTargetBpm,
      });
    }
  };
}
