import type { SyncFault } from '@upbow/shared/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function SyncFaultBanner({ fault }: { fault: SyncFault | null }): ReactNode {
  const { t } = useTranslation();
  return fault && <Banner tone="warning" message={t(`sync.faults.${fault}`)} />;
}
