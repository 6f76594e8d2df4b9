import { DAYS_PER_WEEK, getWeekday, getWeekStart, listDates } from '@upbow/shared/dates';

import type { Option } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

/** Returns Monday to Sunday, with ISO weekdays as values. */
export function useWeekdayOptions(): Option<number>[] {
  const { formatDate } = useFormatters();
  return listDates(getWeekStart(useToday()), DAYS_PER_WEEK).map((date) => ({
    value: getWeekday(date),
    label: formatDate(date, 'weekdayShort'),
    accessibilityLabel: formatDate(date, 'weekday'),
  }));
}
