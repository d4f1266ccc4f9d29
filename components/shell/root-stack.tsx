import { Stack, usePathname, useRootNavigationState } from 'expo-router';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { guardLastTap } from '@/components/ui/double-tap';

import { screenLayout } from './screen-layout';

/** Only beneath a transparent screen does the browser's stack keep the layout. */
const presented = (onPhone: 'card' | 'modal') =>
  ({ presentation: Platform.OS === 'web' ? 'transparentModal' : onPhone }) as const;

export function RootStack() {
  const routes = useRootNavigationState().routes[0]?.state?.routes ?? [];
  const firstEditor = routes.findIndex(({ name }) => name === 'editor');
  // A tapped reminder can open Detail above the editor's sheet, where a card would go behind it.
  const sheets = firstEditor < 0 ? [] : routes.slice(firstEditor).map(({ key }) => key);

  // Whatever tap changed the screen, another control now lies under it.
  const pathname = usePathname();
  useLayoutEffect(() => guardLastTap(), [pathname, routes.length]);

  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...presented(sheets.includes(route.key) ? 'modal' : 'card'),
      })}
    >
      <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      {/* Not a native form sheet: only on iOS can its dismissal wait for "Discard changes?". */}
      <Stack.Screen name="editor" options={presented('modal')} />
    </Stack>
  );
}
