import type { AppStores } from './app-stores';
import { subscribeToAll } from './subscribe-to-all';

/** Tops the schedule up at launch, on a new day, on foreground, and after any save or sync. */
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
      if (value?.localDate !== previous.value?.localDate) {
        updateSchedule();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
