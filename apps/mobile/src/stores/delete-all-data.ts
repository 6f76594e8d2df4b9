import type { AppRuntime } from './app-runtime';

/** Erases everything on this device and restarts the app, which then shows onboarding. */
export async function deleteAllData(runtime: AppRuntime): Promise<void> {
  const { storage, reminders } = runtime.stores.getState();
  await reminders.deleteReminders(reminders.state.getState().value.map(({ id }) => id));
  await storage.eraseAndRevoke();
  await runtime.start();
}
