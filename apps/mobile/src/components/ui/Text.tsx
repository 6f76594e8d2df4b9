import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colours, type PaletteName, type TextVariant, useTheme } from '@/theme';

export type Tone = 'primary' | 'secondary' | 'onInverse' | PaletteName;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentred?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function getToneColour(colours: Colours, tone: Tone): string {
  switch (tone) {
    case 'primary':
      return colours.text;
    case 'secondary':
      return colours.secondaryText;
    case 'onInverse':
      return colours.onInverse;
    default:
      return colours[tone].text;
  }
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isCentred = false,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const { colours, typography } = useTheme();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...props}
      style={[
        typography[variant],
        { color: getToneColour(colours, tone), flexShrink: 1 },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
