import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '@/components/projects/use-project-actions';
import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/screen';
import { showWriteFailure } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useWrites } from '@/hooks/queries/use-writes';
import type { Project } from '@/libs/project';

export function DetailActions({ project }: { project: Project }) {
  const { setCompleted, restoreProject } = useWrites();
  const { moveToTrash } = useProjectActions();
  const isMoving = useRef(false);
  const isCompleted = project.status === 'completed';

  async function trashAndLeave() {
    if (isMoving.current) return; // A double tap would go back two screens.
    isMoving.current = true;
    await moveToTrash(project, goBack);
    isMoving.current = false;
  }

  return (
    <View style={styles.actions}>
      {project.deletedAt ? (
        <>
          <Text color="secondary">This project is in Trash. Restore it to change it.</Text>
          <Button
            label="Restore"
            onPress={() => void restoreProject(project.id).catch(showWriteFailure)}
          />
        </>
      ) : (
        <>
          <Button
            label={isCompleted ? 'Reopen' : 'Mark complete'}
            tone={isCompleted ? 'neutral' : 'primary'}
            onPress={() => void setCompleted(project.id, !isCompleted).catch(showWriteFailure)}
          />
          <Button label="Move to Trash" tone="destructive" onPress={() => void trashAndLeave()} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm + 2, marginTop: spacing.sm },
});
