import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Field } from '@/components/ui/field';
import { screenStyles } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import type { KnownName } from '@/libs/suggestions';

import { DeadlineField } from './deadline-field';
import type { Form } from './form-state';
import { PriorityControl } from './priority-control';
import { ReminderField } from './reminder-field';
import { FormTextField, SuggestingField } from './text-fields';
import { useErrorReveal, type ErrorRevealer } from './use-error-reveal';

type Props = {
  form: Form;
  clients: KnownName[];
  categories: KnownName[];
  opensBlank: boolean;
  ref: Ref<ErrorRevealer>;
};

/** Each field follows the form by itself. */
export function FormBody({ form, clients, categories, opensBlank, ref }: Props) {
  const { scrollerRef, contentRef, fieldRef } = useErrorReveal(ref);
  return (
    <KeyboardAwareScrollView
      ref={scrollerRef}
      bottomOffset={spacing.xl * 2}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={screenStyles.content}>
        <View ref={fieldRef('name')}>
          <FormTextField
            form={form}
            field="name"
            label="Name"
            placeholder="What is due?"
            autoFocus={opensBlank}
          />
        </View>
        <View ref={fieldRef('deadline')}>
          <DeadlineField form={form} />
        </View>
        <ReminderField form={form} />
        <View ref={fieldRef('clientName')}>
          <SuggestingField
            form={form}
            field="clientName"
            label="Client"
            autoCapitalize="words"
            chips={{
              label: 'Known clients',
              known: clients,
              most: 8,
              testID: 'client-suggestion',
            }}
          />
        </View>
        <View ref={fieldRef('categoryName')}>
          <SuggestingField
            form={form}
            field="categoryName"
            label="Category"
            chips={{ label: 'Existing categories', known: categories, most: 12 }}
          />
        </View>
        <Field label="Priority">
          <PriorityControl form={form} />
        </Field>
        <View ref={fieldRef('notes')}>
          <FormTextField
            form={form}
            field="notes"
            label="Notes"
            placeholder="Optional"
            multiline
            style={styles.notes}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 112, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top' },
});
