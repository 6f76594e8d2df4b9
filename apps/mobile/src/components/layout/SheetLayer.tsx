import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export interface SheetLayerProps {
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A sheet is a route, so the stack already handles Android's back button. */
export function SheetLayer({ onRequestClose, children }: SheetLayerProps): ReactNode {
  return (
    <GestureHandlerRootView accessibilityViewIsModal onAccessibilityEscape={onRequestClose}>
      {children}
    </GestureHandlerRootView>
  );
}
