import { toEpochDay } from '@upbow/shared/dates';
import { getGoalFraction, sumGoalMinutes, toWholeMinutes } from '@upbow/shared/practice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Column, Ring, Row, Text } from '@/components/ui';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { useLayout } from '@/hooks/useLayout';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';
import { useTheme } from '@/theme';

export function DayHero({ totalSeconds }: { totalSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme().colours;
  const { formatDuration, formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  const isTimerIdle = useIsTimerIdle();
  const goalMinutes = usePracticeData((data) => sumGoalMinutes(data.areas.active));
  const today = useToday();
  const isRestDay = usePracticeData((data) => data.restDays.has(toEpochDay(today)));
  const minutes = toWholeMinutes(totalSeconds);
  const isResting = isRestDay && minutes === 0 && isTimerIdle;

  function getHeadline(): string {
    if (minutes === 0 && !isTimerIdle) {
      return t('today.inProgress');
    }
    if (minutes === 0) {
      return t(isResting ? 'calendar.restDay' : 'today.empty');
    }
    if (minutes < goalMinutes) {
      return t('today.remaining', { duration: formatDuration((goalMinutes - minutes) * 60) });
    }
    return t(goalMinutes === 0 ? 'today.practised' : 'today.goalReached');
  }

  return (
    <Card isTinted>
      <Row gap="lg" canWrap={hasLargeText}>
        <Column accessible role="img" aria-label={t('today.total', { count: minutes })}>
          <Ring
            size={86}
            thickness={9}
            progress={getGoalFraction(totalSeconds, goalMinutes)}
            colour={accent.fill}
            trackColour={accent.border}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.2}>
              {formatNumber(minutes)}
            </Text>
            <Text variant="tab" tone="secondary" maxFontSizeMultiplier={1.2}>
              {t('units.minutesSymbol')}
            </Text>
          </Ring>
        </Column>
        <Column gap="xs" isFlexible={!hasLargeText} style={hasLargeText && styles.fullWidth}>
          <Text variant="headline">{getHeadline()}</Text>
          {isResting && <Text tone="secondary">{t('today.resting')}</Text>}
          {!isResting && goalMinutes > 0 && (
            <Text tone="secondary">
              {t('today.goal', { duration: formatDuration(goalMinutes * 60) })}
            </Text>
          )}
        </Column>
      </Row>
      <ButtonRow>
        <Button
          icon={isTimerIdle ? 'play' : 'timer'}
          label={t(isTimerIdle ? 'timer.startSession' : 'timer.backToSession')}
          onPress={() => router.navigate('/timer')}
        />
        <Button
          variant="secondary"
          icon="tuner"
          label={t('tuner.open')}
          onPress={() => router.navigate('/tuner')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
