import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '@/components/projects/use-project-actions';
import { TextButton } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { colors, spacing } from '@/constants/theme';
import type { Project } from '@/libs/project';
import { IN_TRASH } from '@/libs/refusal';

type Props = { project: Project | undefined; failure: string | null; onMended: () => void };

/** Why the form cannot be saved, above its fields. */
export function SaveProblem({ project, failure, onMended }: Props) {
  const { takeOutOfTrash } = useProjectActions();
  const problem = project?.deletedAt ? IN_TRASH : failure;
  if (problem === null) return null;
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <Message tone="error">{problem}</Message>
      </View>
      {project?.deletedAt && (
        <TextButton
          label="Restore"
          color="text"
          isBold
          onPress={() => {
            onMended();
            void takeOutOfTrash(project);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.dangerSurface,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
