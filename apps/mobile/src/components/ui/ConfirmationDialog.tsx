import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'danger';
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and also just before `onConfirm`. */
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={props.title} onClose={props.onClose}>
      <Text tone="secondary">{props.message}</Text>
      {props.children}
      <ButtonRow>
        <Button variant="secondary" label={t('actions.cancel')} onPress={props.onClose} />
        <Button
          variant={props.confirmVariant ?? 'danger'}
          label={props.confirmLabel}
          isDisabled={props.isConfirmDisabled}
          onPress={() => {
            props.onClose();
            props.onConfirm();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
