import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <Column gap="lg" isCentred style={!isShort && styles.container}>
      {!isShort && (
        <View style={[styles.ring, styles.outerRing]}>
          <View style={styles.ring}>
            <View style={styles.badge}>
              <Icon name={icon} size={30} tone="accent" />
            </View>
          </View>
        </View>
      )}
      <Column gap="sm">
        <Text variant="headline" headingLevel={2} isCentred>
          {title}
        </Text>
        <Text tone="secondary" isCentred>
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingVertical: SPACE.xxl },
  ring: {
    padding: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colours.accent.border,
  },
  action: { minWidth: 160, maxWidth: '100%' },
  outerRing: { borderColor: colours.accent.tint },
  badge: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent.tint,
  },
}));
