import { toWallTime } from '@upbow/shared/dates';
import type { PairedDevice } from '@upbow/shared/protocol';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Button,
  Column,
  ConfirmationDialog,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Section,
} from '@/components/ui';
import { useTimeZone } from '@/hooks/useToday';
import { useFormatters, useStores } from '@/providers';

import { SyncFaultBanner } from './SyncFaultBanner';
import { useSyncRequest } from './useSyncRequest';

function DeviceRow({
  device,
  onRemove,
}: {
  device: PairedDevice;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const { date, time } = toWallTime(device.pairedAt, useTimeZone());
  const name = t(`sync.platforms.${device.platform}`);

  return (
    <>
      <ListRow
        leading={<IconTile icon={device.platform === 'web' ? 'computer' : 'phone'} />}
        label={name}
        description={
          device.isCurrent
            ? t('sync.thisDevice')
            : t('sync.pairedAt', { date: formatDate(date, 'medium'), time: formatTime(time) })
        }
        trailing={
          !device.isCurrent && (
            <IconButton
              icon="delete"
              label={t('sync.removeDevice', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('sync.removeTitle')}
          message={t('sync.removeMessage')}
          confirmLabel={t('sync.remove')}
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PairedDevices(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const isFailing = useStore(sync.state, (status) => status.fault !== null);
  const { fault, runRequest } = useSyncRequest();
  const [devices, setDevices] = useState<PairedDevice[]>([]);
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);
  // The server deletes a store when its last device leaves, since nobody could decrypt it.
  const isLastDevice = devices.length === 1;

  const refreshDevices = useCallback(() => sync.listDevices().then(setDevices), [sync]);

  useFocusEffect(
    useCallback(() => {
      if (!isFailing) {
        runRequest(refreshDevices);
      }
    }, [isFailing, refreshDevices, runRequest]),
  );

  function confirmTurnOff(): void {
    // Another device may have joined since the list was loaded.
    setDevices([]);
    runRequest(refreshDevices);
    setIsConfirmingOff(true);
  }

  return (
    <>
      {/* The list loads later, and must not move the buttons during a press. */}
      <Column gap="sm">
        <Button
          icon="qr"
          label={t('pairing.title')}
          onPress={() => router.navigate('/add-device')}
        />
        <Button variant="dangerSecondary" label={t('sync.turnOff')} onPress={confirmTurnOff} />
      </Column>
      {devices.length > 0 && (
        <Section title={t('sync.devices')}>
          <ListCard>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onRemove={() => runRequest(() => sync.removeDevice(device.id).then(refreshDevices))}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {!isFailing && <SyncFaultBanner fault={fault} />}
      {isConfirmingOff && (
        <ConfirmationDialog
          title={t('sync.turnOff')}
          message={t(isLastDevice ? 'sync.lastDevice' : 'sync.turnOffMessage')}
          confirmLabel={t(isLastDevice ? 'sync.deleteStore' : 'sync.turnOffConfirm')}
          onConfirm={() => runRequest(() => sync.turnOff({ deleteStore: false }))}
          onClose={() => setIsConfirmingOff(false)}
        />
      )}
    </>
  );
}
