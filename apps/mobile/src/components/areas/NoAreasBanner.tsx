import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function NoAreasBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      message={t('areas.emptyMessage')}
      action={{ label: t('areas.title'), onPress: () => router.navigate('/areas') }}
    />
  );
}
