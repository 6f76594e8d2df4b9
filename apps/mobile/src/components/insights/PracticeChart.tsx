import { getDayOfMonth } from '@upbow/shared/dates';
import { type Bar, createChartAxis, type Insights, isInRange } from '@upbow/shared/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChartCard } from '@/components/charts/BarChartCard';
import { useToday } from '@/hooks/useToday';
import type { Formatters } from '@/i18n';
import { useFormatters } from '@/providers';

const TITLE_STYLES = { day: 'weekdayAndDay', month: 'monthAndYear', year: 'year' } as const;

export function formatAxisLabel(
  bar: Bar,
  { barUnit, bars }: Pick<Insights, 'barUnit' | 'bars'>,
  { formatDate }: Formatters,
): string {
  if (barUnit === 'day') {
    return bars.length <= 7
      ? formatDate(bar.start, 'weekdayShort')
      : String(getDayOfMonth(bar.start));
  }
  return barUnit === 'month' ? formatDate(bar.start, 'monthShort') : bar.start.slice(0, 4);
}

export function PracticeChart({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { bars, barUnit } = insights;
  const axis = createChartAxis(Math.max(...bars.map((bar) => bar.seconds)));

  return (
    <BarChartCard
      title={t(`insights.chartTitles.${barUnit}`, { unit: t(`insights.chartUnits.${axis.unit}`) })}
      ticks={axis.ticks}
      bars={bars.map((bar) => ({
        key: bar.start + bar.end,
        value: bar.seconds / axis.secondsPerUnit,
        axisLabel: formatAxisLabel(bar, insights, formatters),
        description: `${formatters.formatDate(bar.start, TITLE_STYLES[barUnit])} · ${formatters.formatDuration(bar.seconds)}`,
        isCurrent: isInRange(today, bar),
      }))}
    />
  );
}
