import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, RADIUS, SHADOW, SPACE } from '@/theme';

import { KeyboardAvoidingView } from './keyboard-views';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Called for the scrim, Escape and Android's back button. */
  onClose: () => void;
  /** Uses the width of two columns on a phone in landscape. */
  isWide?: boolean;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** Drawn over the whole window, behind the dialog. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** A centred modal dialog. It is open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  isWide,
  header,
  backdrop,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  // During a modal's transition, iOS ignores a request to present or dismiss another one.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isAnimated ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root and React Native's keyboard events. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          >
            {backdrop}
          </View>
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.dialog,
              isWide && isShort && styles.wideDialog,
              { marginVertical: Math.max(insets.top, SPACE.lg) },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {header ?? (
                <Text variant="heading" headingLevel={2}>
                  {title}
                </Text>
              )}
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: SHADOW.floating,
  },
  wideDialog: { maxWidth: 600 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
}));
