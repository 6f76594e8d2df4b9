import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWrapStyle } from '@/hooks/useWrapStyle';
import { SPACE } from '@/theme';

interface FieldPairProps {
  minFieldWidth?: number;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, stacked when the window is narrow or the text is large. */
export function FieldPair({ minFieldWidth = 160, children }: FieldPairProps): ReactNode {
  const fieldStyle = useWrapStyle(minFieldWidth);
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{children[0]}</View>
      <View style={fieldStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xl },
});
