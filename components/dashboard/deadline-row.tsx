import { StyleSheet, View } from 'react-native';

import { openProject } from '@/components/projects/navigation';
import { PriorityLabel } from '@/components/projects/priority-label';
import { Tick } from '@/components/projects/tick';
import type { ProjectActions } from '@/components/projects/use-project-actions';
import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { ProjectBasics } from '@/libs/project';

type Props = { project: ProjectBasics; actions: ProjectActions };

export function DeadlineRow({ project, actions }: Props) {
  const { id, name, deadline, priority } = project;
  const dates = useDates();
  const isOverdue = project.status === 'overdue';
  const color = isOverdue ? 'danger' : 'text';
  const owner = project.clientName ?? project.categoryName;

  return (
    <View
      testID={isOverdue ? 'overdue-row' : 'due-soon-row'}
      style={[cardStyles.surface, styles.row, isOverdue && styles.overdue]}
    >
      <Tick project={project} onPress={() => void actions.toggleCompleted(project)} />
      <Touchable style={styles.body} onPress={() => openProject(id)}>
        <Text variant="title" color={color} numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={color}>
            {dates.relativeDeadline(deadline)}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1} style={styles.owner}>
            {owner && `· ${owner}`}
          </Text>
          <PriorityLabel priority={priority} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overdue: { backgroundColor: colors.dangerSurface },
  body: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingEnd: spacing.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  owner: { flex: 1, marginEnd: spacing.xs },
});
