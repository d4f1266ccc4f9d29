import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { LoadedList } from '@/hooks/queries/use-project-list';
import { pluralize } from '@/libs/text';

function describe({ view, rows, total, reading }: LoadedList): string {
  const guess = rows[0]?.group === 'guess' ? reading : null;
  const found = `${pluralize(total, 'result')} for ${guess?.text ?? view.phrase}`;
  return guess?.leftOut ? `${found}, without ${guess.leftOut}` : found;
}

/** Tells screen readers what the chips show to the eye. */
export function ResultCount({ list }: { list: LoadedList | undefined }) {
  const text = list?.view.phrase ? describe(list) : null;
  useAnnouncement(text);
  return (
    <Text
      testID="result-count"
      aria-live="polite"
      accessible={text !== null}
      numberOfLines={1}
      style={styles.unseen}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
