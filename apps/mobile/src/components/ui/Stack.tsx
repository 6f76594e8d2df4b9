import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  isCentred?: boolean;
}

export function Column({ gap, isFlexible, isCentred, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        gap && gapStyles[gap],
        isFlexible && styles.flexible,
        isCentred && styles.centredColumn,
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  canWrap?: boolean;
}

export function Row({ gap, isFlexible, isCentred, canWrap, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gap && gapStyles[gap],
        isFlexible && styles.flexible,
        isCentred && styles.centredRow,
        canWrap && styles.wrapping,
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centredColumn: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  centredRow: { justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
