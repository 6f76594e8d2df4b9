import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Colours, RADIUS, SIZE, SPACE, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { SpringPressable } from './SpringPressable';
import { Row } from './Stack';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

interface ButtonColours {
  fill: string;
  pressed: string;
  onFill: string;
  outline?: string;
}

export function getButtonColours(colours: Colours, variant: ButtonVariant): ButtonColours {
  const outlined = { fill: colours.card, pressed: colours.track, outline: colours.border };
  return {
    primary: colours.accent,
    danger: colours.danger,
    secondary: { ...outlined, onFill: colours.text },
    dangerSecondary: { ...outlined, onFill: colours.danger.text },
    plain: { fill: 'transparent', pressed: colours.track, onFill: colours.accent.text },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { fill, pressed, onFill, outline } = getButtonColours(useTheme().colours, variant);
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: outline ?? fill }]}
      pressedStyle={{ backgroundColor: pressed }}
    >
      {icon && <Icon name={icon} size={18} colour={onFill} />}
      <Text variant="cardTitle" isCentred style={{ color: onFill }}>
        {label}
      </Text>
    </SpringPressable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" canWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
