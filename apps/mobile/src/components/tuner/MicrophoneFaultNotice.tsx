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
  const browserSteps = isDenied && !openSettings && t('microphone.browserSteps');
  const message = [t(`microphone.${fault}.message`), browserSteps].filter(Boolean).join('\n\n');

  return (
    <EmptyState
      icon="microphoneOff"
      title={t(`microphone.${fault}.title`)}
      message={message}
      action={
        isDenied && openSettings
          ? { label: t('actions.openSettings'), onPress: openSettings }
          : { label: t('actions.retry'), onPress: onRetry }
      }
    />
  );
}
