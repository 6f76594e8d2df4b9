import { getYearMonth, type LocalDate, toEpochDay } from '@upbow/shared/dates';
import { getGoalFraction, sumGoalMinutes } from '@upbow/shared/practice';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Card, ColourDot, Row, Text } from '@/components/ui';
import { useDeferredHistory, usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';
import { LAYOUT, mixColours, SPACE, useTheme } from '@/theme';

import type { DayMark } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface PracticeCalendarProps {
  selectedDate: LocalDate;
  isLoading: boolean;
  onSelectDate: (date: LocalDate) => void;
}

/** The accent's share of each shade. The last one is for a day that met the total goal. */
const SHADE_STRENGTHS = [0.28, 0.48, 0.7, 1];

/** In a narrower window, a week of touch targets fits only without the page's gutters. */
const MIN_INSET_WINDOW_WIDTH = 356;

export function PracticeCalendar({
  selectedDate,
  isLoading,
  onSelectDate,
}: PracticeCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { formatDuration } = useFormatters();
  const days = useDeferredHistory().get(getYearMonth(selectedDate));
  const goalMinutes = usePracticeData((data) => sumGoalMinutes(data.areas.active));
  const restDays = usePracticeData((data) => data.restDays);
  const today = useToday();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const shades = useMemo(
    () =>
      SHADE_STRENGTHS.map((strength) => mixColours(colours.card, colours.accent.fill, strength)),
    [colours],
  );

  function getDayMark(date: LocalDate): DayMark | undefined {
    const day = days?.find((candidate) => candidate.date === date);
    if (!day) {
      return restDays.has(toEpochDay(date))
        ? { icon: 'rest', description: t('calendar.restDay') }
        : undefined;
    }
    const goalFraction = getGoalFraction(day.totalSeconds, goalMinutes);
    return {
      fill: shades[Math.floor(goalFraction * (shades.length - 1))],
      description: t('calendar.practised', { duration: formatDuration(day.totalSeconds) }),
    };
  }

  function getMonthSummary(): string {
    if (!days) {
      return t(isLoading ? 'status.loading' : 'calendar.emptyMonth');
    }
    const totalSeconds = days.reduce((total, day) => total + day.totalSeconds, 0);
    return `${t('units.days', { count: days.length })} · ${formatDuration(totalSeconds)}`;
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <MonthGrid
        cursorDate={selectedDate}
        onMoveCursor={onSelectDate}
        onPressDay={onSelectDate}
        getDayMark={getDayMark}
      />
      <Row gap="sm" canWrap style={styles.footer}>
        <Text tone="secondary">{getMonthSummary()}</Text>
        {days && (
          <Row aria-hidden gap="xs">
            {shades.map((shade) => (
              <ColourDot key={shade} colour={shade} />
            ))}
            <Text variant="small" tone="secondary">
              {t('calendar.goalMet')}
            </Text>
          </Row>
        )}
      </Row>
      {getYearMonth(selectedDate) !== getYearMonth(today) && (
        <Button
          variant="plain"
          label={t('calendar.goToToday')}
          onPress={() => onSelectDate(today)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.sm },
  fullWidth: {
    marginHorizontal: -LAYOUT.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  footer: { justifyContent: 'space-between', padding: SPACE.sm },
});
