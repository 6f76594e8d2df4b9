import type { Insights } from '@upbow/shared/insights';
import { toWholeMinutes } from '@upbow/shared/practice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Donut } from '@/components/charts/Donut';
import { Card, ColourDot, Column, Row, Text } from '@/components/ui';
import { useWrapStyle } from '@/hooks/useWrapStyle';
import { useFormatters } from '@/providers';
import { useTheme } from '@/theme';

const MIN_LEGEND_WIDTH = 150;

export function AreaBreakdown({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const legendStyle = useWrapStyle(MIN_LEGEND_WIDTH);
  const { formatAreaName, formatDuration, formatNumber } = useFormatters();

  return (
    <Card>
      <Text variant="overline" tone="secondary" headingLevel={2}>
        {t('insights.byArea')}
      </Text>
      <Row gap="lg" canWrap isCentred>
        <Donut
          slices={insights.areaShares.map(({ area, seconds }) => ({
            value: seconds,
            colour: area?.colour ?? colours.fieldBorder,
          }))}
        >
          <Text variant="heading" allowFontScaling={false}>
            {formatNumber(toWholeMinutes(insights.seconds))}
          </Text>
          <Text variant="tab" tone="secondary" allowFontScaling={false}>
            {t('units.minutesSymbol')}
          </Text>
        </Donut>
        <Column gap="sm" style={legendStyle}>
          {insights.areaShares.map(({ area, seconds }) => (
            <Row key={area?.id ?? ''} accessible gap="sm">
              <ColourDot colour={area?.colour} />
              <Column isFlexible>
                <Text variant="label">
                  {area?.archived
                    ? t('areas.archivedName', { name: formatAreaName(area) })
                    : formatAreaName(area)}
                </Text>
                <Text variant="small" tone="secondary">
                  {`${formatDuration(seconds)} · ${t('units.percent', { percent: Math.round((100 * seconds) / insights.seconds) })}`}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
