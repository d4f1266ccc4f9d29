import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { TextField } from '@/components/ui/field';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/queries/use-categories';
import { fold } from '@/libs/search/fold';

// Typing narrows the chips, so a longer list is still in reach.
const MOST_CHIPS = 12;

type Props = { value: string; error?: string; onChange: (name: string) => void };

export function CategoryField({ value, error, onChange }: Props) {
  const categories = useCategories() ?? [];
  const typed = fold(value);
  const exact = categories.find(({ foldedName }) => foldedName === typed);
  const offered = exact
    ? categories
    : categories.filter(({ foldedName }) => foldedName.includes(typed));

  return (
    <View style={styles.field}>
      <TextField
        label="Category"
        placeholder="Optional"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {offered.length > 0 && (
        <ChipGroup label="Existing categories">
          {offered.slice(0, MOST_CHIPS).map((category) => (
            <Chip
              key={category.id}
              label={category.name}
              isSelected={category === exact}
              onPress={() => onChange(category.name)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
