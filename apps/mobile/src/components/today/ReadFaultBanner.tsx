import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/providers';

export function ReadFaultBanner(): ReactNode {
  const { t } = useTranslation();
  const { startup } = useStores();
  const hasReadFault = useStore(startup, (state) => state.hasReadFault);

  return (
    hasReadFault && (
      <Banner
        tone="warning"
        message={t('storage.readFailed')}
        action={{
          label: t('actions.dismiss'),
          onPress: () => startup.setState({ hasReadFault: false }),
        }}
      />
    )
  );
}
