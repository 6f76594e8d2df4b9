import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactNode } from 'react';

import { useOpenTodayOnReminder } from '@/components/reminders/useOpenTodayOnReminder';
import { useOpenPendingReview } from '@/components/timer/useOpenPendingReview';
import { useLayout } from '@/hooks/useLayout';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

/** An unselected tab keeps its state, but does no work and takes no keyboard focus. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function MainTabs(): ReactNode {
  const { isWide } = useLayout();
  useOpenPendingReview();
  useOpenTodayOnReminder();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      // Without lazy mounting, React prepares the hidden tabs while it is idle.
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
