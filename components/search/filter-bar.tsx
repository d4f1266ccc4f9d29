import { useAtom } from 'jotai';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, chipStyles } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { filterAtom } from '@/hooks/state/list';
import { FILTER_LABELS, FILTERS, type Counts } from '@/libs/project';

import { CategoryFilter } from './category-filter';

export function FilterBar({ counts }: { counts: Counts | undefined; isWaiting: boolean }) {
  const [selected, select] = useAtom(filterAtom);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[chipStyles.row, styles.chips]}
    >
      <View role="radiogroup" aria-label="Filter" style={styles.group}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            testID={`filter-${filter}`}
            label={counts ? `${FILTER_LABELS[filter]} ${counts[filter]}` : FILTER_LABELS[filter]}
            isSelected={filter === selected}
            onPress={() => select(filter)}
          />
        ))}
      </View>
      <CategoryFilter />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls only under very large text, which would otherwise leave the list no room.
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  // The category shares a line with the last chip.
  group: { display: 'contents' },
});
