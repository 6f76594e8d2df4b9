import { getCurrentAreaSeconds, getElapsedSeconds } from '@upbow/shared/timer';

import type { AppStores } from './app-stores';
import { subscribeToAll } from './subscribe-to-all';

/** Plays a quiet cue at the moment that the running timer reaches its area's daily goal. */
export function watchGoal({ device, repository, sound, timer }: AppStores): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function playCue(): void {
    if (device.lifecycle.isForeground()) {
      device.playHaptic('success');
      sound.playChime();
    }
  }

  function scheduleCue(): void {
    clearTimeout(timeout);
    const activeTimer = timer.state.getState().value;
    if (activeTimer?.state !== 'running') {
      return;
    }
    const data = repository.getData();
    const goalSeconds = (data.areas.byId.get(activeTimer.areaId)?.dailyGoalMinutes ?? 0) * 60;
    const remainingSeconds =
      goalSeconds -
      getCurrentAreaSeconds(
        data,
        activeTimer,
        getElapsedSeconds(activeTimer, device.clock.getTime()),
      );
    if (remainingSeconds > 0) {
      timeout = setTimeout(playCue, remainingSeconds * 1000);
    }
  }

  scheduleCue();
  const unsubscribe = subscribeToAll(
    [timer.state, repository.state, device.lifecycle],
    scheduleCue,
  );
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
