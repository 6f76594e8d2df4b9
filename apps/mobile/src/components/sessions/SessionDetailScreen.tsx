import { deleteSession, restoreSession } from '@upbow/shared/repository';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { Banner, Button, ButtonRow, ConfirmationDialog } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { SessionSummary } from './SessionSummary';

export function SessionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { repository, feedback } = useStores();
  const runWrite = useWrite();
  const goBack = useGoBack();
  const session = useRouteRecord('session');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleteConfirmed, setIsDeleteConfirmed] = useState(false);
  const isDeleted = usePracticeData(
    () => repository.findRecord('session', session?.id ?? '')?.deleted,
  );
  const isDeletedElsewhere = isDeleted && !isDeleteConfirmed;

  if (!session) {
    return <MissingRecordScreen />;
  }

  const offerUndo = (): void => {
    goBack();
    feedback.showToast({
      tone: 'success',
      message: t('session.deleted'),
      action: {
        label: t('actions.undo'),
        onPress: () => void runWrite(restoreSession(repository, session)),
      },
    });
  };

  return (
    <Screen
      kind="stack"
      title={t('session.title')}
      footer={
        !isDeletedElsewhere && (
          <ButtonRow>
            <Button
              variant="dangerSecondary"
              icon="delete"
              label={t('actions.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
            <Button
              icon="edit"
              label={t('actions.edit')}
              onPress={() => router.navigate(`/sessions/${session.id}/edit`)}
            />
          </ButtonRow>
        )
      }
    >
      {isDeletedElsewhere && <Banner tone="warning" message={t('session.deletedElsewhere')} />}
      <SessionSummary session={session} />
      {isConfirmingDelete && (
        <ConfirmationDialog
          title={t('session.deleteTitle')}
          message={t('session.deleteMessage')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => {
            setIsDeleteConfirmed(true);
            void runWrite(deleteSession(repository, session), offerUndo);
          }}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
