import { StyleSheet, View } from 'react-native';

import { Heading, Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { Dates } from '@/libs/dates';
import type { Project } from '@/libs/project';

import { StatusBadge } from './status-badge';

function describeStanding({ status, deadline, completedAt, deletedAt }: Project, dates: Dates) {
  if (deletedAt) return 'Restore it to change it.';
  if (completedAt) return `Completed ${dates.relativeDay(completedAt)}`;
  return `${status === 'overdue' ? 'Was due' : 'Due'} ${dates.relativeDeadline(deadline)}`;
}

export function ProjectHeading({ project }: { project: Project }) {
  const dates = useDates();
  const status = project.deletedAt ? 'trashed' : project.status;
  return (
    <View style={styles.heading}>
      <StatusBadge status={status} />
      <Heading level={2} variant="headline" selectable>
        {project.name}
      </Heading>
      <Text color={status === 'overdue' ? 'danger' : 'secondary'}>
        {describeStanding(project, dates)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
