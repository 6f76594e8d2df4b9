import { isInReview } from '@upbow/shared/timer';

import type { AppStores } from './app-stores';

/** A metronome that keeps running after a target switch may be about to be stopped or reset. */
const CARRIED_TEMPO_DELAY_MS = 15_000;

/** Ties sound to the timer: the metronome's tempo is offered at the review, and finishing stops it. */
export function watchSound({ device, repository, sound, timer }: AppStores): () => void {
  let earliestRecordingTime = 0;

  function recordTempo(): void {
    const activeTimer = timer.state.getState().value;
    const tempoDraft = sound.state.getState().beat?.bpm.toString();
    if (
      tempoDraft &&
      activeTimer &&
      !isInReview(activeTimer) &&
      activeTimer.tempoDraft !== tempoDraft &&
      device.clock.getTime() >= earliestRecordingTime
    ) {
      // A failed write is retried on the next beat.
      timer.edit({ tempoDraft }, activeTimer.sessionId).catch(() => undefined);
    }
  }

  const unsubscribeFunctions = [
    sound.state.subscribe(recordTempo),
    timer.state.subscribe(({ value }, { value: previous }) => {
      const hasNewTarget =
        value?.areaId !== previous?.areaId || value?.pieceId !== previous?.pieceId;
      if (!value || isInReview(value)) {
        sound.stopAll();
      } else if (hasNewTarget && sound.state.getState().beat) {
        earliestRecordingTime = device.clock.getTime() + CARRIED_TEMPO_DELAY_MS;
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
