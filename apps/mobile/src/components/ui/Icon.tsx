import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { type IconName, ICONS } from './icon-set';
import { getToneColour, type Tone } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  colour?: string;
}

const SOLID_ICONS: readonly IconName[] = ['play', 'pause', 'finish'];

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 20, tone = 'primary', colour }: IconProps): ReactNode {
  const { colours } = useTheme();
  const Glyph = ICONS[name];
  const glyphColour = colour ?? getToneColour(colours, tone);
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={glyphColour}
        fill={SOLID_ICONS.includes(name) ? glyphColour : 'none'}
      />
    </View>
  );
}
