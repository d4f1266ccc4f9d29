import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Highlighted, Marked } from '@/components/search/highlighted';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import type { ListedProject } from '@/libs/listing';
import { FILTER_LABELS } from '@/libs/project';
import { excerpt } from '@/libs/search/highlight';

import { PriorityLabel } from './priority-label';

const NAME_COLORS = { active: 'text', overdue: 'danger', completed: 'secondary' } as const;

type Props = { project: ListedProject };

export const ProjectRowText = memo(function ProjectRowText({ project }: Props) {
  const { name, clientName, categoryName, matchedNotes, status, terms, facts, leftOut } = project;
  const deadline = useDates().deadline(project.deadline);
  // During a search nothing is cut short, since the match could be in the part that is cut.
  const lines = terms.length > 0 ? undefined : 2;
  const isFoundByStatus = facts?.includes('status');
  const showsStatus = status === 'overdue' || (status === 'completed' && isFoundByStatus);

  return (
    <>
      <Text variant="title" color={NAME_COLORS[status]} numberOfLines={lines}>
        <Highlighted text={name} terms={terms} />
      </Text>
      {(clientName ?? categoryName) !== null && (
        <Text variant="detail" color="secondary" numberOfLines={lines}>
          {clientName !== null && <Highlighted text={clientName} terms={terms} />}
          {clientName !== null && categoryName !== null && ' · '}
          {categoryName !== null && <Highlighted text={categoryName} terms={terms} />}
        </Text>
      )}
      {matchedNotes !== null && (
        <Text variant="detail" color="secondary" numberOfLines={1}>
          <Highlighted text={excerpt(matchedNotes.text, matchedNotes.term)} terms={terms} />
        </Text>
      )}
      {leftOut !== undefined && (
        <Text variant="detail" color="secondary">
          Without “{leftOut}”
        </Text>
      )}
      <View style={styles.footer}>
        <Text
          variant="detail"
          color={status === 'overdue' ? 'danger' : 'secondary'}
          style={styles.deadline}
        >
          {showsStatus && <Marked text={FILTER_LABELS[status]} isFound={isFoundByStatus} />}
          {showsStatus && ' · '}
          <Marked text={deadline} isFound={facts?.includes('deadline')} />
        </Text>
        <PriorityLabel
          priority={project.priority}
          isDimmed={status === 'completed'}
          isFound={facts?.includes('priority')}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  deadline: { flexShrink: 1 },
});
