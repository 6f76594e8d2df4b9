import { listPiecesByNeglect, type PieceSummary } from '@upbow/shared/pieces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button, EmptyState, ListCard, Section, Spinner } from '@/components/ui';
import { useIsHistoryLoading, usePracticeData } from '@/hooks/usePracticeData';
import { useDevice } from '@/providers';

import { PieceRow } from './PieceRow';

function PieceSection({
  title,
  summaries,
}: {
  title: string;
  summaries: PieceSummary[];
}): ReactNode {
  return (
    summaries.length > 0 && (
      <Section title={title}>
        <ListCard>
          {summaries.map((summary) => (
            <PieceRow key={summary.piece.id} {...summary} />
          ))}
        </ListCard>
      </Section>
    )
  );
}

export function PiecesScreen(): ReactNode {
  const { t } = useTranslation();
  const { random } = useDevice();
  const isLoading = useIsHistoryLoading();
  const pieces = usePracticeData((data) => data.pieces);
  const history = usePracticeData((data) => data.history);
  const summaries = isLoading ? [] : listPiecesByNeglect(history, pieces);

  return (
    <Screen
      kind="stack"
      title={t('pieces.title')}
      footer={
        <Button
          icon="add"
          label={t('pieces.add')}
          onPress={() => router.navigate(`/pieces/${random.createUuid()}/edit`)}
        />
      }
    >
      {pieces.size === 0 && (
        <EmptyState icon="piece" title={t('pieces.empty')} message={t('pieces.emptyMessage')} />
      )}
      {pieces.size > 0 && isLoading && <Spinner />}
      <PieceSection
        title={t('pieces.byNeglect')}
        summaries={summaries.filter(({ piece }) => piece.status !== 'shelved')}
      />
      <PieceSection
        title={t('pieces.statuses.shelved')}
        summaries={summaries.filter(({ piece }) => piece.status === 'shelved')}
      />
    </Screen>
  );
}
