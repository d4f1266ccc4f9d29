import { useAtom } from 'jotai';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { filterAtom } from '@/hooks/state/list';
import { FILTER_LABELS, FILTERS, type Counts } from '@/libs/project';

export function FilterChips({ counts }: { counts: Counts | undefined }) {
  const [selected, select] = useAtom(filterAtom);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChipGroup label="Filter">
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            testID={`filter-${filter}`}
            label={counts ? `${FILTER_LABELS[filter]} ${counts[filter]}` : FILTER_LABELS[filter]}
            isSelected={filter === selected}
            onPress={() => select(filter)}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
