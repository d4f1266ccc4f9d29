import { StyleSheet, View } from 'react-native';

import { openProject } from '@/components/projects/navigation';
import { PriorityLabel } from '@/components/projects/priority-label';
import { cardStyles } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { ProjectSummary } from '@/libs/project';

export function DueSoon({ projects }: { projects: ProjectSummary[] }) {
  const dates = useDates();
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="sun"
        title="Nothing upcoming"
        message="Your next deadlines will appear here."
      />
    );
  }
  return (
    <View style={styles.list}>
      <Heading level={2} variant="section">
        Due soon
      </Heading>
      {projects.map(({ id, name, clientName, deadline, priority }) => (
        <Touchable
          key={id}
          testID="due-soon-row"
          style={[cardStyles.surface, styles.row]}
          onPress={() => openProject(id)}
        >
          <View style={styles.subject}>
            <Text variant="title" numberOfLines={2}>
              {name}
            </Text>
            {clientName !== null && (
              <Text variant="detail" color="secondary" numberOfLines={1}>
                {clientName}
              </Text>
            )}
          </View>
          <View style={styles.timing}>
            <Text variant="detail" style={styles.relativeDay}>
              {dates.relativeDay(deadline)}
            </Text>
            <PriorityLabel priority={priority} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm + 2, marginTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: spacing.xs },
  timing: { alignItems: 'flex-end', gap: spacing.xs },
  relativeDay: { fontSize: 15 },
});
