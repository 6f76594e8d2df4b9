import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ButtonProps,
  getButtonColours,
  Icon,
  type IconName,
  SpringPressable,
  Text,
} from '@/components/ui';
import { RADIUS, SHADOW, SIZE, SPACE, useTheme } from '@/theme';

const MAIN_BUTTON_SIZE = 72;

/** A round button with its label underneath. The primary variant is the large one. */
export function TransportButton(props: ButtonProps & { icon: IconName }): ReactNode {
  const { icon, label, onPress, variant = 'primary', isDisabled } = props;
  const { fill, onFill, outline } = getButtonColours(useTheme().colours, variant);
  const size = variant === 'primary' ? MAIN_BUTTON_SIZE : SIZE.largeControl;

  return (
    <SpringPressable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: fill, borderColor: outline ?? fill },
        ]}
      >
        <Icon name={icon} size={size * 0.38} colour={onFill} />
      </View>
      <Text variant="label" isCentred maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    // Fits the longest label at its largest size. Three buttons still fit a 320-point window.
    minWidth: 102,
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    boxShadow: SHADOW.control,
  },
});
