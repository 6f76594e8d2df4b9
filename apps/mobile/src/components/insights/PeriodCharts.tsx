import type { Insights } from '@upbow/shared/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChartCard } from '@/components/charts/BarChartCard';
import { EmptyState } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

import { AreaBreakdown } from './AreaBreakdown';
import { createPracticeChart } from './practice-chart';

export function PeriodCharts({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  if (insights.sessionCount === 0) {
    return (
      <EmptyState
        icon="insights"
        title={t('insights.emptyPeriod')}
        message={t('insights.emptyPeriodMessage')}
      />
    );
  }
  return (
    <>
      <BarChartCard {...createPracticeChart(insights, t, formatters, today)} />
      <AreaBreakdown insights={insights} />
    </>
  );
}
