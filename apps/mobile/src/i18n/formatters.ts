import type { LocalDate, TimeOfDay } from '@upbow/shared/dates';
import type { DeviceLocale } from '@upbow/shared/device';
import type { DateRange } from '@upbow/shared/insights';
import { toWholeMinutes } from '@upbow/shared/practice';
import type { Area, Language } from '@upbow/shared/records';
import type { TFunction } from 'i18next';

import { resolveLocaleTag } from './locale';

const DATE_STYLES = {
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  weekdayAndDay: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  dayAndMonth: { month: 'short', day: 'numeric' },
  monthShort: { month: 'short' },
  year: { year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  language: Language;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  formatTime: (time: TimeOfDay) => string;
  formatHour: (time: TimeOfDay) => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatHertz: (frequency: number) => string;
  formatTempo: (bpm: number) => string;
  /** Rounds down to whole minutes. */
  formatDuration: (seconds: number) => string;
  formatGoalProgress: (seconds: number, goalMinutes: number) => string;
  formatAreaName: (area: Area | undefined) => string;
}

/** Intl formatters and interpolation are slow on Hermes. */
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

export function createFormatters(
  language: Language,
  deviceLocale: DeviceLocale,
  t: TFunction,
): Formatters {
  const localeTag = resolveLocaleTag(language, deviceLocale);
  const hourStyle: Intl.DateTimeFormatOptions = { hour: 'numeric' };
  if (deviceLocale.uses24HourClock !== null) {
    hourStyle.hourCycle = deviceLocale.uses24HourClock ? 'h23' : 'h12';
  }
  const timeStyle: Intl.DateTimeFormatOptions = { ...hourStyle, minute: '2-digit' };

  // Dates and times have no zone, so they are both parsed and formatted as UTC.
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(localeTag, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  const formatMinutes = memoize((totalMinutes: number) => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('units.minutes', { minutes });
    }
    return t(minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', { hours, minutes });
  });
  const formatDefaultAreaName = memoize((nameKey: NonNullable<Area['nameKey']>) =>
    t(`areas.defaults.${nameKey}`),
  );
  const formatClockTime = (time: TimeOfDay, style: Intl.DateTimeFormatOptions): string =>
    getDateFormat(style).format(new Date(`2000-01-01T${time}:00Z`));
  const formatDate: Formatters['formatDate'] = (date, style) =>
    getDateFormat(DATE_STYLES[style]).format(new Date(date));

  return {
    language,
    formatDate,
    // Hermes has no `formatRange`.
    formatDateRange({ start, end }) {
      if (start === end) {
        return formatDate(start, 'medium');
      }
      const shortStyle = start.slice(0, 4) === end.slice(0, 4) ? 'dayAndMonth' : 'medium';
      const isYearFirst = language === 'ja';
      return t('units.dateRange', {
        start: formatDate(start, isYearFirst ? 'medium' : shortStyle),
        end: formatDate(end, isYearFirst ? shortStyle : 'medium'),
      });
    },
    formatTime: (time) => formatClockTime(time, timeStyle),
    formatHour(time) {
      // A suffix such as the German "Uhr" does not fit the time picker's cells.
      const uses24HourClock = formatClockTime('13:00', hourStyle).includes('13');
      return uses24HourClock ? time.slice(0, 2) : formatClockTime(time, hourStyle);
    },
    formatNumber: (value, fractionDigits = 0) => getNumberFormat(fractionDigits).format(value),
    formatHertz: (frequency) => t('units.hertz', { value: frequency.toLocaleString(localeTag) }),
    formatTempo: memoize((bpm) => t('units.bpm', { bpm })),
    formatDuration: (seconds) => formatMinutes(toWholeMinutes(seconds)),
    formatGoalProgress: (seconds, goal) =>
      t(goal > 0 ? 'units.minutesOfGoal' : 'units.minutes', {
        minutes: toWholeMinutes(seconds),
        goal,
      }),
    formatAreaName(area) {
      if (!area) {
        return t('areas.unknown');
      }
      return area.nameKey ? formatDefaultAreaName(area.nameKey) : area.name;
    },
  };
}
