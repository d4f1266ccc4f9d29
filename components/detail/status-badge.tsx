import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
import type { Status } from '@/libs/project';

const BADGES = {
  active: { label: 'Active', text: 'accent', fill: 'accentSurface' },
  overdue: { label: 'Overdue', text: 'danger', fill: 'dangerSurface' },
  completed: { label: 'Completed', text: 'success', fill: 'successSurface' },
  trashed: { label: 'In Trash', text: 'secondary', fill: 'input' },
} as const;

export function StatusBadge({ status }: { status: Status | 'trashed' }) {
  const { label, text, fill } = BADGES[status];
  return (
    <View testID="status-badge" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
