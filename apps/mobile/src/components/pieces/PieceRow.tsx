import type { PieceSummary } from '@upbow/shared/pieces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useLastPlayedText } from './useLastPlayedText';

export function PieceRow({ piece, lastPlayed }: PieceSummary): ReactNode {
  const { t } = useTranslation();
  const details = [
    piece.composer,
    t(`pieces.statuses.${piece.status}`),
    useLastPlayedText(lastPlayed),
  ];
  return (
    <ListRow
      label={piece.title}
      description={details.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/pieces/${piece.id}`)}
    />
  );
}
