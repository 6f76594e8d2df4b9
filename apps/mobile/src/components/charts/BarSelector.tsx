import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useDevice } from '@/providers';
import { RADIUS } from '@/theme';

import { AXIS_WIDTH, type ChartBar } from './BarPlot';

interface BarSelectorProps {
  label: string;
  bars: readonly ChartBar[];
  selectedIndex: number;
  slotWidth: number;
  onSelect: (bar: ChartBar) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Covers the plot as one control, since a month's bars are too narrow to be touch targets. */
export function BarSelector({
  label,
  bars,
  selectedIndex,
  slotWidth,
  onSelect,
}: BarSelectorProps): ReactNode {
  const device = useDevice();
  const selectorRef = useRef<View>(null);

  function selectBar(index: number): void {
    const bar = bars[index];
    if (bar) {
      device.playHaptic('selection');
      onSelect(bar);
    }
  }

  useKeyboardShortcuts(
    {
      ArrowLeft: () => selectBar(selectedIndex - 1),
      ArrowRight: () => selectBar(selectedIndex + 1),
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
      aria-valuenow={selectedIndex}
      aria-valuetext={bars[selectedIndex]?.description}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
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
