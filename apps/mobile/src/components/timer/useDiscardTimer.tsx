import { MIN_SESSION_SECONDS } from '@upbow/shared/records';
import { getElapsedSeconds } from '@upbow/shared/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

interface DiscardTimer {
  /** Asks first if the timer holds enough time to save, or any notes. */
  requestDiscard: () => void;
  discardDialog: ReactNode;
}

export function useDiscardTimer(): DiscardTimer {
  const { t } = useTranslation();
  const { device, timer } = useStores();
  const runWrite = useWrite();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardTimer = (): void => void runWrite(timer.discard(), goBack);

  function requestDiscard(): void {
    const activeTimer = timer.state.getState().value;
    if (!activeTimer) {
      return;
    }
    const elapsedSeconds = getElapsedSeconds(activeTimer, device.clock.getTime());
    const hasPractice =
      elapsedSeconds >= MIN_SESSION_SECONDS || activeTimer.earlierStretches.length > 0;
    if (hasPractice || activeTimer.notesDraft !== '') {
      setIsConfirming(true);
    } else {
      discardTimer();
    }
  }

  const discardDialog = isConfirming && (
    <ConfirmationDialog
      title={t('timer.discardTitle')}
      message={t('timer.discardMessage')}
      confirmLabel={t('actions.discard')}
      onConfirm={discardTimer}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { requestDiscard, discardDialog };
}
