import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/providers';

export function ReminderNotices(): ReactNode {
  const { t } = useTranslation();
  const { device, reminders } = useStores();
  const status = useStore(reminders.permission, (state) => state.status);
  const hasEnabledReminder = useStore(reminders.state, ({ value }) =>
    value.some(({ enabled }) => enabled),
  );
  const openSettings = status === 'denied' ? device.openSettings : null;

  if (status === 'denied' || (status === 'undetermined' && hasEnabledReminder)) {
    return (
      <Banner
        tone="warning"
        message={t(device.openSettings ? 'reminders.denied' : 'reminders.deniedInBrowser')}
        action={
          openSettings
            ? { label: t('actions.openSettings'), onPress: openSettings }
            : { label: t('actions.retry'), onPress: () => void reminders.requestPermission() }
        }
      />
    );
  }
  return Platform.OS === 'web' && <Banner tone="accent" message={t('reminders.browserLimit')} />;
}
