import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type PaletteName, RADIUS, SPACE, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  tone: PaletteName;
  message: string;
  action?: ButtonProps;
}

export function Banner({ tone, message, action }: BannerProps): ReactNode {
  const { tint, border } = useTheme().colours[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Column gap="md" style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Row gap="md">
        <Icon name={isAlert ? 'warning' : 'info'} tone={tone} />
        <Text role={isAlert ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.control, borderWidth: 1 },
  message: { minWidth: 0 },
});
