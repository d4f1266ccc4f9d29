import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '@/components/projects/use-project-actions';
import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/screen';
import { showWriteFailure } from '@/components/ui/snackbar';
import { spacing } from '@/constants/theme';
import { useWrites } from '@/hooks/queries/use-writes';
import type { Project } from '@/libs/project';

export function DetailActions({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { setCompleted } = useWrites();
  const { moveToTrash, restore } = useProjectActions();
  const isMoving = useRef(false);
  const isCompleted = project.status === 'completed';

  async function trashAndLeave() {
    if (isMoving.current) return; // A double tap would go back two screens.
    isMoving.current = true;
    // During a slow write, the person may have left already.
    await moveToTrash(project, () => navigation.isFocused() && goBack());
    isMoving.current = false;
  }

  if (project.deletedAt) return <Button label="Restore" onPress={() => void restore(project)} />;
  return (
    <View style={styles.actions}>
      <View style={styles.action}>
        <Button
          label={isCompleted ? 'Reopen' : 'Mark complete'}
          tone={isCompleted ? 'neutral' : 'primary'}
          onPress={() => void setCompleted(project.id, !isCompleted).catch(showWriteFailure)}
        />
      </View>
      <View style={styles.action}>
        <Button label="Move to Trash" tone="destructive" onPress={() => void trashAndLeave()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  // Side by side while they fit, and in the same places whichever label the first one has.
  action: { flexGrow: 1, flexShrink: 1, minWidth: 166 },
});
