import { Tabs } from 'expo-router/js-tabs';

import { screenLayout } from '@/components/shell/screen-layout';
import { TabBar } from '@/components/shell/tab-bar';
import { useHasWaited } from '@/components/ui/use-has-waited';
import { useSearchWarmUp } from '@/hooks/runtime/use-search-warm-up';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

// The list is drawn while the person reads the Dashboard, so that its tab opens at once.
const DRAW_LIST_AFTER_MS = 500;

// Not `NativeTabs`: in a browser they become a bar at the top of the page, and on a phone they do
// not report their height, which "+" and the snackbars must clear.
export default function TabsLayout() {
  const drawsList = useHasWaited(DRAW_LIST_AFTER_MS);
  useSearchWarmUp();
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="projects" options={{ lazy: !drawsList }} />
      <Tabs.Screen name="trash" />
    </Tabs>
  );
}
