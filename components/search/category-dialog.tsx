import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceDialog, type Choice } from '@/components/ui/dialog';
import { Input } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/queries/use-categories';
import type { CategoryChoice } from '@/libs/listing';
import { fold } from '@/libs/search/fold';

const MOST_WITHOUT_FINDER = 20;

export const BROAD_CHOICE_LABELS = { all: 'All categories', none: 'No category' };

const BROAD_CHOICES: Choice<CategoryChoice>[] = [
  { value: 'all', label: BROAD_CHOICE_LABELS.all },
  { value: 'none', label: BROAD_CHOICE_LABELS.none },
];

const isSame = (a: CategoryChoice, b: CategoryChoice) =>
  typeof a === 'object' && typeof b === 'object' ? a.id === b.id : a === b;

type Props = {
  selected: CategoryChoice;
  onSelect: (choice: CategoryChoice) => void;
  onClose: () => void;
};

export function CategoryDialog({ selected, onSelect, onClose }: Props) {
  const categories = useCategories();
  const [typed, setTyped] = useState('');
  const wanted = fold(typed);

  const choices = useMemo(() => {
    const named = (categories ?? []).map(({ id, name }) => ({ value: { id }, label: name }));
    if (wanted === '') return [...BROAD_CHOICES, ...named];
    return named.filter(({ label }) => fold(label).includes(wanted));
  }, [categories, wanted]);

  if (!categories) return null;

  const finder = categories.length > MOST_WITHOUT_FINDER && (
    <View style={styles.finder}>
      <Input
        label="Find a category"
        placeholder="Find a category"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {choices.length === 0 && <Message tone="warning">No category has that name</Message>}
    </View>
  );

  return (
    <ChoiceDialog
      title="Show category"
      choiceTestID="category-option"
      choices={choices}
      selected={choices.find(({ value }) => isSame(value, selected))?.value}
      onSelect={onSelect}
      onClose={onClose}
      finder={finder}
    />
  );
}

const styles = StyleSheet.create({
  finder: { gap: spacing.md },
});
