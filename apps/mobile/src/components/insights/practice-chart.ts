import { getDayOfMonth, type LocalDate } from '@upbow/shared/dates';
import { type Bar, createChartAxis, type Insights, isInRange } from '@upbow/shared/insights';
import type { TFunction } from 'i18next';

import type { ChartContent } from '@/components/charts/BarChartCard';
import type { Formatters } from '@/i18n';

const DESCRIPTION_STYLES = { day: 'weekdayAndDay', month: 'monthAndYear', year: 'year' } as const;

/** The bar that contains `accentedDate` is accented. */
export function createPracticeChart(
  { bars, barUnit }: Pick<Insights, 'bars' | 'barUnit'>,
  t: TFunction,
  { formatDate, formatDuration }: Formatters,
  accentedDate?: LocalDate,
): ChartContent {
  const axis = createChartAxis(Math.max(...bars.map((bar) => bar.seconds)));

  function formatAxisLabel({ start }: Bar): string {
    if (barUnit === 'day') {
      return bars.length <= 7 ? formatDate(start, 'weekdayShort') : String(getDayOfMonth(start));
    }
    return barUnit === 'month' ? formatDate(start, 'monthShort') : start.slice(0, 4);
  }

  return {
    title: t(`insights.chartTitles.${barUnit}`, { unit: t(`insights.chartUnits.${axis.unit}`) }),
    ticks: axis.ticks,
    bars: bars.map((bar) => ({
      key: bar.start + bar.end,
      value: bar.seconds / axis.secondsPerUnit,
      axisLabel: formatAxisLabel(bar),
      description: `${formatDate(bar.start, DESCRIPTION_STYLES[barUnit])} · ${formatDuration(bar.seconds)}`,
      isCurrent: accentedDate !== undefined && isInRange(accentedDate, bar),
    })),
  };
}
