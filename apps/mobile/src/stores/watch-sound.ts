import { isInReview } from '@upbow/shared/timer';

import type { AppStores } from './app-stores';

/** Ties sound to the timer: the metronome's tempo is offered at the review, and finishing stops it. */
export function watchSound({ repository, sound, timer }: AppStores): () => void {
  function recordTempo(): void {
    const activeTimer = timer.state.getState().value;
    const tempoDraft = sound.state.getState().beat?.bpm.toString();
    if (
      tempoDraft &&
      activeTimer &&
      !isInReview(activeTimer) &&
      activeTimer.tempoDraft !== tempoDraft
    ) {
      // A failed write is retried on the next beat.
      timer.edit({ tempoDraft }, activeTimer.sessionId).catch(() => undefined);
    }
  }

  const unsubscribeFunctions = [
    sound.state.subscribe(recordTempo),
    timer.state.subscribe(({ value }) => {
      if (!value || isInReview(value)) {
        sound.stopAll();
      }
    }),
    repository.state.subscribe((data, previous) => {
      if (data.settings !== previous.settings) {
        sound.retuneDrone();
      }
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    sound.stopAll();
  };
}
