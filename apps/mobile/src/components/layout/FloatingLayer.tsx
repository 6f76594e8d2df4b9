import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACE } from '@/theme';

import { ToastCard } from './ToastCard';

interface FloatingLayerProps {
  bottomInset: number;
  children?: ReactNode;
}

/** Floats the toast and `children` over the bottom of the focused screen. */
export function FloatingLayer({ bottomInset, children }: FloatingLayerProps): ReactNode {
  return (
    useIsFocused() && (
      <View style={[styles.layer, { bottom: SPACE.xl + bottomInset }]}>
        <ToastCard />
        {children}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: LAYOUT.gutter,
    right: LAYOUT.gutter,
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
