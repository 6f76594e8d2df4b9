import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, LAYOUT, MOTION, RADIUS, SPACE } from '@/theme';

import { DeferredMount } from './DeferredMount';
import { FloatingLayer } from './FloatingLayer';
import { SheetLayer } from './SheetLayer';

interface SheetScreenProps {
  title: string;
  /** Beyond 88% of the window, the content scrolls instead. */
  preferredHeight: number;
  /** Uses the width of two columns on a large window. */
  isWide?: boolean;
  /** Closing then goes through the router, where `FormExit` can ask first. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.88;
const WIDE_SHEET_WIDTH = 820;
const ANIMATION = { duration: MOTION.baseMs };

/** The frame of a route that appears as a bottom sheet. Closing the sheet leaves the route. */
export function SheetScreen({
  title,
  preferredHeight,
  isWide,
  hasUnsavedChanges,
  footer,
  children,
}: SheetScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const goBack = useGoBack();
  const { width, height, fontScale } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const isOpening = (): boolean => animatedIndex.get() < -0.01;
  // The library ignores `close` until it has measured the sheet.
  const closeSheet = (): void =>
    hasUnsavedChanges || isOpening() ? goBack() : sheetRef.current?.close();
  const maxWidth = isWide && layout.isWide ? WIDE_SHEET_WIDTH : LAYOUT.columnMaxWidth;
  const marginHorizontal = Math.max((width - maxWidth) / 2, insets.left, insets.right);
  const sheetHeight = Math.min(
    preferredHeight * fontScale + insets.bottom,
    height * MAX_HEIGHT_FRACTION,
  );

  return (
    <SheetLayer title={title} onRequestClose={closeSheet}>
      <Animated.View
        aria-hidden
        // The second tap of a double tap lands here, and must not close the sheet.
        onStartShouldSetResponder={() => !isOpening()}
        onResponderRelease={closeSheet}
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      <BottomSheet
        ref={sheetRef}
        snapPoints={[sheetHeight]}
        enableDynamicSizing={false}
        enablePanDownToClose={!hasUnsavedChanges}
        enableOverDrag={false}
        // Otherwise the sheet extends below the window, and a browser scrolls it on focus.
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        onClose={goBack}
        style={{ marginHorizontal }}
        // The library's handle and background have English labels, and its root hides its children.
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <Row gap="sm" style={styles.header}>
            <Column isFlexible>
              <Text variant="headline" headingLevel={1} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            </Column>
            {layout.isShort && <View>{footer}</View>}
            <IconButton icon="close" label={t('actions.close')} onPress={closeSheet} />
          </Row>
          <Column isFlexible>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>
                <DeferredMount>{children}</DeferredMount>
              </View>
            </BottomSheetScrollView>
            <FloatingLayer bottomInset={0} />
          </Column>
          {footer && !layout.isShort ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheet>
    </SheetLayer>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  scrim: { backgroundColor: colours.scrim },
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colours.border,
  },
  header: { paddingLeft: LAYOUT.gutter, paddingRight: SPACE.sm },
  content: { gap: SPACE.xl, padding: LAYOUT.gutter, paddingTop: SPACE.sm },
  footer: {
    paddingHorizontal: LAYOUT.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
