import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWrapStyle } from '@/hooks/useWrapStyle';
import { SPACE } from '@/theme';

const MIN_FIELD_WIDTH = 160;

/** Two fields side by side, stacked when the window is narrow or the text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const fieldStyle = useWrapStyle(MIN_FIELD_WIDTH);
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
