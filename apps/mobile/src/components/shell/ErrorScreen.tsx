import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="warning"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{
        label: t('actions.backToToday'),
        onPress: () => void retry().then(() => router.replace('/')),
      }}
    />
  );
}
