import { StyleSheet, View } from 'react-native';

import { PriorityLabel } from '@/components/projects/priority-label';
import { Card, cardStyles, Section } from '@/components/ui/card';
import { Message } from '@/components/ui/message';
import { Heading, Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useReminderNotice } from '@/hooks/runtime/use-reminder-notice';
import { useDates } from '@/hooks/state/use-dates';
import type { Project } from '@/libs/project';
import { describeOffset } from '@/libs/reminder-offset';

import { StatusBadge } from './status-badge';

export function ProjectFacts({ project }: { project: Project }) {
  const dates = useDates();
  const when = (instant: string) => dates.dateTime(instant);
  const { status, deadline, reminderOffsetMin, completedAt, deletedAt } = project;
  const notice = useReminderNotice(deadline, reminderOffsetMin, project);

  return (
    <>
      <View style={styles.summary}>
        <StatusBadge status={status} />
        <Heading level={2} variant="headline" selectable>
          {project.name}
        </Heading>
        <Text color={status === 'overdue' ? 'danger' : 'secondary'}>
          {completedAt
            ? `Completed ${dates.relativeDay(completedAt)}`
            : `${status === 'overdue' ? 'Was due' : 'Due'} ${dates.relativeDay(deadline)}`}
        </Text>
      </View>
      <View style={styles.summary}>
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
        {notice && !notice.willRing && <Message tone={notice.tone}>{notice.text}</Message>}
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
  summary: { gap: spacing.sm },
  value: { flexShrink: 1 },
});
