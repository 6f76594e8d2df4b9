import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '@/theme';

export function ColourDot({ colour }: { colour: string | undefined }): ReactNode {
  const { colours } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colour ?? colours.fieldBorder }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
});
