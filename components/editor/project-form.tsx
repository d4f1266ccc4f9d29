import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { TextButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Field, TextField } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { goBack, screenStyles, StackScreen } from '@/components/ui/screen';
import { colors, spacing } from '@/constants/theme';
import { nowAtom } from '@/hooks/state/now';
import { showFilterAtom } from '@/hooks/state/list';
import { deadlineOf, type DraftErrors } from '@/libs/draft';
import type { Project } from '@/libs/project';

import { CategoryField } from './category-field';
import { DeadlineInputs } from './deadline-inputs';
import { PriorityControl } from './priority-control';
import { ReminderField } from './reminder-field';
import { useDiscardGuard } from './use-discard-guard';
import { useProjectForm } from './use-project-form';

type Props = { project: Project | undefined; defaultOffsetMin: number | null };

export function ProjectForm({ project, defaultOffsetMin }: Props) {
  const { draft, change, errors, failure, hasChanges, save } = useProjectForm(
    project,
    defaultOffsetMin,
  );
  const guard = useDiscardGuard(hasChanges);
  const showFilter = useSetAtom(showFilterAtom);
  const now = useAtomValue(nowAtom);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const deadline = deadlineOf(draft, project?.deadline);

  function leave() {
    if (project) return router.dismissTo({ pathname: '/project/[id]', params: { id: project.id } });
    showFilter('all');
    router.dismissTo('/projects');
  }

  function revealFirstError({ name, clientName, categoryName }: DraftErrors) {
    if (name ?? clientName ?? categoryName) scroller.current?.scrollTo({ y: 0 });
    else scroller.current?.scrollToEnd();
  }

  return (
    <StackScreen
      title={project ? 'Edit project' : 'New project'}
      leading={<TextButton label="Cancel" onPress={goBack} />}
      action={
        <TextButton
          label="Save"
          isBold
          onPress={() => void save(() => guard.release(leave), revealFirstError)}
        />
      }
    >
      {failure && (
        <View style={styles.failure}>
          <Message tone="error">{failure}</Message>
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={spacing.xl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.content}
      >
        <TextField
          label="Name"
          placeholder="What is due?"
          autoFocus={!project}
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
        />
        <TextField
          label="Client"
          placeholder="Optional"
          autoCapitalize="words"
          value={draft.clientName}
          error={errors.clientName}
          onChangeText={(clientName) => change({ clientName })}
        />
        <CategoryField
          value={draft.categoryName}
          error={errors.categoryName}
          onChange={(categoryName) => change({ categoryName })}
        />
        <Field label="Priority">
          <PriorityControl value={draft.priority} onChange={(priority) => change({ priority })} />
        </Field>
        <Field label="Deadline" error={errors.deadline}>
          <DeadlineInputs
            date={draft.date}
            time={draft.time}
            isInvalid={!!errors.deadline}
            onChange={change}
          />
          {deadline !== null && Date.parse(deadline) < now && (
            <Message tone="warning">This deadline has already passed</Message>
          )}
        </Field>
        <ReminderField
          value={draft.reminderOffsetMin}
          deadline={deadline}
          project={project}
          onChange={(reminderOffsetMin) => change({ reminderOffsetMin })}
        />
        <TextField
          label="Notes"
          placeholder="Optional"
          multiline
          value={draft.notes}
          error={errors.notes}
          style={styles.notes}
          onChangeText={(notes) => change({ notes })}
        />
      </KeyboardAwareScrollView>
      {guard.isAsking && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered has not been saved."
          acceptLabel="Discard"
          cancelLabel="Keep editing"
          onAccept={guard.discard}
          onCancel={guard.stay}
        />
      )}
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
