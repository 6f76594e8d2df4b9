import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, MOTION, RADIUS, SHADOW, SIZE } from '@/theme';

import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const prefersReducedMotion = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbStyle = {
    width: `${100 / options.length}%`,
    transform: [{ translateX: `${100 * selectedIndex}%` }],
    transitionProperty: 'transform',
    transitionDuration: prefersReducedMotion ? 0 : MOTION.baseMs,
  } as const;

  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              variant="label"
              tone={option.value === value ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={options.length > 3 ? 1.2 : 1.3}
              isCentred
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours, scheme }) => ({
  track: {
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.track,
  },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: scheme === 'dark' ? colours.inverse : colours.card,
    boxShadow: SHADOW.control,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
}));
