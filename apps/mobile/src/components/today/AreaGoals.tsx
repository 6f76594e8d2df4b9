import { type AreaProgress, getAreaProgress } from '@upbow/shared/practice';
import type { Session } from '@upbow/shared/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoAreasBanner } from '@/components/areas/NoAreasBanner';
import {
  Column,
  Icon,
  Ring,
  Section,
  SpringPressable,
  Text,
  TileGrid,
  useCardStyles,
} from '@/components/ui';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { useLayout } from '@/hooks/useLayout';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';
import { SPACE } from '@/theme';

function AreaTile({ area, seconds, goalFraction }: AreaProgress): ReactNode {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { formatAreaName, formatGoalProgress } = useFormatters();
  const { timer } = useStores();
  const runWrite = useWrite();
  const { hasLargeText } = useLayout();
  // While a timer is active, every tile opens that timer.
  const isTimerIdle = useIsTimerIdle();
  const actionIcon = isTimerIdle ? 'play' : 'timer';
  const name = formatAreaName(area);
  const progressText = formatGoalProgress(seconds, area.dailyGoalMinutes);

  return (
    <SpringPressable
      aria-label={t(isTimerIdle ? 'today.startArea' : 'today.openArea', {
        name,
        progress: progressText,
      })}
      onPress={() => void runWrite(timer.start(area.id), () => router.navigate('/timer'))}
      style={[cardStyles.card, styles.tile, hasLargeText && styles.fullWidth]}
    >
      <Ring size={60} thickness={7} progress={goalFraction} colour={area.colour}>
        <Icon name={goalFraction === 1 ? 'check' : actionIcon} colour={area.colour} />
      </Ring>
      <Column style={styles.caption}>
        <Text variant="cardTitle" isCentred>
          {name}
        </Text>
        <Text tone="secondary" isCentred>
          {progressText}
        </Text>
      </Column>
    </SpringPressable>
  );
}

export function AreaGoals({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const { t } = useTranslation();
  const areas = usePracticeData((data) => data.areas);

  return (
    <Section title={t('today.goals')}>
      {areas.active.length === 0 && <NoAreasBanner />}
      <TileGrid>
        {getAreaProgress(areas, sessions).map((progress) => (
          <AreaTile key={progress.area.id} {...progress} />
        ))}
      </TileGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  fullWidth: { flexBasis: '100%' },
  caption: { alignSelf: 'stretch' },
});
