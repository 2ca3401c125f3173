import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/ui/TabBar';
import type { TabBarItem } from '@/components/ui/TabBarButton';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';

const TABS: TabBarItem[] = [
  { key: 'index', label: 'My Pools', icon: 'trophy-outline', selectedIcon: 'trophy' },
  {
    key: 'notifications',
    label: 'Notifications',
    icon: 'notifications-outline',
    selectedIcon: 'notifications',
  },
  { key: 'profile', label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
];

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const unreadCount = useUnreadCount();
  return (
    <TabBar
      items={TABS.map((tab) =>
        tab.key === 'notifications' ? { ...tab, badgeCount: unreadCount } : tab,
      )}
      selectedKey={state.routeNames[state.index] ?? 'index'}
      onSelect={(key) => navigation.navigate(key)}
    />
  );
}
