import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '@/constants/theme';

import { forgetLastTap } from './double-tap';
import { Message } from './message';
import { Text } from './text';

type FieldProps = { label: string; error?: string; children: ReactNode };

export function Field({ label, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error && <Message tone="error">{error}</Message>}
    </View>
  );
}

type InputProps = TextInputProps & { label: string; isInvalid?: boolean };

export function Input({ label, isInvalid = false, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accent}
      onChange={forgetLastTap}
      {...props}
      style={[fieldStyles.box, styles.text, isInvalid && fieldStyles.invalid, style]}
    />
  );
}

export function TextField({ error, ...props }: InputProps & { error?: string }) {
  return (
    <Field label={props.label} error={error}>
      <Input {...props} isInvalid={error !== undefined} />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touch,
    backgroundColor: colors.input,
    borderColor: colors.input,
    borderRadius: radius.input,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  text: { ...typography.body, color: colors.text },
});
