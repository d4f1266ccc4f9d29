import { StyleSheet, View } from 'react-native';

import { PriorityLabel } from '@/components/projects/priority-label';
import { ReminderOutlook } from '@/components/projects/reminder-outlook';
import { Card, cardStyles, Section } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { Project } from '@/libs/project';
import { describeOffset } from '@/libs/reminder-offset';

export function ProjectFacts({ project }: { project: Project }) {
  const dates = useDates();
  const when = dates.dateTime;
  const { deadline, reminderOffsetMin, completedAt, deletedAt } = project;

  return (
    <>
      <View style={styles.facts}>
        <Card>
          <Fact label="Client" value={project.clientName ?? 'None'} />
          <Fact label="Category" value={project.categoryName ?? 'None'} />
          <View accessible style={cardStyles.row}>
            <Text>Priority</Text>
            <PriorityLabel priority={project.priority} />
          </View>
          <Fact label="Deadline" value={when(deadline)} />
          <Fact label="Reminder" value={describeOffset(reminderOffsetMin)} />
          <Fact label="Created" value={when(project.createdAt)} />
          {completedAt && <Fact label="Completed" value={when(completedAt)} />}
          {deletedAt && <Fact label="Moved to Trash" value={when(deletedAt)} />}
        </Card>
        <ReminderOutlook reminder={project} />
      </View>
      {project.notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable style={cardStyles.paragraph}>
              {project.notes}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={cardStyles.row}>
      <Text>{label}</Text>
      <Text color="secondary" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  value: { flexShrink: 1 },
});
