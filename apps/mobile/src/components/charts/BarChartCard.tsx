import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Card, Column, Text } from '@/components/ui';

import { AXIS_WIDTH, BarPlot, type ChartBar, PLOT_HEIGHT, PLOT_TOP } from './BarPlot';
import { BarSelector } from './BarSelector';

export interface ChartContent {
  title: string;
  bars: readonly ChartBar[];
  /** Evenly spaced, starting at 0. */
  ticks: readonly number[];
}

const LABEL_WIDTH = 36;
const LABEL_ROW_HEIGHT = 22;

export function BarChartCard({ title, bars, ticks }: ChartContent): ReactNode {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedBar =
    bars.find((bar) => bar.key === selectedKey) ?? bars.find((bar) => bar.isCurrent);
  const slotWidth = plotWidth / bars.length;
  const longestLabel = Math.max(...bars.map((bar) => bar.axisLabel.length));
  const labelInterval = Math.ceil(Math.max(longestLabel * 8, 26) / slotWidth);

  function measurePlot({ nativeEvent }: LayoutChangeEvent): void {
    // A browser reports a width of 0 while another screen covers this one.
    if (nativeEvent.layout.width > 0) {
      setPlotWidth(nativeEvent.layout.width - AXIS_WIDTH);
    }
  }

  return (
    <Card>
      <Column>
        <Text variant="overline" tone="secondary" headingLevel={2}>
          {title}
        </Text>
        <Text variant="cardTitle">{selectedBar?.description ?? t('insights.chartHint')}</Text>
      </Column>
      <View style={styles.chart} onLayout={measurePlot}>
        {plotWidth > 0 && (
          <View aria-hidden>
            <BarPlot bars={bars} ticks={ticks} width={plotWidth} accentedBar={selectedBar} />
            {bars.map(
              (bar, index) =>
                index % labelInterval === 0 && (
                  <Text
                    key={index}
                    variant="tab"
                    tone="secondary"
                    isCentred
                    allowFontScaling={false}
                    style={[
                      styles.axisLabel,
                      { left: AXIS_WIDTH + (index + 0.5) * slotWidth - LABEL_WIDTH },
                    ]}
                  >
                    {bar.axisLabel}
                  </Text>
                ),
            )}
          </View>
        )}
        <BarSelector
          label={title}
          bars={bars}
          selectedIndex={bars.findIndex((bar) => bar === selectedBar)}
          slotWidth={slotWidth}
          onSelect={(bar) => setSelectedKey(bar.key)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_TOP + PLOT_HEIGHT + LABEL_ROW_HEIGHT },
  axisLabel: { position: 'absolute', top: PLOT_TOP + PLOT_HEIGHT + 6, width: 2 * LABEL_WIDTH },
});
