import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '@/theme';

interface SwipePagerProps {
  /** `step` is 1 for a swipe to the left, towards the next page. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_RESISTANCE = 0.3;
const FADE_DISTANCE = 160;

export function SwipePager({ onSwipe, children }: SwipePagerProps): ReactNode {
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new page enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: MOTION.baseMs }));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={pageStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
