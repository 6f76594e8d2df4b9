import { IN_TUNE_CENTS, SCALE_CENTS } from '@upbow/shared/tuner';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { createStylesHook, RADIUS, useTheme } from '@/theme';

import { clampCents } from './cents';
import type { TunerProps } from './useTunerSession';

const HEIGHT = 56;
const POINTS_PER_CENT = (HEIGHT / 2 - 2) / SCALE_CENTS;

function getY(cents: number): number {
  return HEIGHT / 2 - clampCents(cents) * POINTS_PER_CENT;
}

/** The last few seconds of pitch. It repeats the readout, so screen readers skip it. */
export function PitchTrace({ session }: TunerProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const trace = useStore(session.state, (state) => state.trace);

  const segments = trace.map((cents, index) => {
    const command = typeof trace[index - 1] === 'number' ? 'L' : 'M';
    const x = Math.round((index * width) / trace.length);
    return cents === null ? '' : `${command}${x} ${getY(cents).toFixed(1)}`;
  });

  return (
    <View
      aria-hidden
      style={styles.trace}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect
          y={getY(IN_TUNE_CENTS)}
          width="100%"
          height={2 * IN_TUNE_CENTS * POINTS_PER_CENT}
          fill={colours.fieldBorder}
          opacity={0.3}
        />
        <Path
          d={segments.join('')}
          fill="none"
          stroke={colours.text}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  trace: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colours.track },
}));
