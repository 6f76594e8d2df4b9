import {
  DAYS_PER_WEEK,
  getWeekStart,
  getYearMonth,
  listDates,
  listMonthWeeks,
  type LocalDate,
  shiftDate,
  shiftDateByMonths,
} from '@upbow/shared/dates';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stepper, Text } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';
import { SIZE, SPACE } from '@/theme';

import { BlankCell, DayCell, type DayMark } from './DayCell';
import { SwipePager } from './SwipePager';

interface MonthGridProps {
  /** The outlined date. Its month is the one on display. */
  cursorDate: LocalDate;
  /** Called for swipes, the month buttons and the keyboard. */
  onMoveCursor: (date: LocalDate) => void;
  onPressDay: (date: LocalDate) => void;
  getDayMark: (date: LocalDate) => DayMark | undefined;
}

export function MonthGrid({
  cursorDate,
  onMoveCursor,
  onPressDay,
  getDayMark,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const todayLabel = t('tabs.today');
  const gridRef = useRef<View>(null);
  const cursorCellRef = useRef<View>(null);
  const wasMovedByKeyRef = useRef(false);

  const turnMonth = (step: number): void => onMoveCursor(shiftDateByMonths(cursorDate, step));

  function moveByKey(date: LocalDate): void {
    wasMovedByKeyRef.current = true;
    onMoveCursor(date);
  }

  useKeyboardShortcuts(
    {
      ArrowLeft: () => moveByKey(shiftDate(cursorDate, -1)),
      ArrowRight: () => moveByKey(shiftDate(cursorDate, 1)),
      ArrowUp: () => moveByKey(shiftDate(cursorDate, -DAYS_PER_WEEK)),
      ArrowDown: () => moveByKey(shiftDate(cursorDate, DAYS_PER_WEEK)),
      PageUp: () => moveByKey(shiftDateByMonths(cursorDate, -1)),
      PageDown: () => moveByKey(shiftDateByMonths(cursorDate, 1)),
    },
    { scopeRef: gridRef },
  );

  useEffect(() => {
    if (wasMovedByKeyRef.current) {
      wasMovedByKeyRef.current = false;
      cursorCellRef.current?.focus();
    }
  }, [cursorDate]);

  return (
    <View ref={gridRef} style={styles.grid}>
      <Stepper
        kind="pager"
        value={formatDate(cursorDate, 'monthAndYear')}
        decreaseLabel={t('calendar.previousMonth')}
        increaseLabel={t('calendar.nextMonth')}
        onStep={turnMonth}
      />
      <Row aria-hidden>
        {listDates(getWeekStart(today), DAYS_PER_WEEK).map((date) => (
          <Text
            key={date}
            variant="tab"
            tone="secondary"
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <SwipePager onSwipe={turnMonth}>
        {listMonthWeeks(getYearMonth(cursorDate)).map((week, weekIndex) => (
          <Row key={weekIndex}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell
                  key={dayIndex}
                  ref={date === cursorDate ? cursorCellRef : undefined}
                  date={date}
                  today={today}
                  todayLabel={todayLabel}
                  isCursor={date === cursorDate}
                  onPress={onPressDay}
                  {...getDayMark(date)}
                />
              ) : (
                <BlankCell key={dayIndex} />
              ),
            )}
          </Row>
        ))}
      </SwipePager>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into its parent's padding, to keep each day a full touch target.
  grid: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * SIZE.touchTarget,
    alignSelf: 'center',
    gap: SPACE.sm,
  },
  weekday: { flex: 1 },
});
