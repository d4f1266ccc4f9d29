import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '@/components/projects/use-project-actions';
import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import type { Project } from '@/libs/project';

import { PostponeButton } from './postpone-button';

export function DetailActions({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { toggleCompleted, moveToTrash, takeOutOfTrash } = useProjectActions();
  const isMoving = useRef(false);
  const isCompleted = project.status === 'completed';

  async function trashAndLeave() {
    if (isMoving.current) return; // A double tap would go back two screens.
    isMoving.current = true;
    // During a slow write, the person may have left already.
    await moveToTrash(project, () => navigation.isFocused() && goBack());
    isMoving.current = false;
  }

  if (project.deletedAt) {
    return <Button label="Restore" isGuarded onPress={() => void takeOutOfTrash(project)} />;
  }
  return (
    <>
      <Button
        label={isCompleted ? 'Reopen' : 'Mark complete'}
        tone={isCompleted ? 'neutral' : 'primary'}
        isGuarded
        onPress={() => void toggleCompleted(project)}
      />
      <View style={styles.row}>
        {!isCompleted && (
          <View style={styles.action}>
            <PostponeButton project={project} />
          </View>
        )}
        <View style={styles.action}>
          <Button
            label="Move to Trash"
            tone="destructive"
            isGuarded
            onPress={() => void trashAndLeave()}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Equal halves, until large text needs a line for each.
  action: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
});
