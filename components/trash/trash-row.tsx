import { StyleSheet, View } from 'react-native';

import { openProject } from '@/components/projects/navigation';
import { TextButton } from '@/components/ui/button';
import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { TrashedProject } from '@/db/trash';
import { useDates } from '@/hooks/state/use-dates';

type Props = { project: TrashedProject; onTakeOut: () => void; onDelete: () => void };

export function TrashRow({ project, onTakeOut, onDelete }: Props) {
  const deleted = useDates().dateTime(project.deletedAt);
  return (
    <View testID="trash-row" style={[cardStyles.surface, styles.row]}>
      <Touchable style={styles.subject} onPress={() => openProject(project.id)}>
        <Text variant="title" numberOfLines={2}>
          {project.name}
        </Text>
        {project.clientName !== null && (
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {project.clientName}
          </Text>
        )}
        <Text variant="detail" color="secondary">{`Deleted ${deleted}`}</Text>
      </Touchable>
      <View style={styles.actions}>
        <TextButton label="Restore" onPress={onTakeOut} />
        <TextButton label="Delete forever" color="danger" onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.xs,
  },
  subject: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
