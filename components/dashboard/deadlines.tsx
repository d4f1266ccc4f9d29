import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Dashboard } from '@/db/dashboard';
import type { ProjectBasics } from '@/libs/project';

import { DeadlineRow } from './deadline-row';
import { useOpenFilter } from './use-open-filter';

/** What was missed, then what comes next. */
export function Deadlines({ dashboard }: { dashboard: Dashboard }) {
  const { counts, overdue, dueSoon, moreThisWeek } = dashboard;
  const openFilter = useOpenFilter();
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
    <>
      <Group title="Overdue" projects={overdue}>
        {moreOverdue > 0 && (
          <TextButton label={`${moreOverdue} more`} onPress={() => openFilter('overdue')} />
        )}
      </Group>
      <Group title="Due soon" projects={dueSoon}>
        {moreThisWeek > 0 && (
          <TextButton
            label={`${moreThisWeek} more in the next 7 days`}
            onPress={() => openFilter('all')}
          />
        )}
      </Group>
    </>
  );
}

type GroupProps = { title: string; projects: ProjectBasics[]; children: ReactNode };

function Group({ title, projects, children }: GroupProps) {
  if (projects.length === 0) return null;
  return (
    <View style={styles.group}>
      <Heading level={2} variant="section">
        {title}
      </Heading>
      {projects.map((project) => (
        <DeadlineRow key={project.id} project={project} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm + 2, marginTop: spacing.xs },
});
