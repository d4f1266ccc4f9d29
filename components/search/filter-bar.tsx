import { useAtom } from 'jotai';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, chipStyles } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { filterAtom } from '@/hooks/state/list';
import { FILTER_LABELS, FILTERS, type Counts, type Filter } from '@/libs/project';

import { CategoryFilter } from './category-filter';
import { ClearFilters } from './clear-filters';
import { useLongWait } from './use-long-wait';

type Props = { counts: Counts | undefined; isWaiting: boolean };

export function FilterBar({ counts, isWaiting }: Props) {
  const [selected, select] = useAtom(filterAtom);
  const areCountsOld = useLongWait(isWaiting);
  const labelOf = (filter: Filter) =>
    counts
      ? `${FILTER_LABELS[filter]} ${areCountsOld ? '–' : counts[filter]}`
      : FILTER_LABELS[filter];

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
            label={labelOf(filter)}
            isSelected={filter === selected}
            onPress={() => select(filter)}
          />
        ))}
      </View>
      <View style={styles.end}>
        <CategoryFilter />
        <ClearFilters />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls only under very large text, which would otherwise leave the list no room.
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  // The category shares a line with the last chip.
  group: { display: 'contents' },
  // Takes what is left of a line, whatever it holds, so no chip moves when Reset appears.
  end: { width: '50%', flexGrow: 1, flexDirection: 'row' },
});
