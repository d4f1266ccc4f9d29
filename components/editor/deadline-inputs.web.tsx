import type { CSSProperties, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { forgetLastTap } from '@/components/ui/double-tap';
import { colors, radius, sizes, spacing, typography } from '@/constants/theme';
import { HALF_TYPED } from '@/libs/form';
import { DEADLINE_YEARS } from '@/libs/validation';

import type { DeadlineInputsProps } from './deadline-inputs.types';

export function DeadlineInputs({ date, time, isInvalid, onChange }: DeadlineInputsProps) {
  const faulty = time === HALF_TYPED && date !== HALF_TYPED ? 'time' : 'date';

  function bind(field: 'date' | 'time', value: string, style: CSSProperties) {
    const report = ({ currentTarget }: SyntheticEvent<HTMLInputElement>) =>
      onChange({ [field]: currentTarget.validity.badInput ? HALF_TYPED : currentTarget.value });
    const isFaulty = isInvalid && field === faulty;
    return {
      value: value === HALF_TYPED ? '' : value,
      onChange: report,
      // Going from empty to half typed, or back, fires no change event.
      onBlur: report,
      onInput: forgetLastTap,
      'aria-invalid': isFaulty,
      style: { ...style, borderColor: isFaulty ? colors.danger : colors.input },
    };
  }

  return (
    <View style={styles.row}>
      <input
        type="date"
        aria-label="Deadline date"
        min={`${DEADLINE_YEARS.first}-01-01`}
        max={`${DEADLINE_YEARS.last}-12-31`}
        {...bind('date', date, { ...input, flexGrow: 1 })}
      />
      <input type="time" aria-label="Deadline time" {...bind('time', time, input)} />
    </View>
  );
}

const input: CSSProperties = {
  ...typography.body,
  boxSizing: 'border-box',
  minHeight: sizes.touch,
  maxWidth: '100%',
  backgroundColor: colors.input,
  borderRadius: radius.input,
  borderStyle: 'solid',
  borderWidth: 1,
  color: colors.text,
  paddingInline: spacing.md,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
