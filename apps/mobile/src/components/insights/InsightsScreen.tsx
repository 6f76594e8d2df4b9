import {
  computeInsights,
  type DateRange,
  getHistoryRange,
  type Period,
  PERIODS,
  prepareTotals,
} from '@upbow/shared/insights';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, Screen } from '@/components/layout';
import { Button, Column, EmptyState, SegmentedControl, Spinner, Stepper } from '@/components/ui';
import { useDeferredHistory, useIsHistoryLoading, usePracticeData } from '@/hooks/usePracticeData';
import { usePrepareHistory } from '@/hooks/usePrepareHistory';
import { useToday } from '@/hooks/useToday';
import type { Formatters } from '@/i18n';
import { useFormatters } from '@/providers';

import { PeriodCharts } from './PeriodCharts';
import { PeriodSummary } from './PeriodSummary';

function formatPeriod(period: Period, range: DateRange, formatters: Formatters): string {
  if (period === 'month' || period === 'year') {
    return formatters.formatDate(range.start, period === 'month' ? 'monthAndYear' : 'year');
  }
  return formatters.formatDateRange(range);
}

function PeriodInsights(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const history = useDeferredHistory();
  const areas = usePracticeData((data) => data.areas);
  usePrepareHistory(prepareTotals);
  const [period, setPeriod] = useState<Period>('week');
  const [offset, setOffset] = useState(0);
  const insights = useMemo(
    () => computeInsights(history, areas, { period, offset, today }),
    [history, areas, period, offset, today],
  );
  // The figures show first, and the slower charts follow.
  const deferredInsights = useDeferredValue(insights);

  return (
    <Columns
      first={
        <Column gap="md">
          <SegmentedControl
            label={t('insights.period')}
            options={PERIODS.map((value) => ({ value, label: t(`insights.periods.${value}`) }))}
            value={period}
            onChange={(newPeriod) => {
              setPeriod(newPeriod);
              setOffset(0);
            }}
          />
          <Stepper
            kind="pager"
            textVariant="cardTitle"
            value={formatPeriod(period, insights.range, formatters)}
            decreaseLabel={t('insights.previousPeriod')}
            increaseLabel={t('insights.nextPeriod')}
            canDecrease={insights.range.start > getHistoryRange(history, today).start}
            canIncrease={offset < 0}
            onStep={(step) => setOffset(offset + step)}
          />
          <PeriodSummary insights={insights} />
        </Column>
      }
      second={<PeriodCharts insights={deferredInsights} />}
    />
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const isLoading = useIsHistoryLoading();
  const hasSessions = usePracticeData((data) => data.history.size > 0);

  return (
    <Screen
      kind="tab"
      title={t('tabs.insights')}
      overline={t('insights.overline')}
      actions={
        hasSessions && (
          <Button
            variant="secondary"
            icon="report"
            label={t('report.open')}
            onPress={() => router.navigate('/report')}
          />
        )
      }
    >
      {isLoading && <Spinner />}
      {!isLoading && hasSessions && <PeriodInsights />}
      {!isLoading && !hasSessions && (
        <EmptyState
          icon="insights"
          title={t('insights.empty')}
          message={t('insights.emptyMessage')}
          action={{ label: t('session.log'), onPress: () => router.navigate('/log') }}
        />
      )}
    </Screen>
  );
}
