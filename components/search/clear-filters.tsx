import { atom, useAtomValue, useSetAtom } from 'jotai';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { categoryAtom, filterAtom, phraseAtom, showFilterAtom } from '@/hooks/state/list';

const isNarrowedAtom = atom(
  (get) => get(phraseAtom) !== '' || get(filterAtom) !== 'all' || get(categoryAtom) !== 'all',
);

/** Clears the search, the chip and the category, while any of them narrows the list. */
export function ClearFilters() {
  const showFilter = useSetAtom(showFilterAtom);
  if (!useAtomValue(isNarrowedAtom)) return null;
  return (
    <Touchable
      testID="clear-filters"
      aria-label="Reset search and filters"
      style={styles.button}
      onPress={() => showFilter('all')}
    >
      <Text variant="caption" color="accent">
        Reset
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end' },
});
