import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, SpringPressable } from '@/components/ui';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook, RADIUS, SHADOW, SPACE, useTheme } from '@/theme';

import { TabButton } from './TabButton';
import { type Tab, TABS } from './tabs';

/** A bottom bar on a phone and a side rail on a wide window, with the practice button in both. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const { isWide, isShort } = useLayout();
  const isTimerIdle = useIsTimerIdle();

  const selectTab = (tab: Tab): void => navigation.navigate(tab.routeName);
  const tabButtons = TABS.map((tab) => (
    <TabButton
      key={tab.name}
      tab={tab}
      isInRail={isWide}
      isSelected={state.routes[state.index]?.name === tab.routeName}
      onSelect={selectTab}
    />
  ));
  const practiceButton = (
    <SpringPressable
      aria-label={t('tabs.practise')}
      onPress={() => router.navigate('/timer')}
      style={[styles.practiceButton, !isWide && styles.raised]}
    >
      <Icon name={isTimerIdle ? 'play' : 'timer'} size={22} colour={colours.accent.onFill} />
    </SpringPressable>
  );

  if (isWide) {
    const gap = isShort ? SPACE.xs : SPACE.lg;
    return (
      <View
        role="navigation"
        style={[
          styles.rail,
          { gap, paddingTop: insets.top + gap + SPACE.sm, paddingLeft: insets.left + SPACE.xs },
        ]}
      >
        {practiceButton}
        {tabButtons}
      </View>
    );
  }
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabButtons.slice(0, TABS.length / 2)}
      {practiceButton}
      {tabButtons.slice(TABS.length / 2)}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  rail: {
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  practiceButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colours.accent.fill,
    boxShadow: SHADOW.floating,
  },
  raised: { marginTop: -SPACE.sm },
}));
