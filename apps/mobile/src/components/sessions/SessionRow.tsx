import { toWallTime } from '@upbow/shared/dates';
import type { Session } from '@upbow/shared/records';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ColourDot, ListCard, ListRow } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useDevice, useFormatters } from '@/providers';

export const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactNode {
  const { clock } = useDevice();
  const { formatAreaName, formatDuration, formatTime } = useFormatters();
  const area = usePracticeData((data) => data.areas.byId.get(session.areaId));
  const startTime = formatTime(toWallTime(session.startedAt, clock.getTimeZone()).time);

  return (
    <ListRow
      leading={<ColourDot colour={area?.colour} />}
      label={formatAreaName(area)}
      description={[startTime, session.notes].filter(Boolean).join(' · ')}
      descriptionLineLimit={2}
      value={formatDuration(session.durationSeconds)}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    />
  );
});

export function SessionList({ sessions }: { sessions: readonly Session[] }): ReactNode {
  return (
    <ListCard>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </ListCard>
  );
}
