import { type LocalDate, shiftDateByMonths } from '@upbow/shared/dates';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, Screen } from '@/components/layout';
import { Button, Spinner } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';

import { DayPanel } from './DayPanel';
import { PracticeCalendar } from './PracticeCalendar';

/** A week of touch targets, and the card around it. */
const MIN_CALENDAR_WIDTH = 326;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [choice, setChoice] = useState({ date: today, chosenOn: today });
  // The app can stay open for days, so a choice expires at midnight.
  const selectedDate = choice.chosenOn === today ? choice.date : today;
  const isLoading = usePracticeData(
    ({ partialHistoryStart }) => partialHistoryStart !== null && selectedDate < partialHistoryStart,
  );

  const selectDate = (date: LocalDate): void => setChoice({ date, chosenOn: today });
  const showPreviousMonth = (): void => selectDate(shiftDateByMonths(selectedDate, -1));
  const showNextMonth = (): void => selectDate(shiftDateByMonths(selectedDate, 1));
  useKeyboardShortcuts(
    {
      ArrowLeft: showPreviousMonth,
      PageUp: showPreviousMonth,
      ArrowRight: showNextMonth,
      PageDown: showNextMonth,
    },
    { isEnabled: useIsFocused() },
  );

  return (
    <Screen
      kind="tab"
      title={t('tabs.calendar')}
      overline={t('calendar.overline')}
      actions={
        <Button
          variant="secondary"
          icon="journal"
          label={t('journal.title')}
          onPress={() => router.navigate('/journal')}
        />
      }
    >
      <Columns
        firstMinWidth={MIN_CALENDAR_WIDTH}
        first={
          <PracticeCalendar
            selectedDate={selectedDate}
            isLoading={isLoading}
            onSelectDate={selectDate}
          />
        }
        second={isLoading ? <Spinner /> : <DayPanel date={selectedDate} />}
      />
    </Screen>
  );
}
