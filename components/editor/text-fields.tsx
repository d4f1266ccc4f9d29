import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { TextField } from '@/components/ui/field';
import { spacing } from '@/constants/theme';
import { suggest, type KnownName } from '@/libs/suggestions';

import { useFormValue, type Form } from './form-state';

type Props = TextInputProps & {
  form: Form;
  field: 'name' | 'clientName' | 'categoryName' | 'notes';
  label: string;
};

export function FormTextField({ form, field, ...props }: Props) {
  const value = useFormValue(form, (state) => state[field]);
  const error = useFormValue(form, ({ errors }) => errors[field]);
  const change = (text: string) => form.change({ [field]: text });
  return <TextField {...props} value={value} error={error} onChangeText={change} />;
}

/** Typing narrows the chips, so the names past `most` are still in reach. */
type Suggestions = { label: string; known: KnownName[]; most: number; testID?: string };

/** An optional text field, with chips that save typing. A second tap on the chosen one clears it. */
export function SuggestingField({ chips, ...props }: Props & { chips: Suggestions }) {
  const { form, field } = props;
  const typed = useFormValue(form, (state) => state[field]);
  const { offered, chosen } = suggest(chips.known, typed, chips.most);
  return (
    <View style={styles.field}>
      <FormTextField placeholder="Optional" {...props} />
      {offered.length > 0 && (
        <ChipGroup label={chips.label}>
          {offered.map((known) => (
            <Chip
              key={known.name}
              testID={chips.testID}
              label={known.name}
              isSelected={known === chosen}
              onPress={() => form.change({ [field]: known === chosen ? '' : known.name })}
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
