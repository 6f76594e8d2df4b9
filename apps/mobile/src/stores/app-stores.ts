import type { ImportReceipt } from '@upbow/shared/csv';
import { getToday, type LocalDate } from '@upbow/shared/dates';
import type { Device, ReminderText } from '@upbow/shared/device';
import type { Settings } from '@upbow/shared/records';
import { ReminderService } from '@upbow/shared/reminders';
import { Repository } from '@upbow/shared/repository';
import { SoundPlayer } from '@upbow/shared/sound';
import {
  createRevocableStorage,
  type ReadFault,
  type RevocableStorage,
} from '@upbow/shared/storage';
import { SyncService } from '@upbow/shared/sync';
import { getPendingPracticeDate, PracticeTimer } from '@upbow/shared/timer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveLanguage, TRANSLATIONS } from '@/i18n';

import { createFeedbackStore, type FeedbackStore } from './feedback-store';

export type StartupStatus =
  'loading' | 'ready' | 'held-elsewhere' | 'insecure-origin' | 'newer-format' | 'unavailable';

interface StartupState {
  status: StartupStatus;
  /** Some stored value was unreadable or damaged, and the rest has loaded. */
  hasReadFault: boolean;
  /** Restarts into a new version, once one has been downloaded. */
  applyUpdate?: () => void;
}

export interface AppStores {
  device: Device;
  storage: RevocableStorage;
  startup: StoreApi<StartupState>;
  repository: Repository;
  timer: PracticeTimer;
  reminders: ReminderService;
  sync: SyncService;
  sound: SoundPlayer;
  today: StoreApi<{ date: LocalDate; timeZone: string }>;
  feedback: FeedbackStore;
  /** Keeps an import undoable while the player looks at its result on other screens. */
  lastImport: StoreApi<{ receipt: ImportReceipt | null }>;
  /** Choices that onboarding shows at once but has not stored yet. */
  settingsPreview: StoreApi<Partial<Settings>>;
}

export function createAppStores(device: Device): AppStores {
  const storage = createRevocableStorage(device.storage);
  const startup = createStore<StartupState>(() => ({
    status: 'loading',
    hasReadFault: false,
  }));

  function handleReadFault(fault: ReadFault): void {
    if (fault === 'newer-format') {
      storage.revokeWrites();
      startup.setState({ status: fault });
    } else {
      startup.setState({ hasReadFault: true });
    }
  }

  const { clock, random } = device;
  const dependencies = { storage, clock, random, onReadFault: handleReadFault };
  const repository = new Repository(dependencies);
  const timer = new PracticeTimer(repository, dependencies);

  function getReminderText(): ReminderText {
    const language = resolveLanguage(repository.getData().settings.language, device.getLocale());
    return TRANSLATIONS[language].reminders.notification;
  }

  return {
    device,
    storage,
    startup,
    repository,
    timer,
    reminders: new ReminderService(repository, {
      ...dependencies,
      scheduler: device.reminderScheduler,
      getText: getReminderText,
      getTimerDate: () => getPendingPracticeDate(timer.state.getState().value),
    }),
    sync: new SyncService(repository, {
      ...dependencies,
      adapters: device.sync,
      lifecycle: device.lifecycle,
    }),
    sound: new SoundPlayer({
      ...dependencies,
      speaker: device.speaker,
      getTuning: () => repository.getData().settings,
    }),
    today: createStore(() => ({ date: getToday(clock), timeZone: clock.getTimeZone() })),
    feedback: createFeedbackStore(),
    lastImport: createStore<{ receipt: ImportReceipt | null }>(() => ({ receipt: null })),
    settingsPreview: createStore(() => ({})),
  };
}
