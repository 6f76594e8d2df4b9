import { type Backup, createBackup, restoreBackup } from '@upbow/shared/backup';
import { MAX_REMINDER_COUNT } from '@upbow/shared/reminders';
import { DEFAULT_SOUND_SETTINGS } from '@upbow/shared/sound';

import type { AppStores } from './app-stores';

export function createDeviceBackup({ repository, reminders, sound }: AppStores): Promise<string> {
  return createBackup(repository, {
    reminders: reminders.state.getState().value,
    sound: sound.settings.getValue(),
  });
}

/** A reminder at the same time of day counts as present already. */
export function listMissingReminders(stores: AppStores, backup: Backup): Backup['reminders'] {
  const existing = stores.reminders.state.getState().value;
  return backup.reminders
    .filter(
      ({ id, time }) => !existing.some((reminder) => reminder.id === id || reminder.time === time),
    )
    .slice(0, MAX_REMINDER_COUNT - existing.length);
}

export async function restoreDeviceBackup(
  stores: AppStores,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { repository, reminders, sound, lastImport } = stores;
  await restoreBackup(repository, backup, onProgress);
  // Undoing an earlier import would now delete sessions that the backup also holds.
  lastImport.setState({ receipt: null });
  // The history is restored, so a failure of these preferences must not be reported as "no change".
  await Promise.allSettled([
    ...listMissingReminders(stores, backup).map((reminder) =>
      reminders.saveReminder(reminder.id, reminder),
    ),
    sound.settings.update(
      (current) => (current === DEFAULT_SOUND_SETTINGS && backup.sound) || current,
    ),
  ]);
}
