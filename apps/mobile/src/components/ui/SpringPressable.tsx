import { type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { useDevice } from '@/providers';
import { MOTION, OPACITY } from '@/theme';

import { getPlatformPressProps } from './press-props';
import type { TouchableProps } from './Touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A curve that overshoots as a spring does. Unlike `withSpring`, it runs no JavaScript per frame. */
const SPRING_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: MOTION.baseMs,
  transitionTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
} as const;

interface SpringPressableProps extends Omit<TouchableProps, 'ref' | 'isCurrent'> {
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A pressable that shrinks on a spring, for buttons and cards. */
export function SpringPressable({
  onPress,
  style,
  pressedStyle,
  ...props
}: SpringPressableProps): ReactNode {
  const device = useDevice();
  const [isPressed, setIsPressed] = useState(false);
  const prefersReducedMotion = useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      {...props}
      {...getPlatformPressProps({ role: 'button', onPress })}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        device.playHaptic('press');
        onPress();
      }}
      style={[
        styles.released,
        style,
        isPressed && pressedStyle,
        isPressed && (prefersReducedMotion ? styles.dimmed : styles.shrunk),
        props.disabled && styles.disabled,
        SPRING_TRANSITION,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  released: { transform: [{ scale: 1 }] },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
  dimmed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
