import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useFormatters } from '@/providers';
import { mixColours, useTheme } from '@/theme';

export interface ChartBar {
  key: string;
  value: number;
  axisLabel: string;
  /** The bar's date and figure in words. */
  description: string;
  /** Accented until the player taps another bar. */
  isCurrent: boolean;
}

interface BarPlotProps {
  bars: readonly ChartBar[];
  ticks: readonly number[];
  width: number;
  accentedBar: ChartBar | undefined;
}

export const AXIS_WIDTH = 34;
export const PLOT_HEIGHT = 132;

/** The space that gifted-charts leaves above the top rule. */
export const PLOT_TOP = 10;

const MAX_BAR_WIDTH = 28;

/** gifted-charts sets `initialSpacing` on a view and on its absolute child. Only CSS adds the two. */
const INITIAL_SPACING_FACTOR = Platform.OS === 'web' ? 0.25 : 0.5;

/** Without a stable array here, gifted-charts renders every bar twice when it mounts. */
const NO_FOCUSED_BARS: number[] = [];

/** A browser would make the library's scroll view a tab stop. */
const INERT_PROPS = Platform.select({ web: { inert: true } });

export function BarPlot({ bars, ticks, width, accentedBar }: BarPlotProps): ReactNode {
  const { colours, typography } = useTheme();
  const { formatNumber } = useFormatters();

  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const mutedColour = mixColours(colours.card, colours.accent.fill, accentedBar ? 0.45 : 0.8);
  const barRadius = Math.min(barWidth / 2, 5);

  return (
    <View {...INERT_PROPS} style={{ height: 2 * PLOT_TOP + PLOT_HEIGHT, overflow: 'hidden' }}>
      <BarChart
        data={bars.map((bar) => ({
          value: bar.value,
          labelComponent: () => null,
          frontColor: bar === accentedBar ? colours.accent.fill : mutedColour,
        }))}
        width={width}
        height={PLOT_HEIGHT}
        yAxisExtraHeight={PLOT_TOP}
        maxValue={ticks.at(-1)}
        noOfSections={ticks.length - 1}
        yAxisLabelTexts={ticks.map((tick) => formatNumber(tick))}
        yAxisLabelWidth={AXIS_WIDTH}
        allowFontScaling={false}
        yAxisTextStyle={{ ...typography.tab, lineHeight: undefined, color: colours.secondaryText }}
        yAxisThickness={0}
        xAxisColor={colours.border}
        rulesColor={colours.border}
        rulesType="solid"
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={(slotWidth - barWidth) * INITIAL_SPACING_FACTOR}
        endSpacing={0}
        barBorderTopLeftRadius={barRadius}
        barBorderTopRightRadius={barRadius}
        focusedBarIndex={NO_FOCUSED_BARS}
        disablePress
        disableScroll
      />
    </View>
  );
}
