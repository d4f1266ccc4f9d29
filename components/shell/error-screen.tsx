import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { TextButton } from '@/components/ui/button';
import { reportError } from '@/libs/errors';

import { FailureScreen } from './failure-screen';

const UNEXPECTED = {
  title: 'Something went wrong',
  message: 'Your saved projects are not affected.',
};

/** Each route exports this as its `ErrorBoundary`, so one broken screen leaves the rest standing. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);

  function goToDashboard() {
    router.dismissTo('/');
    void retry();
  }
  return (
    <FailureScreen error={error} fallback={UNEXPECTED} onRetry={() => void retry()}>
      <TextButton label="Go to Dashboard" onPress={goToDashboard} />
    </FailureScreen>
  );
}
