import type { Piece } from '@upbow/shared/records';
import { deletePiece, savePiece } from '@upbow/shared/repository';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

/** Only a piece without sessions can be deleted. Others are shelved. */
export function UnplayedPiece({ piece }: { piece: Piece }): ReactNode {
  const { t } = useTranslation();
  const { feedback, repository } = useStores();
  const runWrite = useWrite();
  const goBack = useGoBack();

  function offerUndo(): void {
    goBack();
    feedback.showToast({
      tone: 'success',
      message: t('pieces.deleted'),
      action: {
        label: t('actions.undo'),
        onPress: () => void runWrite(savePiece(repository, piece.id, piece)),
      },
    });
  }

  return (
    <EmptyState
      icon="music"
      title={t('pieces.noSessions')}
      message={t('pieces.noSessionsMessage')}
      action={{
        variant: 'dangerSecondary',
        label: t('pieces.delete'),
        onPress: () => void runWrite(deletePiece(repository, piece), offerUndo),
      }}
    />
  );
}
