import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { describeError } from '@/libs/errors';
import { diagnose, type StorageProblem } from '@/libs/storage-problem';

import { ProblemScreen } from './problem-screen';

type Explanation = { title: string; message: string };

const START_AFRESH = Platform.select({
  web: 'clear this site’s data',
  default: 'reinstall the app',
});

const EXPLANATIONS: Record<StorageProblem, Explanation> = {
  'newer-version': {
    title: 'Update the app',
    message:
      'A newer version of the app saved your projects. They are untouched, and will open once you update.',
  },
  'open-elsewhere': {
    title: 'The app is open elsewhere',
    message: 'It runs in one tab at a time. Close the other tab, then retry.',
  },
  damaged: {
    title: 'Your saved data is damaged',
    message: `Some projects may be unreadable. If you have a backup file, ${START_AFRESH}, which erases everything here, then restore the file in Settings.`,
  },
};

type Props = {
  error: unknown;
  /** What to say when the error is no known problem with the database. */
  fallback: Explanation;
  onRetry: () => void;
  children?: ReactNode;
};

/** Explains an error in plain words, and shows its technical cause on request. */
export function FailureScreen({ error, fallback, onRetry, children }: Props) {
  const [showsCause, setShowsCause] = useState(false);
  const problem = diagnose(error);
  return (
    <ProblemScreen
      {...(problem ? EXPLANATIONS[problem] : fallback)}
      action="Retry"
      onPress={onRetry}
    >
      {children}
      <TextButton
        label={showsCause ? 'Hide details' : 'Show details'}
        color="secondary"
        onPress={() => setShowsCause(!showsCause)}
      />
      {showsCause && (
        <View style={[cardStyles.surface, styles.cause]}>
          <Text selectable variant="detail" color="secondary">
            {describeError(error)}
          </Text>
        </View>
      )}
    </ProblemScreen>
  );
}

const styles = StyleSheet.create({
  cause: { alignSelf: 'stretch', padding: spacing.lg },
});
