import type { Role } from 'react-native';

export interface PressOptions {
  role: Role;
  isCurrent?: boolean;
  onPress: () => void;
}

/** React Native has no `aria-current`. */
export function getPlatformPressProps({ isCurrent }: PressOptions): object {
  return isCurrent ? { 'aria-selected': true } : {};
}
