import { toWallTime } from '@upbow/shared/dates';
import type { Session } from '@upbow/shared/records';
import { deleteSession, restoreSession } from '@upbow/shared/repository';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { LinkRow } from '@/components/navigation/LinkRow';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import {
  Button,
  ButtonRow,
  Card,
  ColourDot,
  Column,
  ConfirmationDialog,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { useTimeZone } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

function SessionSummary({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { formatAreaName, formatDate, formatDuration, formatTempo, formatTime } = useFormatters();
  const area = usePracticeData((data) => data.areas.byId.get(session.areaId));
  const piece = usePracticeData((data) => data.pieces.get(session.pieceId ?? ''));
  const startTime = toWallTime(session.startedAt, timeZone).time;

  return (
    <>
      <Card isTinted>
        <Column>
          <Row gap="sm">
            <ColourDot colour={area?.colour} />
            <Text variant="heading">{formatAreaName(area)}</Text>
          </Row>
          <Text variant="statistic">{formatDuration(session.durationSeconds)}</Text>
          <Text tone="secondary">{t(`session.sources.${session.source}`)}</Text>
        </Column>
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar" />}
          label={t('session.date')}
          value={formatDate(session.localDate, 'full')}
        />
        <ListRow
          leading={<IconTile icon="clock" />}
          label={t('session.startTime')}
          value={formatTime(startTime)}
        />
        {piece && (
          <LinkRow
            icon="piece"
            label={t('pieces.piece')}
            value={piece.title}
            href={`/pieces/${piece.id}`}
          />
        )}
        {session.tempoBpm ? (
          <ListRow
            leading={<IconTile icon="metronome" />}
            label={t('metronome.labels.bpm')}
            value={formatTempo(session.tempoBpm)}
          />
        ) : null}
      </ListCard>
      <Section title={t('session.notes')}>
        <Card>
          <Text selectable variant="input" tone={session.notes ? 'primary' : 'secondary'}>
            {session.notes || t('session.noNotes')}
          </Text>
        </Card>
      </Section>
    </>
  );
}

export function SessionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { repository, feedback } = useStores();
  const runWrite = useWrite();
  const goBack = useGoBack();
  const session = useRouteRecord('session');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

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
      }
    >
      <SessionSummary session={session} />
      {isConfirmingDelete && (
        <ConfirmationDialog
          title={t('session.deleteTitle')}
          message={t('session.deleteMessage')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => void runWrite(deleteSession(repository, session), offerUndo)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
