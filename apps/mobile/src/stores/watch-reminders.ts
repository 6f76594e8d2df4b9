import type { AppStores } from './app-stores';

/** Tops the schedule up at launch, on a new day, on foreground, and after any save or sync. */
export function watchReminders({ device, repository, today, reminders }: AppStores): () => void {
  const reschedule = (): void => void reminders.reschedule();
  const unsubscribeFunctions = [repository.state, today, device.lifecycle].map((source) =>
    source.subscribe(reschedule),
  );
  reschedule();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
