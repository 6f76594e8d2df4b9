import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone the native stack animates between screens and moves the accessibility focus. */
export function useScreenEntry(_headerRef: RefObject<View | null>): void {}
