import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '@/components/projects/use-project-actions';
import { TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import type { Dashboard } from '@/db/dashboard';
import type { ProjectBasics } from '@/libs/project';

import { DeadlineRow } from './deadline-row';
import { useOpenList } from './use-open-list';

function describeMoreDue({ count, today }: Dashboard['moreDue']): string {
  return `${count} more in the next 7 days${today > 0 ? ` (${today} today)` : ''}`;
}

/** What was missed, then what comes next. */
export function Deadlines({ dashboard }: { dashboard: Dashboard }) {
  const { counts, overdue, dueSoon, moreDue } = dashboard;
  const { firstId } = moreDue;
  const { openFilter, openFromDeadline } = useOpenList();
  const moreOverdue = counts.overdue - overdue.length;

  if (overdue.length === 0 && dueSoon.length === 0) {
    return (
      <EmptyState
        icon="sun"
        title="Nothing upcoming"
        message="Your next deadlines will appear here."
      />
    );
  }
  return (
    <View style={styles.groups}>
      <Group title="Overdue" projects={overdue}>
        {moreOverdue > 0 && (
          <TextButton label={`${moreOverdue} more`} onPress={() => openFilter('overdue')} />
        )}
      </Group>
      <Group title="Due soon" projects={dueSoon} />
      {firstId !== null && (
        <TextButton
          testID="more-due"
          label={describeMoreDue(moreDue)}
          onPress={() => openFromDeadline(firstId)}
        />
      )}
    </View>
  );
}

/** `children` stand beside the title. */
type GroupProps = { title: string; projects: ProjectBasics[]; children?: ReactNode };

function Group({ title, projects, children }: GroupProps) {
  const actions = useProjectActions();
  if (projects.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <Heading level={2} variant="section">
          {title}
        </Heading>
        {children}
      </View>
      <View style={styles.rows}>
        {projects.map((project) => (
          <DeadlineRow key={project.id} project={project} actions={actions} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, marginTop: -spacing.xs },
  heading: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rows: { gap: spacing.sm },
});
