import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useTimerState } from '@/hooks/useActiveTimer';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/providers';
import { createStylesHook, LAYOUT, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 84;

export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { feedback } = useStores();
  const toast = useStore(feedback.state, (state) => state.toast);
  const timerPillClearance = useTimerState() === 'idle' ? 0 : SIZE.largeControl;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timeout = setTimeout(
      feedback.dismissToast,
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [feedback, toast]);

  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;
  return (
    <KeyboardStickyView
      style={[styles.outlet, { bottom: insets.bottom + FOOTER_CLEARANCE + timerPillClearance }]}
    >
      <Row gap="md" style={[styles.toast, !action && styles.passive]}>
        <Icon name={tone === 'danger' ? 'warning' : 'check'} tone={tone} />
        <Column isFlexible style={styles.message}>
          <Text role="alert" variant="label">
            {message}
          </Text>
        </Column>
        {action && (
          <View>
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
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  // Has no height of its own, so it intercepts no touches beside the toast.
  outlet: { position: 'absolute', left: LAYOUT.gutter, right: LAYOUT.gutter, alignItems: 'center' },
  toast: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: 420,
    minHeight: SIZE.largeControl,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: SHADOW.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: SPACE.md, paddingRight: SPACE.sm },
}));
