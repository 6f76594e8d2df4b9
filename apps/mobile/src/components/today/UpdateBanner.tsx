import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/providers';

export function UpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const applyUpdate = useStore(useStores().startup, (state) => state.applyUpdate);
  return (
    applyUpdate && (
      <Banner
        tone="accent"
        message={t('update.ready')}
        action={{ label: t('update.apply'), onPress: applyUpdate }}
      />
    )
  );
}
