import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenLayout } from '@/components/shell/screen-layout';
import { isStrayPress } from '@/components/ui/double-tap';
import { Icon } from '@/components/ui/icon';
import { useHasWaited } from '@/components/ui/use-has-waited';
import { colors, sizes, typography } from '@/constants/theme';
import { useSearchWarmUp } from '@/hooks/runtime/use-search-warm-up';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

const TABS = [
  { name: 'index', title: 'Dashboard', icon: 'grid' },
  { name: 'projects', title: 'Projects', icon: 'list' },
  { name: 'trash', title: 'Trash', icon: 'trash-2' },
] as const;

// The list is drawn while the person reads the Dashboard, so that its tab opens at once.
const DRAW_LIST_AFTER_MS = 500;

// Not `NativeTabs`: in a browser they become a bar at the top of the page, and on a phone they do
// not report their height, which "+" and the snackbars must clear.
export default function TabsLayout() {
  const { bottom } = useSafeAreaInsets();
  const drawsList = useHasWaited(DRAW_LIST_AFTER_MS);
  useSearchWarmUp();
  return (
    <Tabs
      screenLayout={screenLayout}
      screenListeners={{ tabPress: (event) => isStrayPress() && event.preventDefault() }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tab,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.tabBar + bottom, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            lazy: !(drawsList && name === 'projects'),
            tabBarButtonTestID: `tab-${title.toLowerCase()}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'accent' : 'secondary'} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
