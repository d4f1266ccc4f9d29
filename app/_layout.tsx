import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as AtomProvider } from 'jotai';

import { ProgressOverlay } from '@/components/backup/progress-overlay';
import { BackgroundWork } from '@/components/shell/background-work';
import { Frame } from '@/components/shell/frame';
import { LaunchGate } from '@/components/shell/launch-gate';
import { RootStack } from '@/components/shell/root-stack';
import { QuestionHost } from '@/components/ui/question';
import { SnackbarHost } from '@/components/ui/snackbar-host';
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
            <RootStack />
            <ProgressOverlay />
            <SnackbarHost />
            <QuestionHost />
            <BackgroundWork />
          </LaunchGate>
        </AtomProvider>
      </QueryClientProvider>
    </Frame>
  );
}
