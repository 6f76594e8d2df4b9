import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type PaletteName, RADIUS, SPACE, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone: PaletteName | 'secondary';
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { colours } = useTheme();
  const backgroundColor = tone === 'secondary' ? colours.track : colours[tone].tint;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
