import type { Insights, Trend } from '@upbow/shared/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, StatTile, Text, TileGrid } from '@/components/ui';
import { useFormatters } from '@/providers';

const TREND_BADGES = {
  up: { icon: 'trendUp', tone: 'success' },
  down: { icon: 'trendDown', tone: 'danger' },
  flat: { icon: 'trendFlat', tone: 'secondary' },
} as const;

function TrendSummary({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration } = useFormatters();
  const { direction, changePercent, previousRange, previousSeconds } = trend;
  const label =
    direction === 'up' && changePercent === null
      ? t('insights.trends.upFromNothing')
      : t(`insights.trends.${direction}`, { percent: Math.abs(changePercent ?? 0) });

  return (
    <Column gap="xs">
      <Badge {...TREND_BADGES[direction]} label={label} />
      <Text tone="secondary">
        {t('insights.comparison', {
          duration: formatDuration(previousSeconds),
          range: formatDateRange(previousRange),
        })}
      </Text>
    </Column>
  );
}

export function PeriodSummary({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="overline" tone="secondary" headingLevel={2}>
            {t('insights.total')}
          </Text>
          <Text variant="statistic">{formatDuration(insights.seconds)}</Text>
          {insights.trend && <TrendSummary trend={insights.trend} />}
        </Column>
      </Card>
      <TileGrid>
        <StatTile
          icon="list"
          label={t('insights.sessions')}
          value={formatNumber(insights.sessionCount)}
          detail={t('insights.onDays', { count: insights.dayCount })}
        />
        <StatTile
          icon="clock"
          label={t('insights.average')}
          value={t('units.minutes', { minutes: insights.averageMinutes })}
          detail={t('insights.perSession')}
        />
      </TileGrid>
    </>
  );
}
