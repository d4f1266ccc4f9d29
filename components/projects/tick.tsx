import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { ProjectBasics } from '@/libs/project';

const ICONS = {
  active: { name: 'circle', color: 'secondary' },
  overdue: { name: 'circle', color: 'danger' },
  completed: { name: 'check-circle', color: 'success' },
} as const;

/** The circle at the start of a row, which completes or reopens its project. */
export function Tick({ project, onPress }: { project: ProjectBasics; onPress: () => void }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={`Complete ${project.name}`}
      aria-checked={project.status === 'completed'}
      style={styles.tick}
      onPress={onPress}
    >
      <Icon {...ICONS[project.status]} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { alignItems: 'center', paddingStart: spacing.lg, paddingEnd: spacing.md },
});
