import type { KeyboardShortcuts, ShortcutOptions } from './keyboard-shortcuts';

/** React Native delivers no hardware key events to views on iOS. */
export function useKeyboardShortcuts(
  _shortcuts: KeyboardShortcuts,
  _options?: ShortcutOptions,
): void {}
