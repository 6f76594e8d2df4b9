import type { PieceSummary } from '@upbow/shared/pieces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useLastPlayedText } from './useLastPlayedText';

export function PieceRow({ piece, lastPlayed }: PieceSummary): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      label={piece.title}
      value={t(`pieces.statuses.${piece.status}`)}
      description={[piece.composer, useLastPlayedText(lastPlayed)].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/pieces/${piece.id}`)}
    />
  );
}
