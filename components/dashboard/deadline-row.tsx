import { StyleSheet, View } from 'react-native';

import { openProject } from '@/components/projects/navigation';
import { PriorityLabel } from '@/components/projects/priority-label';
import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { ProjectBasics } from '@/libs/project';

export function DeadlineRow({ project }: { project: ProjectBasics }) {
  const { id, name, deadline, priority } = project;
  const dates = useDates();
  const isOverdue = project.status === 'overdue';
  const color = isOverdue ? 'danger' : 'text';
  const owner = project.clientName ?? project.categoryName;

  return (
    <Touchable
      testID={isOverdue ? 'overdue-row' : 'due-soon-row'}
      style={[cardStyles.surface, styles.row, isOverdue && styles.overdue]}
      onPress={() => openProject(id)}
    >
      <View style={styles.subject}>
        <Text variant="title" color={color} numberOfLines={2}>
          {name}
        </Text>
        {owner !== null && (
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {owner}
          </Text>
        )}
      </View>
      <View style={styles.timing}>
        <Text variant="callout" color={color}>
          {dates.relativeDeadline(deadline)}
        </Text>
        <PriorityLabel priority={priority} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  overdue: { backgroundColor: colors.dangerSurface },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: spacing.xs },
  timing: { flexShrink: 1, alignItems: 'flex-end', gap: spacing.xs },
});
