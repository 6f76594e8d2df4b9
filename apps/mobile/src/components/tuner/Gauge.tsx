import { IN_TUNE_CENTS, SCALE_CENTS } from '@upbow/shared/tuner';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Text, useToneColour } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { LAYOUT, RADIUS, useTheme } from '@/theme';

import { clampCents, formatCents } from './cents';
import type { TunerProps } from './useTunerSession';
import { getVerdictTone } from './verdict-style';

const MAX_WIDTH = 360;
const RADIANS_PER_CENT = (Math.PI / 180) * 1.4;
const NEEDLE_LENGTH = 52;
const NEEDLE_WIDTH = 6;
const NEEDLE_TIMING = { duration: 70, easing: Easing.linear };
const TICK_CENTS = Array.from({ length: 21 }, (_, index) => index * 5 - SCALE_CENTS);

/** Returns SVG coordinates at `cents` on the scale, `inset` points inside the rim. */
function getScalePoint(radius: number, cents: number, inset: number): string {
  const angle = cents * RADIANS_PER_CENT;
  const distance = radius - inset;
  return `${radius + distance * Math.sin(angle)} ${radius - distance * Math.cos(angle)}`;
}

function useGaugeWidth(): number {
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const columnWidth = useLayout().isWide ? safeWidth / 2 : safeWidth;
  return Math.min(columnWidth - LAYOUT.gutter * 2, MAX_WIDTH);
}

function Needle({ session, radius }: TunerProps & { radius: number }): ReactNode {
  const { colours } = useTheme();
  const verdict = useStore(session.state, (state) => state.reading?.verdict);
  const cents = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${cents.get() * RADIANS_PER_CENT}rad` }],
  }));

  // Readings go straight to the shared value, so moving the needle renders nothing.
  useEffect(
    () =>
      session.state.subscribe(({ reading }) => {
        cents.set(withTiming(clampCents(reading?.cents ?? 0), NEEDLE_TIMING));
      }),
    [cents, session],
  );

  const verdictColour = useToneColour(getVerdictTone(verdict));
  const backgroundColor = verdict ? verdictColour : colours.border;
  return (
    <Animated.View style={[styles.needleArm, { height: radius * 2 }, rotationStyle]}>
      <View style={[styles.needle, { backgroundColor }]} />
    </Animated.View>
  );
}

/** The cents scale and its needle, with `children` in the middle of the arc. */
export function Gauge({ session, children }: TunerProps & { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  const isInTune = useStore(session.state, (state) => state.reading?.verdict === 'inTune');
  const width = useGaugeWidth();
  const radius = width / 2;
  const getPoint = (cents: number, inset: number): string => getScalePoint(radius, cents, inset);
  const tickPath = TICK_CENTS.map(
    (cents) => `M${getPoint(cents, 8)} L${getPoint(cents, cents % 25 === 0 ? 34 : 22)}`,
  ).join(' ');
  const zonePath = `M${getPoint(-IN_TUNE_CENTS, 24)} A${radius - 24} ${radius - 24} 0 0 1 ${getPoint(IN_TUNE_CENTS, 24)}`;

  return (
    <View style={[styles.gauge, { width }]}>
      <View aria-hidden style={styles.scale}>
        <Svg width={width} height={radius}>
          <Path
            d={zonePath}
            fill="none"
            stroke={isInTune ? colours.success.border : colours.track}
            strokeWidth={44}
          />
          <Path d={tickPath} stroke={colours.fieldBorder} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        <View style={[styles.scaleLabels, { top: radius * 0.78 }]}>
          {[-SCALE_CENTS, SCALE_CENTS].map((cents) => (
            <Text key={cents} variant="small" tone="secondary" allowFontScaling={false}>
              {formatCents(cents)}
            </Text>
          ))}
        </View>
        <Needle session={session} radius={radius} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', paddingTop: NEEDLE_LENGTH },
  scale: { position: 'absolute', top: 0, alignItems: 'center', overflow: 'hidden' },
  scaleLabels: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  // As tall as the circle, so that it rotates about the circle's centre.
  needleArm: { position: 'absolute', top: 0, width: NEEDLE_WIDTH },
  needle: { height: NEEDLE_LENGTH, borderRadius: RADIUS.full },
});
