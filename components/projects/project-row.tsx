import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import type { ListedProject } from '@/libs/listing';

import { openProject } from './navigation';
import { ProjectRowText } from './project-row-text';
import { Tick } from './tick';
import type { ProjectActions } from './use-project-actions';

type Props = { project: ListedProject; actions: ProjectActions };

/** Each read makes its rows anew, so they are compared by what they hold. */
const isSameRow = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

export const ProjectRow = memo(function ProjectRow({ project, actions }: Props) {
  const isCompleted = project.status === 'completed';
  const toggle = () => void actions.toggleCompleted(project);
  const trash = () => void actions.moveToTrash(project);
  const toggleLabel = isCompleted ? 'Reopen' : 'Mark complete';

  return (
    <View style={styles.spacer}>
      <SwipeRow
        id={project.id}
        toRight={{
          label: toggleLabel,
          icon: isCompleted ? 'rotate-ccw' : 'check',
          color: 'success',
          onSwipe: toggle,
        }}
        toLeft={{ label: 'Trash', icon: 'trash-2', color: 'danger', onSwipe: trash }}
      >
        <View
          testID="project-row"
          style={[cardStyles.surface, styles.row, project.status === 'overdue' && styles.overdue]}
        >
          <Tick project={project} onPress={toggle} />
          <Touchable
            style={styles.body}
            onPress={() => openProject(project.id)}
            accessibilityActions={[
              { name: 'toggle', label: toggleLabel },
              { name: 'trash', label: 'Move to Trash' },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'toggle') toggle();
              if (actionName === 'trash') trash();
            }}
          >
            <ProjectRowText project={project} />
          </Touchable>
        </View>
      </SwipeRow>
    </View>
  );
}, isSameRow);

const styles = StyleSheet.create({
  spacer: { paddingBottom: spacing.sm + 2 },
  row: { flexDirection: 'row' },
  overdue: { backgroundColor: colors.dangerSurface },
  body: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md + 2, paddingEnd: spacing.lg },
});
