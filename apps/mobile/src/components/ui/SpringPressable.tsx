import { type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from 'react-native-reanimated';

import { useDevice } from '@/providers';
import { MOTION, OPACITY } from '@/theme';

import type { TouchableProps } from './Touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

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
  const scale = isPressed && !prefersReducedMotion ? MOTION.pressedScale : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale, MOTION.spring) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        device.playHaptic('press');
        onPress();
      }}
      style={[
        style,
        isPressed && pressedStyle,
        isPressed && prefersReducedMotion && { opacity: OPACITY.pressed },
        props.disabled && { opacity: OPACITY.disabled },
        scaleStyle,
      ]}
    />
  );
}
