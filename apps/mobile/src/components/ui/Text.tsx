import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { createStylesHook, MAX_FONT_SCALES, type PaletteName, type TextVariant } from '@/theme';

export type Tone = 'primary' | 'secondary' | 'onInverse' | PaletteName;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentred?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isCentred = false,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.text, styles[variant], styles[tone], isCentred && styles.centred, style]}
    />
  );
}

export function useToneColour(tone: Tone): string {
  return useStyles()[tone].color;
}

const useStyles = createStylesHook(({ colours, typography }) => ({
  ...typography,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  primary: { color: colours.text },
  secondary: { color: colours.secondaryText },
  onInverse: { color: colours.onInverse },
  accent: { color: colours.accent.text },
  success: { color: colours.success.text },
  warning: { color: colours.warning.text },
  danger: { color: colours.danger.text },
}));
