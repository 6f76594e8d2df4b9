import { getPendingPracticeDate } from '@upbow/shared/timer';

import type { AppStores } from './app-stores';
import { subscribeToAll } from './subscribe-to-all';

/** Reschedules at launch, on a new day, on foreground, and after a save, a sync or a timer change. */
export function watchReminders({
  device,
  repository,
  timer,
  today,
  reminders,
}: AppStores): () => void {
  const updateSchedule = (): void => void reminders.updateSchedule();
  updateSchedule();
  const unsubscribeFunctions = [
    subscribeToAll([repository.state, today, device.lifecycle], updateSchedule),
    timer.state.subscribe(({ value }, previous) => {
      if (getPendingPracticeDate(value) !== getPendingPracticeDate(previous.value)) {
        updateSchedule();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
