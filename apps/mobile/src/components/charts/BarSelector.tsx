import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useDevice } from '@/providers';
import { RADIUS } from '@/theme';

import { AXIS_WIDTH, type ChartBar } from './BarPlot';

interface BarSelectorProps {
  label: string;
  bars: readonly ChartBar[];
  /** -1 if no bar is selected. */
  selectedIndex: number;
  slotWidth: number;
  onSelect: (bar: ChartBar) => void;
}

/** Covers the plot as one control, since a month's bars are too narrow to be touch targets. */
export function BarSelector({
  label,
  bars,
  selectedIndex,
  slotWidth,
  onSelect,
}: BarSelectorProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const selectorRef = useRef<View>(null);

  function selectBar(index: number): void {
    const bar = bars[index];
    if (bar) {
      device.playHaptic('selection');
      onSelect(bar);
    }
  }

  const moveSelection = (step: number): void =>
    selectBar(selectedIndex < 0 ? 0 : selectedIndex + step);

  useKeyboardShortcuts(
    {
      ArrowLeft: () => moveSelection(-1),
      ArrowRight: () => moveSelection(1),
      Home: () => selectBar(0),
      End: () => selectBar(bars.length - 1),
    },
    { scopeRef: selectorRef },
  );

  return (
    <View
      ref={selectorRef}
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={bars.length - 1}
      aria-valuenow={Math.max(selectedIndex, 0)}
      aria-valuetext={bars[selectedIndex]?.description ?? t('insights.chartHint')}
      accessibilityActions={[
        { name: 'increment', label: t('insights.nextBar') },
        { name: 'decrement', label: t('insights.previousBar') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectBar(Math.floor(nativeEvent.locationX / slotWidth))
      }
      style={[StyleSheet.absoluteFill, styles.selector]}
    />
  );
}

const styles = StyleSheet.create({
  selector: { left: AXIS_WIDTH, borderRadius: RADIUS.chip, cursor: 'pointer' },
});
