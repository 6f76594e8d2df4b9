import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components/ui';
import { useStores } from '@/providers';
import { RADIUS, useTheme } from '@/theme';

interface BeatLightsProps {
  size: number;
}

/** One light per beat of the bar. With a single beat, two lights alternate like a pendulum. */
export function BeatLights({ size }: BeatLightsProps): ReactNode {
  const { colours } = useTheme();
  const { sound } = useStores();
  const beatsPerBar = useStore(sound.settings.state, ({ value }) => value.beatsPerBar);
  const litIndex = useStore(
    sound.state,
    ({ beat }) => beat && (beatsPerBar === 1 ? beat.index % 2 : beat.indexInBar),
  );

  return (
    <Row aria-hidden isCentred canWrap style={{ gap: size / 2 }}>
      {Array.from({ length: Math.max(beatsPerBar, 2) }, (_, index) => (
        <View
          key={index}
          style={{
            width: size,
            height: size,
            borderRadius: index === 0 && beatsPerBar > 1 ? size / 4 : RADIUS.full,
            backgroundColor: index === litIndex ? colours.accent.fill : colours.border,
          }}
        />
      ))}
    </Row>
  );
}
