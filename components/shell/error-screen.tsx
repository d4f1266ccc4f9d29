import { router, type ErrorBoundaryProps } from 'expo-router';

import { Button, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MessageScreen } from '@/components/ui/screen';

/** Each route exports this as its `ErrorBoundary`, so one broken screen leaves the rest standing. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  function goToDashboard() {
    router.dismissTo('/');
    void retry();
  }
  return (
    <MessageScreen>
      <EmptyState
        level={1}
        icon="alert-circle"
        title="Something went wrong"
        message="Your saved projects are not affected."
      >
        <Button label="Retry" onPress={() => void retry()} />
        <TextButton label="Go to Dashboard" onPress={goToDashboard} />
      </EmptyState>
    </MessageScreen>
  );
}
