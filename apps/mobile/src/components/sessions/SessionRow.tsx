import { toWallTime } from '@upbow/shared/dates';
import type { Session } from '@upbow/shared/records';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ColourDot, ListCard, ListRow } from '@/components/ui';
import { usePieceLabel } from '@/hooks/usePieceLabel';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTimeZone } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

interface RowOptions {
  /** Shows the date instead of the start time, for lists that span several days. */
  showsDate?: boolean;
  hidesPiece?: boolean;
}

export const SessionRow = memo(function SessionRow({
  session,
  showsDate,
  hidesPiece,
}: RowOptions & { session: Session }): ReactNode {
  const timeZone = useTimeZone();
  const { formatAreaName, formatDate, formatDuration, formatTempo, formatTime } = useFormatters();
  const area = usePracticeData((data) => data.areas.byId.get(session.areaId));
  const pieceLabel = usePieceLabel(session.pieceId);
  const details = [
    showsDate
      ? formatDate(session.localDate, 'medium')
      : formatTime(toWallTime(session.startedAt, timeZone).time),
    !hidesPiece && pieceLabel,
    session.tempoBpm && formatTempo(session.tempoBpm),
  ];

  return (
    <ListRow
      leading={<ColourDot colour={area?.colour} />}
      label={formatAreaName(area)}
      description={details.filter(Boolean).join(' · ')}
      descriptionLineLimit={2}
      excerpt={session.notes}
      value={formatDuration(session.durationSeconds)}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    />
  );
});

export function SessionList({
  sessions,
  ...options
}: RowOptions & { sessions: readonly Session[] }): ReactNode {
  return (
    <ListCard>
      {/* Rows hold no state, so index keys let one day's rows be reused for the next. */}
      {sessions.map((session, index) => (
        <SessionRow key={index} session={session} {...options} />
      ))}
    </ListCard>
  );
}
