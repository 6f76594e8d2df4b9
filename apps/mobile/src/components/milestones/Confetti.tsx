import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ACCENTS } from '@/theme';

const PARTICLE_COUNT = 48;
const DURATION_MS = 2600;
const FALL_DISTANCE = 160;

/** Spreads the particles evenly without a random source. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface ParticleProps {
  index: number;
  maxDistance: number;
  progress: SharedValue<number>;
}

function Particle({ index, maxDistance, progress }: ParticleProps): ReactNode {
  const angle = index * GOLDEN_ANGLE;
  const distance = maxDistance * (0.5 + (0.5 * index) / PARTICLE_COUNT);
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = distance * (1 - (1 - time) ** 6);
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * (4 + (index % 7))}rad` },
      ],
    };
  });
  const backgroundColor = ACCENTS[index % ACCENTS.length]?.colour;
  return <Animated.View style={[styles.particle, { backgroundColor }, flightStyle]} />;
}

export function Confetti(): ReactNode {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} maxDistance={height / 2} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  particle: { position: 'absolute', width: 9, height: 15, borderRadius: 2 },
});
