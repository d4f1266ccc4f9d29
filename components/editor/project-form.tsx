import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TextButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { goBack, screenStyles, StackScreen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import type { KnownName } from '@/libs/suggestions';

import { DeadlineField } from './deadline-field';
import { PriorityControl } from './priority-control';
import { ReminderField } from './reminder-field';
import { SaveProblem } from './save-problem';
import { FormTextField, SuggestingField } from './text-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useErrorReveal } from './use-error-reveal';
import { useLeaveWhenSaved } from './use-leave-when-saved';
import { useProjectForm, type FormSource } from './use-project-form';

type Props = FormSource & { clients: KnownName[]; categories: KnownName[] };

export function ProjectForm({ clients, categories, ...source }: Props) {
  const { project } = source;
  const form = useProjectForm(source);
  const { scrollerRef, contentRef, fieldRef, reveal } = useErrorReveal();
  useDiscardGuard(form);
  useLeaveWhenSaved(form.savedId, !project);

  return (
    <StackScreen
      title={project ? 'Edit project' : 'New project'}
      leading={<TextButton label="Cancel" onPress={goBack} />}
      action={<TextButton label="Save" isBold onPress={() => void form.save(reveal)} />}
    >
      <SaveProblem project={project} failure={form.failure} onMended={form.clearFailure} />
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
              autoFocus={!project && !form.hasChanges}
            />
          </View>
          <View ref={fieldRef('deadline')}>
            <DeadlineField form={form} isCompleted={project?.status === 'completed'} />
          </View>
          <ReminderField form={form} project={project} />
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
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 112, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top' },
});
