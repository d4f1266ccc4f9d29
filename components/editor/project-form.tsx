import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TextButton } from '@/components/ui/button';
import { Field, TextField } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { goBack, screenStyles, StackScreen } from '@/components/ui/screen';
import { colors, spacing } from '@/constants/theme';
import type { KnownName } from '@/libs/suggestions';

import { DeadlineField } from './deadline-field';
import { PriorityControl } from './priority-control';
import { ReminderField } from './reminder-field';
import { SuggestingField } from './suggesting-field';
import { useDiscardGuard } from './use-discard-guard';
import { useErrorReveal } from './use-error-reveal';
import { useLeaveWhenSaved } from './use-leave-when-saved';
import { useProjectForm, type FormSource } from './use-project-form';

type Props = FormSource & { clients: KnownName[]; categories: KnownName[] };

export function ProjectForm({ clients, categories, ...source }: Props) {
  const { project } = source;
  const form = useProjectForm(source);
  const { draft, change, errors } = form;
  const { scrollerRef, contentRef, fieldRef, reveal } = useErrorReveal();
  useDiscardGuard(form);
  useLeaveWhenSaved(form.savedId, !project);

  return (
    <StackScreen
      title={project ? 'Edit project' : 'New project'}
      leading={<TextButton label="Cancel" onPress={goBack} />}
      action={<TextButton label="Save" isBold onPress={() => void form.save(reveal)} />}
    >
      {form.failure && (
        <View style={styles.failure}>
          <Message tone="error">{form.failure}</Message>
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollerRef}
        bottomOffset={spacing.xl * 2}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={screenStyles.content}>
          <View ref={fieldRef('name')}>
            <TextField
              label="Name"
              placeholder="What is due?"
              autoFocus={!project && !form.hasChanges}
              value={draft.name}
              error={errors.name}
              onChangeText={(name) => change({ name })}
            />
          </View>
          <View ref={fieldRef('clientName')}>
            <SuggestingField
              label="Client"
              autoCapitalize="words"
              value={draft.clientName}
              error={errors.clientName}
              onChangeText={(clientName) => change({ clientName })}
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
              label="Category"
              value={draft.categoryName}
              error={errors.categoryName}
              onChangeText={(categoryName) => change({ categoryName })}
              chips={{ label: 'Existing categories', known: categories, most: 12 }}
            />
          </View>
          <Field label="Priority">
            <PriorityControl value={draft.priority} onChange={(priority) => change({ priority })} />
          </Field>
          <View ref={fieldRef('deadline')}>
            <DeadlineField
              draft={draft}
              deadline={form.deadline}
              isCompleted={project?.status === 'completed'}
              error={errors.deadline}
              onChange={change}
            />
          </View>
          <ReminderField
            reminder={form.reminder}
            onChange={(reminderOffsetMin) => change({ reminderOffsetMin })}
          />
          <View ref={fieldRef('notes')}>
            <TextField
              label="Notes"
              placeholder="Optional"
              multiline
              value={draft.notes}
              error={errors.notes}
              style={styles.notes}
              onChangeText={(notes) => change({ notes })}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  failure: {
    backgroundColor: colors.dangerSurface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  notes: { minHeight: 112, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top' },
});
