import { toWallTime } from '@upbow/shared/dates';
import type { Session } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/navigation/LinkRow';
import {
  Card,
  ColourDot,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { usePieceLabel } from '@/hooks/usePieceLabel';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTimeZone } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

export function SessionSummary({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { formatAreaName, formatDate, formatDuration, formatTempo, formatTime } = useFormatters();
  const area = usePracticeData((data) => data.areas.byId.get(session.areaId));
  const pieceLabel = usePieceLabel(session.pieceId);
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
        {pieceLabel !== undefined && (
          <LinkRow
            icon="piece"
            label={t('pieces.piece')}
            value={pieceLabel}
            href={`/pieces/${session.pieceId}`}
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
