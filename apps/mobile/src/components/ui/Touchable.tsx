import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '@/providers';
import { OPACITY } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Marks the current item of a set of buttons, such as a tab or a date. */
  isCurrent?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

// ARIA does not allow `aria-selected` on a button, and React Native has no `aria-current`.
const CURRENT_ITEM_PROPS =
  Platform.OS === 'web' ? { 'aria-current': true } : { 'aria-selected': true };

/** react-native-web waits 50 ms before it shows a press. React Native does not wait. */
export const NO_PRESS_DELAY_PROPS = Platform.select({ web: { delayPressIn: 0 } });

const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Moves only the focus, because selecting an option can close its dialog or split a timed session. */
function focusAdjacentRadio(event: KeyboardEvent): void {
  const step = ARROW_KEY_STEPS[event.key];
  const group = event.target instanceof Element && event.target.closest('[role="radiogroup"]');
  if (step && group && !event.altKey && !event.metaKey) {
    event.preventDefault();
    const radios = Array.from(group.querySelectorAll<HTMLElement>('[role="radio"]'));
    const index = radios.findIndex((radio) => radio === event.target);
    radios.at((index + step) % radios.length)?.focus();
  }
}

/** react-native-web activates only the button role with the space bar, and ignores the arrow keys. */
function getKeyboardProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress();
      } else {
        focusAdjacentRadio(event);
      }
    },
  };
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
      {...NO_PRESS_DELAY_PROPS}
      {...(Platform.OS === 'web' && role !== 'button' && getKeyboardProps(onPress))}
      {...(isCurrent && CURRENT_ITEM_PROPS)}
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
