import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useLayout } from '@/hooks/useLayout';
import { useWrapStyle } from '@/hooks/useWrapStyle';
import { SPACE } from '@/theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  firstMinWidth?: number;
}

const MIN_COLUMN_WIDTH = 240;

const STAGGER_MS = 70;

const RISE_ANIMATION = {
  animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 10 }] } }),
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} as const;

/** Two groups of cards: side by side on a wide window if they fit, and otherwise stacked. */
export function Columns({
  first,
  second,
  firstMinWidth = MIN_COLUMN_WIDTH,
}: ColumnsProps): ReactNode {
  const { isWide } = useLayout();
  const prefersReducedMotion = useReducedMotion();
  const wideStyles = [useWrapStyle(firstMinWidth), useWrapStyle(MIN_COLUMN_WIDTH)];

  return (
    <View style={[styles.stack, isWide && styles.wideContainer]}>
      {[first, second].map((content, index) => (
        <Animated.View
          key={index}
          style={[
            styles.stack,
            isWide && wideStyles[index],
            !prefersReducedMotion && { ...RISE_ANIMATION, animationDelay: index * STAGGER_MS },
          ]}
        >
          {content}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xl },
  wideContainer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
});
