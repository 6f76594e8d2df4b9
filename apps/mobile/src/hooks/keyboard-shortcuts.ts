import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Handlers by `KeyboardEvent.key`. */
export type KeyboardShortcuts = Record<string, (() => void) | undefined>;

export interface ShortcutOptions {
  isEnabled?: boolean;
  /** Limits the shortcuts to when focus is inside this view. */
  scopeRef?: RefObject<View | null>;
}
