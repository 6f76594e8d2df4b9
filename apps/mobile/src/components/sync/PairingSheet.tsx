import { createURL } from 'expo-linking';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetScreen } from '@/components/layout';
import { Button, Column, EmptyState, Row, Spinner, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/providers';

import { QrCode } from './QrCode';
import { SyncFaultBanner } from './SyncFaultBanner';
import { useSyncRequest } from './useSyncRequest';

interface Offer {
  code: string;
  expiresAt: number;
  initialDeviceCount: number;
}

type OfferState = 'open' | 'claimed' | 'expired';

const POLL_INTERVAL_MS = 3000;

function useOfferState({ expiresAt, initialDeviceCount }: Offer): OfferState {
  const { device, sync } = useStores();
  const [state, setState] = useState<OfferState>('open');

  useEffect(() => {
    async function checkOffer(): Promise<void> {
      const devices = await sync.listDevices().catch(() => []);
      if (devices.length > initialDeviceCount) {
        setState('claimed');
      } else if (device.clock.getTime() >= expiresAt) {
        setState('expired');
      }
    }
    const interval =
      state === 'open' ? setInterval(() => void checkOffer(), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [device, expiresAt, initialDeviceCount, state, sync]);

  return state;
}

function OfferDetails({ offer, onRenew }: { offer: Offer; onRenew: () => void }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isShort } = useLayout();
  const state = useOfferState(offer);

  if (state === 'claimed') {
    return (
      <EmptyState
        icon="check"
        title={t('pairing.claimed')}
        message={t('pairing.claimedMessage')}
        action={{ label: t('actions.done'), onPress: goBack }}
      />
    );
  }
  if (state === 'expired') {
    return (
      <EmptyState
        icon="clock"
        title={t('pairing.expired')}
        message={t('pairing.lifetime')}
        action={{ label: t('pairing.renew'), onPress: onRenew }}
      />
    );
  }
  const Container = isShort ? Row : Column;
  return (
    <Container gap="lg" isCentred>
      {/* A browser never sends a URL's fragment, so the server does not see the code. */}
      <QrCode text={`${createURL('join')}#${offer.code}`} label={t('pairing.qrCode')} />
      <Column gap="md" isFlexible={isShort}>
        <Text isCentred>{t('pairing.instructions')}</Text>
        <Text selectable variant="headline" isCentred>
          {offer.code}
        </Text>
        <Text variant="small" tone="secondary" isCentred>
          {t('pairing.lifetime')}
        </Text>
      </Column>
    </Container>
  );
}

export function PairingSheet(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { isPending, fault, runRequest } = useSyncRequest();
  const [offer, setOffer] = useState<Offer | null>(null);

  const createOffer = useCallback(() => {
    setOffer(null);
    runRequest(async () => {
      const [devices, pairing] = await Promise.all([sync.listDevices(), sync.createPairingCode()]);
      setOffer({ ...pairing, initialDeviceCount: devices.length });
    });
  }, [runRequest, sync]);

  useFocusEffect(createOffer);

  return (
    <SheetScreen title={t('pairing.title')} preferredHeight={480}>
      {isPending && <Spinner />}
      {offer && <OfferDetails offer={offer} onRenew={createOffer} />}
      <SyncFaultBanner fault={fault} />
      {fault && <Button label={t('actions.retry')} onPress={createOffer} />}
    </SheetScreen>
  );
}
