import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useTheme } from '@/theme';

interface RingProps {
  size: number;
  thickness: number;
  /** From 0 to 1. */
  progress: number;
  colour: string;
  trackColour?: string;
  children?: ReactNode;
}

export function Ring({
  size,
  thickness,
  progress,
  colour,
  trackColour,
  children,
}: RingProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <CircularProgress
        size={size}
        width={thickness}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colour}
        backgroundColor={trackColour ?? colours.track}
      />
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
