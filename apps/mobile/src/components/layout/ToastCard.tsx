import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/providers';
import { createStylesHook, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

export function ToastCard(): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { feedback } = useStores();
  const toast = useStore(feedback.state, (state) => state.toast);
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;
  return (
    <Row canWrap={hasLargeText} style={[styles.toast, !action && styles.passive]}>
      <Icon name={tone === 'danger' ? 'warning' : 'check'} tone={tone} />
      <Column isFlexible style={styles.message}>
        <Text role="alert" variant="label">
          {message}
        </Text>
      </Column>
      {action && (
        <View
          onFocus={feedback.holdToast}
          onBlur={feedback.releaseToast}
          style={hasLargeText && styles.stackedAction}
        >
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              feedback.dismissToast();
              action.onPress();
            }}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: SIZE.largeControl,
    columnGap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: SHADOW.floating,
  },
  stackedAction: { width: '100%', paddingRight: SPACE.md, paddingBottom: SPACE.xs },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: SPACE.md, paddingRight: SPACE.sm },
}));
