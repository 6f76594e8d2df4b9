import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, ICONS } from './icon-set';
import { type Tone, useToneColour } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  colour?: string;
}

const SOLID_ICONS: readonly IconName[] = ['play', 'pause', 'finish'];

/** Decorative: the control that contains an icon carries the label and takes the touches. */
export function Icon({ name, size = 20, tone = 'primary', colour }: IconProps): ReactNode {
  const toneColour = useToneColour(tone);
  const Glyph = ICONS[name];
  const glyphColour = colour ?? toneColour;
  return (
    <Glyph
      size={size}
      color={glyphColour}
      fill={SOLID_ICONS.includes(name) ? glyphColour : 'none'}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
