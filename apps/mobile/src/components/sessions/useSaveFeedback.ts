import type { SaveResult } from '@upbow/shared/repository';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/providers';

/** Returns the function that confirms a saved session, or celebrates the milestone it reached. */
export function useSaveFeedback(): (result: SaveResult) => void {
  const { t } = useTranslation();
  const { device, feedback } = useStores();

  return ({ milestone }) => {
    device.playHaptic('success');
    if (milestone) {
      feedback.showMilestone(milestone);
    } else {
      feedback.showToast({ tone: 'success', message: t('session.saved') });
    }
  };
}
