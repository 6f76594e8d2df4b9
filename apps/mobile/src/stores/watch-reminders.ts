import type { AppStores } from './app-stores';
import { subscribeToAll } from './subscribe-to-all';

/** Tops the schedule up at launch, on a new day, on foreground, and after any save or sync. */
export function watchReminders({ device, repository, today, reminders }: AppStores): () => void {
  const updateSchedule = (): void => void reminders.updateSchedule();
  updateSchedule();
  return subscribeToAll([repository.state, today, device.lifecycle], updateSchedule);
}
