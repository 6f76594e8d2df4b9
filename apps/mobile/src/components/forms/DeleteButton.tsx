import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog } from '@/components/ui';

interface DeleteButtonProps {
  /** The title of the confirmation dialog. */
  question: string;
  onConfirm: () => void;
}

export function DeleteButton({ question, onConfirm }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="delete"
        label={t('actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={question}
          message={t('status.cannotUndo')}
          confirmLabel={t('actions.delete')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
