import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '@/providers';
import { OPACITY } from '@/theme';

import { getPlatformPressProps } from './press-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Marks the current item of a set of buttons, such as a tab or a date. */
  isCurrent?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A pressable that dims. It is cheap to mount, for rows, cells and chips. */
export function Touchable({
  onPress,
  role = 'button',
  isCurrent,
  style,
  ...props
}: TouchableProps): ReactNode {
  const device = useDevice();
  return (
    <Pressable
      {...props}
      {...getPlatformPressProps({ role, isCurrent, onPress })}
      role={role}
      onPress={() => {
        device.playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        props.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
