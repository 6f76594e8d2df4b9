import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/keyboard-views';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, LAYOUT, SPACE } from '@/theme';

import { FloatingLayer } from './FloatingLayer';
import { type HeaderProps, StackHeader, TabHeader } from './Headers';
import { StatusPills, StatusPillsSpacer } from './StatusPills';

interface ScreenProps extends HeaderProps {
  /** A tab has a large scrolling title. A stack screen has a fixed bar with a back button. */
  kind: 'tab' | 'stack' | 'bare';
  /** Uses the width of two columns on a large window, as a tab always does. */
  isWide?: boolean;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  hidesTimerPill?: boolean;
  children: ReactNode;
}

/** Owns the safe area, scrolling, the keyboard and the status pills for every screen. */
export function Screen({
  kind,
  title,
  overline,
  actions,
  isWide,
  footer,
  hasOwnScroll,
  hidesTimerPill,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  const hasSideRail = useLayout().isWide && isTab;
  const [footerHeight, setFooterHeight] = useState(0);

  // The tab bar or the side rail already covers the inset on its own edge.
  const bottomInset = isTab && !hasSideRail ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: hasSideRail ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const widthStyle = [styles.width, (isWide ?? isTab) && styles.wideWidth];

  return (
    <View role="main" style={[styles.screen, safeAreaStyle]}>
      {kind === 'stack' && (
        <View style={widthStyle}>
          <StackHeader title={title} actions={actions} />
        </View>
      )}
      <View style={styles.body}>
        {hasOwnScroll ? (
          <View style={[widthStyle, styles.content, styles.body]}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + SPACE.lg}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[widthStyle, styles.content, { paddingBottom: SPACE.xxl + bodyInset }]}>
              {isTab && <TabHeader title={title} overline={overline} actions={actions} />}
              {children}
            </View>
            <StatusPillsSpacer hidesTimerPill={hidesTimerPill} />
          </KeyboardAwareScrollView>
        )}
        <FloatingLayer bottomInset={bodyInset}>
          <StatusPills hidesTimerPill={hidesTimerPill} />
        </FloatingLayer>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: SPACE.md + bottomInset }]}
          >
            <View style={styles.width}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  body: { flex: 1 },
  width: {
    width: '100%',
    maxWidth: LAYOUT.columnMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: LAYOUT.gutter,
  },
  wideWidth: { maxWidth: LAYOUT.pageMaxWidth },
  content: { gap: SPACE.xl, paddingTop: SPACE.sm },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.card,
  },
}));
