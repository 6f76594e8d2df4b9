import { findNextMilestone } from '@upbow/shared/practice';
import { getKnownStreaks } from '@upbow/shared/repository';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, TileGrid } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';

export function StreakTiles(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const data = usePracticeData((allData) => allData);
  const { current, best } = useMemo(() => getKnownStreaks(data, today), [data, today]);
  const nextMilestone = current === null ? undefined : findNextMilestone(current);
  const formatStreak = (count: number | null): string =>
    count === null ? t('status.pending') : t('units.days', { count });

  return (
    <TileGrid>
      <StatTile
        icon="streak"
        label={t('today.currentStreak')}
        value={formatStreak(current)}
        detail={nextMilestone && t('today.nextMilestone', { days: nextMilestone })}
      />
      <StatTile
        icon="trophy"
        label={t('today.bestStreak')}
        value={formatStreak(best)}
        detail={t(best && best === current ? 'today.bestIsCurrent' : 'today.bestDetail')}
      />
    </TileGrid>
  );
}
