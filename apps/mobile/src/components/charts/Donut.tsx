import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface DonutProps {
  /** Drawn clockwise from the top. At least one `value` must be above 0. */
  slices: readonly { value: number; colour: string }[];
  /** Centred in the hole. */
  children: ReactNode;
}

const DIAMETER = 132;
const THICKNESS = 18;
const SLICE_GAP = 2;
const CENTRE = DIAMETER / 2;
const RADIUS = CENTRE - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function sumValues(slices: DonutProps['slices']): number {
  return slices.reduce((total, { value }) => total + value, 0);
}

/** Replaces the `PieChart` of gifted-charts, which remounts twice whenever its data changes. */
export function Donut({ slices, children }: DonutProps): ReactNode {
  const total = sumValues(slices);
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER}>
        {slices.map(({ value, colour }, index) => {
          const startDegrees = (360 * sumValues(slices.slice(0, index))) / total - 90;
          return (
            <Circle
              key={index}
              cx={CENTRE}
              cy={CENTRE}
              r={RADIUS}
              fill="none"
              stroke={colour}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max((CIRCUMFERENCE * value) / total - gap, 1), CIRCUMFERENCE]}
              transform={`rotate(${startDegrees} ${CENTRE} ${CENTRE})`}
            />
          );
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hole: { alignItems: 'center', justifyContent: 'center' },
});
