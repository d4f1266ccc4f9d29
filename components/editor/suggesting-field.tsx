import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { TextField } from '@/components/ui/field';
import { spacing } from '@/constants/theme';
import { suggest, type KnownName } from '@/libs/suggestions';

type Props = Pick<TextInputProps, 'autoCapitalize'> & {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  /** Typing narrows the chips, so the names past `most` are still in reach. */
  chips: { label: string; known: KnownName[]; most: number; testID?: string };
};

/** An optional text field, with chips that save typing. A second tap on the chosen one clears it. */
export function SuggestingField({ chips, ...field }: Props) {
  const { offered, chosen } = suggest(chips.known, field.value, chips.most);
  return (
    <View style={styles.field}>
      <TextField placeholder="Optional" {...field} />
      {offered.length > 0 && (
        <ChipGroup label={chips.label}>
          {offered.map((known) => (
            <Chip
              key={known.name}
              testID={chips.testID}
              label={known.name}
              isSelected={known === chosen}
              onPress={() => field.onChangeText(known === chosen ? '' : known.name)}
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
