import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useOpenTodayOnReminder } from '@/components/reminders/useOpenTodayOnReminder';
import { useOpenPendingReview } from '@/components/timer/useOpenPendingReview';
import { useLayout } from '@/hooks/useLayout';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabScene } from './TabScene';

export function MainTabs(): ReactNode {
  const { isWide } = useLayout();
  useOpenPendingReview();
  useOpenTodayOnReminder();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        lazy: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
