import type { CSSProperties, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '@/constants/theme';
import { HALF_TYPED } from '@/libs/draft';
import { DEADLINE_YEARS } from '@/libs/validation';

import type { DeadlineInputsProps } from './deadline-inputs.types';

export function DeadlineInputs({ date, time, isInvalid, onChange }: DeadlineInputsProps) {
  function bind(field: 'date' | 'time', value: string) {
    const report = ({ currentTarget }: SyntheticEvent<HTMLInputElement>) =>
      onChange({ [field]: currentTarget.validity.badInput ? HALF_TYPED : currentTarget.value });
    // Going from empty to half typed, or back, fires no change event.
    return { value: value === HALF_TYPED ? '' : value, onChange: report, onBlur: report };
  }

  return (
    <View style={styles.row}>
      <input
        type="date"
        aria-label="Deadline date"
        aria-invalid={isInvalid}
        min={`${DEADLINE_YEARS.first}-01-01`}
        max={`${DEADLINE_YEARS.last}-12-31`}
        {...bind('date', date)}
        style={{ ...input, flexGrow: 1, borderColor: isInvalid ? colors.danger : colors.input }}
      />
      <input type="time" aria-label="Deadline time" {...bind('time', time)} style={input} />
    </View>
  );
}

const input: CSSProperties = {
  ...typography.body,
  boxSizing: 'border-box',
  minHeight: sizes.touch,
  maxWidth: '100%',
  backgroundColor: colors.input,
  borderColor: colors.input,
  borderRadius: radius.input,
  borderStyle: 'solid',
  borderWidth: 1,
  color: colors.text,
  paddingInline: spacing.md,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
