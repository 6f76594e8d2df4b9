import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SoundPill, useIsSoundPlaying } from '@/components/sound/SoundPill';
import { TimerPill } from '@/components/timer/TimerPill';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/keyboard-views';
import { useTimerState } from '@/hooks/useActiveTimer';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, LAYOUT, SIZE, SPACE } from '@/theme';

import { FloatingLayer } from './FloatingLayer';
import { type HeaderProps, StackHeader, TabHeader } from './Headers';

interface ScreenProps extends HeaderProps {
  /** A tab has a large scrolling title. A stack screen has a fixed bar with a back button. */
  kind: 'tab' | 'stack' | 'bare';
  /** Uses the width of two columns on a large window. */
  isWide?: boolean;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  hidesTimerPill?: boolean;
  children: ReactNode;
}

/** Owns the safe area, scrolling, the keyboard and the running-timer pill for every screen. */
export function Screen(props: ScreenProps): ReactNode {
  const { kind, isWide = kind === 'tab', footer, hasOwnScroll, hidesTimerPill, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSideRail = useLayout().isWide && kind === 'tab';
  const showsTimerPill = useTimerState() !== 'idle' && !hidesTimerPill;
  const isSoundPlaying = useIsSoundPlaying();
  const pillCount = [showsTimerPill, isSoundPlaying].filter(Boolean).length;
  const [footerHeight, setFooterHeight] = useState(0);

  // The tab bar or the side rail already covers the inset on its own edge.
  const bottomInset = kind === 'tab' && !hasSideRail ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: hasSideRail ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const widthStyle = [styles.width, isWide && styles.wideWidth];
  const paddingBottom = SPACE.xxl + (footer ? 0 : bottomInset) + pillCount * SIZE.largeControl;

  return (
    <View role="main" style={[styles.screen, safeAreaStyle]}>
      {kind === 'stack' && (
        <View style={widthStyle}>
          <StackHeader {...props} />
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
            <View style={[widthStyle, styles.content, { paddingBottom }]}>
              {kind === 'tab' && <TabHeader {...props} />}
              {children}
            </View>
          </KeyboardAwareScrollView>
        )}
        <FloatingLayer bottomInset={footer ? 0 : bottomInset}>
          {isSoundPlaying && <SoundPill />}
          {showsTimerPill && <TimerPill />}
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
