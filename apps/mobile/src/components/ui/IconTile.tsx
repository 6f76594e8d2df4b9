import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PaletteName, RADIUS, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-set';

interface IconTileProps {
  icon: IconName;
  tone?: PaletteName;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colours[tone].tint }]}>
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
