import { countDaysBetween, type LocalDate } from '../dates';
import { type AreaCatalog, findLatestSession, listMonths, type PracticeHistory } from '../practice';
import type { Area } from '../records';
import {
  type CalendarUnit,
  type DateRange,
  getUnitRange,
  shiftByUnit,
  splitRange,
} from './periods';
import { sumRange, type Totals } from './totals';

export const PERIODS = ['week', 'month', 'year', 'all'] as const;

export type Period = (typeof PERIODS)[number];

export type TrendDirection = 'up' | 'down' | 'flat';

export interface Trend {
  direction: TrendDirection;
  previousRange: DateRange;
  previousSeconds: number;
  /** `null` when the previous span had no practice. */
  changePercent: number | null;
}

export interface Bar extends DateRange {
  seconds: number;
}

export type BarUnit = Exclude<CalendarUnit, 'week'>;

export interface AreaShare {
  /** `undefined` for sessions whose area is missing from this device. */
  area: Area | undefined;
  seconds: number;
}

export interface Insights extends Totals {
  range: DateRange;
  averageMinutes: number;
  trend: Trend | null;
  barUnit: BarUnit;
  bars: Bar[];
  areaShares: AreaShare[];
}

export interface InsightsQuery {
  period: Period;
  /** 0 is the current period and -1 the one before. */
  offset: number;
  today: LocalDate;
}

/** Beyond these spans, the bars become too thin to read or tap on a phone. */
const MAX_DAYS_WITH_DAILY_BARS = 62;
const MAX_DAYS_WITH_MONTHLY_BARS = 3 * 366;

export function getTrendDirection(seconds: number, previousSeconds: number): TrendDirection {
  // Integer arithmetic keeps a change of exactly 5% flat.
  if (seconds * 100 > previousSeconds * 105) {
    return 'up';
  }
  return seconds * 100 < previousSeconds * 95 ? 'down' : 'flat';
}

/** Returns the span from the first practised day to today, or to a later practised day. */
export function getHistoryRange(history: PracticeHistory, today: LocalDate): DateRange {
  const firstDate = history.get(listMonths(history)[0] ?? '')?.[0]?.date ?? today;
  const lastDate = findLatestSession(history)?.localDate ?? today;
  return { start: firstDate, end: lastDate > today ? lastDate : today };
}

export function computeBars(
  history: PracticeHistory,
  range: DateRange,
): Pick<Insights, 'barUnit' | 'bars'> {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const longUnit = dayCount <= MAX_DAYS_WITH_MONTHLY_BARS ? 'month' : 'year';
  const barUnit = dayCount <= MAX_DAYS_WITH_DAILY_BARS ? 'day' : longUnit;
  const bars = splitRange(range, barUnit).map((part) => {
    const start = part.start > range.start ? part.start : range.start;
    const end = part.end < range.end ? part.end : range.end;
    return { ...part, seconds: sumRange(history, { start, end }).seconds };
  });
  return { barUnit, bars };
}

/** Returns the areas with any practice, archived ones included, largest first. */
export function listAreaShares(areas: AreaCatalog, totals: Totals): AreaShare[] {
  const secondsByArea = new Map<Area | undefined, number>();
  totals.secondsByAreaId.forEach((seconds, areaId) => {
    const area = areas.byId.get(areaId);
    secondsByArea.set(area, (secondsByArea.get(area) ?? 0) + seconds);
  });
  return [...secondsByArea]
    .map(([area, seconds]) => ({ area, seconds }))
    .sort((first, second) => second.seconds - first.seconds);
}

function computeTrend(
  history: PracticeHistory,
  range: DateRange,
  unit: CalendarUnit,
  today: LocalDate,
): Trend {
  // An unfinished period is compared up to the same elapsed day, and a finished one in full.
  const isFinished = range.end < today;
  const previousRange = {
    start: shiftByUnit(range.start, unit, -1),
    end: isFinished ? shiftByUnit(range.start, 'day', -1) : shiftByUnit(today, unit, -1),
  };
  const { seconds } = sumRange(history, isFinished ? range : { ...range, end: today });
  const previousSeconds = sumRange(history, previousRange).seconds;
  return {
    direction: getTrendDirection(seconds, previousSeconds),
    previousRange,
    previousSeconds,
    changePercent: previousSeconds === 0 ? null : Math.round((seconds / previousSeconds - 1) * 100),
  };
}

export function computeInsights(
  history: PracticeHistory,
  areas: AreaCatalog,
  { period, offset, today }: InsightsQuery,
): Insights {
  const range =
    period === 'all'
      ? getHistoryRange(history, today)
      : getUnitRange(shiftByUnit(today, period, offset), period);
  const totals = sumRange(history, range);

  return {
    ...totals,
    ...computeBars(history, range),
    range,
    averageMinutes:
      totals.sessionCount === 0 ? 0 : Math.round(totals.seconds / totals.sessionCount / 60),
    trend: period === 'all' ? null : computeTrend(history, range, period, today),
    areaShares: listAreaShares(areas, totals),
  };
}
