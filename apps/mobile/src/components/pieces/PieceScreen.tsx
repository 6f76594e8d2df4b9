import { listRecentPieceSessions, type PieceSummary, summarizePiece } from '@upbow/shared/pieces';
import type { Piece } from '@upbow/shared/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, DeferredMount, Screen } from '@/components/layout';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { Badge, Button, Card, Column, IconButton, Text } from '@/components/ui';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { useIsHistoryLoading, usePracticeData } from '@/hooks/usePracticeData';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

import { PieceSessions } from './PieceSessions';
import { TempoChart } from './TempoChart';
import { UnplayedPiece } from './UnplayedPiece';
import { useLastPlayedText } from './useLastPlayedText';
import { useRecallTempo } from './useRecallTempo';

function PieceHero({ piece, seconds, sessionCount, lastPlayed }: PieceSummary): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <Card isTinted>
      <Column gap="xs">
        <Text variant="headline" headingLevel={2}>
          {piece.title}
        </Text>
        {piece.composer ? <Text tone="secondary">{piece.composer}</Text> : null}
        <Badge tone="secondary" label={t(`pieces.statuses.${piece.status}`)} />
      </Column>
      <Column>
        <Text variant="title">{formatDuration(seconds)}</Text>
        <Text tone="secondary">{`${t('units.sessions', { count: sessionCount })} · ${useLastPlayedText(lastPlayed)}`}</Text>
        {piece.targetBpm !== null && (
          <Text tone="secondary">{t('pieces.target', { bpm: piece.targetBpm })}</Text>
        )}
      </Column>
    </Card>
  );
}

function PiecePage({ piece }: { piece: Piece }): ReactNode {
  const { t } = useTranslation();
  const { repository, timer } = useStores();
  const runWrite = useWrite();
  const isTimerIdle = useIsTimerIdle();
  const recallTempo = useRecallTempo();
  const history = usePracticeData((data) => data.history);
  const summary = summarizePiece(history, piece);

  async function practisePiece(): Promise<void> {
    const { active } = repository.getData().areas;
    const [latestSession] = listRecentPieceSessions(history, piece.id, 1);
    const area =
      active.find(({ id }) => id === latestSession?.areaId) ??
      active.find(({ nameKey }) => nameKey === 'repertoire') ??
      active[0];
    if (area && isTimerIdle) {
      await timer.start(area.id, '', piece.id);
      await recallTempo(piece.id);
    }
    router.navigate('/timer');
  }

  return (
    <Screen
      kind="stack"
      isWide
      title={t('pieces.piece')}
      actions={
        <IconButton
          isOutlined
          icon="edit"
          label={t('pieces.edit')}
          onPress={() => router.navigate(`/pieces/${piece.id}/edit`)}
        />
      }
      footer={
        <Button
          icon="play"
          label={t(isTimerIdle ? 'pieces.practise' : 'timer.backToSession')}
          onPress={() => void runWrite(practisePiece())}
        />
      }
    >
      <Columns
        first={
          <>
            <PieceHero {...summary} />
            <DeferredMount>
              <TempoChart piece={piece} />
            </DeferredMount>
          </>
        }
        second={
          summary.sessionCount === 0 ? (
            <UnplayedPiece piece={piece} />
          ) : (
            <DeferredMount>
              <PieceSessions {...summary} />
            </DeferredMount>
          )
        }
      />
    </Screen>
  );
}

export function PieceScreen(): ReactNode {
  const piece = useRouteRecord('piece');
  const isLoading = useIsHistoryLoading();
  return piece && !isLoading ? <PiecePage piece={piece} /> : <MissingRecordScreen />;
}
