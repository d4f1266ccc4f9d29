import { router } from 'expo-router';

import { ProblemScreen } from '@/components/shell/problem-screen';

export default function NotFoundScreen() {
  return (
    <ProblemScreen
      title="Page not found"
      message="There is nothing at this address."
      action="Go to Dashboard"
      onPress={() => router.dismissTo('/')}
    />
  );
}
