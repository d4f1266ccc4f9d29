import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { Provider as AtomProvider } from 'jotai';

import { BackgroundWork } from '@/components/shell/background-work';
import { Frame } from '@/components/shell/frame';
import { LaunchGate } from '@/components/shell/launch-gate';
import {
  detailPresentation,
  screenLayout,
  stackPresentation,
} from '@/components/shell/screen-layout';
import { QuestionHost } from '@/components/ui/question';
import { SnackbarHost } from '@/components/ui/snackbar';
import { queryClient } from '@/hooks/queries/query-client';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

// Puts the tabs beneath any screen opened by a link, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <Frame>
      <QueryClientProvider client={queryClient}>
        <AtomProvider>
          <LaunchGate>
            <Stack
              screenLayout={screenLayout}
              screenOptions={{ headerShown: false, presentation: stackPresentation }}
            >
              <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
              <Stack.Screen
                name="project/[id]"
                options={({ navigation, route }) => ({
                  presentation: detailPresentation(navigation.getState().routes, route.key),
                })}
              />
              {/* Not a form sheet: on Android, dragging one away cannot be held back for "Discard changes?". */}
              <Stack.Screen
                name="editor"
                options={{ presentation: stackPresentation ?? 'modal' }}
              />
            </Stack>
            <SnackbarHost />
            <QuestionHost />
            <BackgroundWork />
          </LaunchGate>
        </AtomProvider>
      </QueryClientProvider>
    </Frame>
  );
}
