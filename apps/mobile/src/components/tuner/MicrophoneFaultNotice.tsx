import type { MicrophoneFault } from '@upbow/shared/device';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useDevice } from '@/providers';

interface MicrophoneFaultNoticeProps {
  fault: MicrophoneFault;
  onRetry: () => void;
}

export function MicrophoneFaultNotice({ fault, onRetry }: MicrophoneFaultNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const isDenied = fault === 'denied';
  const explanation = t(`microphone.${fault}.message`);

  return (
    <EmptyState
      icon="microphoneOff"
      title={t(`microphone.${fault}.title`)}
      message={
        isDenied && !openSettings
          ? `${explanation}\n\n${t('microphone.browserSteps')}`
          : explanation
      }
      action={
        isDenied && openSettings
          ? { label: t('actions.openSettings'), onPress: openSettings }
          : { label: t('actions.retry'), onPress: onRetry }
      }
    />
  );
}
