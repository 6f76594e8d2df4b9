import type { Clock } from './clock';
import type { Documents } from './documents';
import type { InstanceLock } from './instance-lock';
import type { KeyValueStorage } from './key-value-storage';
import type { Microphone } from './microphone';
import type { ReminderScheduler } from './reminder-scheduler';
import type { Speaker } from './speaker';
import type { SyncAdapters } from './sync-adapters';

export type HapticEffect = 'press' | 'selection' | 'success';

export interface RandomSource {
  createUuid(): string;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** `null` when the platform does not report it. */
  uses24HourClock: boolean | null;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `onChange` when `isForeground()` may have changed. Returns an unsubscribe function. */
  subscribe(onChange: () => void): () => void;
}

export interface AppUpdates {
  /** Calls `onReady` when a new version has been downloaded. Returns an unsubscribe function. */
  subscribe(onReady: (applyUpdate: () => void) => void): () => void;
}

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Device {
  storage: KeyValueStorage;
  instanceLock: InstanceLock;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  sync: SyncAdapters;
  updates: AppUpdates;
  microphone: Microphone;
  speaker: Speaker;
  documents: Documents;
  reminderScheduler: ReminderScheduler;
  /** Opens the app's page in system settings. `null` in a browser, which has no such link. */
  openSettings: (() => void) | null;
  getLocale(): DeviceLocale;
  playHaptic(effect: HapticEffect): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
