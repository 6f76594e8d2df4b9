import type { AppRuntime } from './app-runtime';

/** Erases everything on this device and on the sync server, then restarts into onboarding. */
export async function deleteAllData(runtime: AppRuntime): Promise<void> {
  const { storage, reminders, sync } = runtime.stores.getState();
  await sync.turnOff({ deleteStore: true });
  // Lets any scheduling in progress end. The restart then finds no reminders, and cancels everything.
  await reminders.updateSchedule();
  await storage.eraseAndRevoke();
  await runtime.start();
}
