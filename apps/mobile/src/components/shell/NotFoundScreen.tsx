import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="search"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('actions.backToToday'), onPress: () => router.dismissTo('/') }}
    />
  );
}
