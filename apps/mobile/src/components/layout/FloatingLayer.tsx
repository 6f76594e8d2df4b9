import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { LAYOUT, SPACE } from '@/theme';

import { ToastCard } from './ToastCard';

interface FloatingLayerProps {
  bottomInset: number;
  children?: ReactNode;
}

/** Floats the toast and `children` over the bottom of the focused screen. */
export function FloatingLayer({ bottomInset, children }: FloatingLayerProps): ReactNode {
  const { isShort } = useLayout();
  const bottom = (isShort ? SPACE.sm : SPACE.xl) + bottomInset;
  return (
    useIsFocused() && (
      <View style={[styles.layer, isShort && styles.cornerRow, { bottom }]}>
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
  cornerRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
