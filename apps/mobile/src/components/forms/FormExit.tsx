import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui';
import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';
import { useGoBack } from '@/hooks/useGoBack';

interface FormExitProps {
  hasUnsavedChanges: boolean;
  isSaved: boolean;
}

/** Leaves a form's screen once it is saved, and asks before any other exit discards changes. */
export function FormExit({ hasUnsavedChanges, isSaved }: FormExitProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const needsConfirmation = hasUnsavedChanges && !isSaved;
  usePreventRemove(needsConfirmation, ({ data }) => setBlockedAction(data.action));
  useBrowserExitGuard(needsConfirmation);

  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved, goBack]);

  return (
    blockedAction && (
      <ConfirmationDialog
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmLabel={t('actions.discard')}
        // iOS cannot dismiss the dialog and the sheet under it in one update.
        onConfirm={() => requestAnimationFrame(() => navigation.dispatch(blockedAction))}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
