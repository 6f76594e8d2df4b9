import { type LocalDate, shiftDateByMonths } from '@upbow/shared/dates';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, Screen } from '@/components/layout';
import { Button, Spinner } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';

import { DayPanel } from './DayPanel';
import { PracticeCalendar } from './PracticeCalendar';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // `null` follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const selectedDate = chosenDate ?? today;
  // The grid moves first, and the day's sessions follow.
  const deferredDate = useDeferredValue(selectedDate);
  const isLoading = usePracticeData(
    ({ partialHistoryStart }) => partialHistoryStart !== null && selectedDate < partialHistoryStart,
  );

  const showPreviousMonth = (): void => setChosenDate(shiftDateByMonths(selectedDate, -1));
  const showNextMonth = (): void => setChosenDate(shiftDateByMonths(selectedDate, 1));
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
        first={
          <PracticeCalendar
            selectedDate={selectedDate}
            isLoading={isLoading}
            onSelectDate={(date) => setChosenDate(date === today ? null : date)}
          />
        }
        second={isLoading ? <Spinner /> : <DayPanel date={deferredDate} />}
      />
    </Screen>
  );
}
