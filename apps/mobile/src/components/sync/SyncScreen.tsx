import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
} from '@/components/ui';
import { useIsSyncOn } from '@/hooks/useIsSyncOn';
import { useStores } from '@/providers';

import { PairedDevices } from './PairedDevices';
import { RejectedRecords } from './RejectedRecords';
import { SyncFaultBanner } from './SyncFaultBanner';
import { useSyncRequest } from './useSyncRequest';
import { useSyncSummary } from './useSyncSummary';

function SyncSetup(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const status = useStore(sync.state);
  const { isPending, fault, runRequest } = useSyncRequest();

  return (
    <>
      <EmptyState icon="syncOff" title={t('sync.status.off')} message={t('sync.introduction')} />
      <SyncFaultBanner fault={fault ?? status.fault} />
      <Column gap="sm">
        <Button
          icon="sync"
          label={t('sync.turnOn')}
          isDisabled={isPending}
          onPress={() => runRequest(() => sync.turnOn())}
        />
        <Button
          variant="secondary"
          icon="link"
          label={t('join.open')}
          onPress={() => router.navigate('/join')}
        />
      </Column>
      <ListCard>
        <ListRow
          leading={<IconTile icon="server" />}
          label={t('sync.server')}
          description={status.serverUrl ?? t('sync.noServer')}
          onPress={() => router.navigate('/sync-server')}
        />
      </ListCard>
    </>
  );
}

function SyncOverview(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { fault, serverUrl } = useStore(sync.state);

  return (
    <>
      <ListCard>
        <ListRow
          leading={
            <IconTile icon={fault ? 'syncOff' : 'lock'} tone={fault ? 'warning' : 'success'} />
          }
          label={useSyncSummary()}
          description={t('sync.encryptedVia', { server: serverUrl })}
          trailing={
            <IconButton icon="sync" label={t('sync.syncNow')} onPress={() => void sync.syncNow()} />
          }
        />
      </ListCard>
      <SyncFaultBanner fault={fault} />
      <RejectedRecords />
      <PairedDevices />
    </>
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const isSyncOn = useIsSyncOn();
  return (
    <Screen kind="stack" title={t('sync.title')}>
      {isSyncOn ? <SyncOverview /> : <SyncSetup />}
    </Screen>
  );
}
