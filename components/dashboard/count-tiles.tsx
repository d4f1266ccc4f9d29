import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { showFilterAtom } from '@/hooks/state/list';
import type { Counts } from '@/libs/project';

const TILES = [
  { filter: 'all', label: 'Total', icon: 'layers', color: 'text' },
  { filter: 'urgent', label: 'Urgent', icon: 'zap', color: 'warning' },
  { filter: 'completed', label: 'Completed', icon: 'check-circle', color: 'success' },
  { filter: 'overdue', label: 'Overdue', icon: 'alert-circle', color: 'danger' },
] as const;

export function CountTiles({ counts }: { counts: Counts }) {
  const showFilter = useSetAtom(showFilterAtom);
  return (
    <View style={styles.grid}>
      {TILES.map(({ filter, label, icon, color }) => (
        <View key={filter} style={styles.cell}>
          <Touchable
            testID={`tile-${label.toLowerCase()}`}
            aria-label={`${label} ${counts[filter]}`}
            style={[cardStyles.surface, styles.tile]}
            onPress={() => {
              showFilter(filter);
              router.navigate('/projects');
            }}
          >
            <View style={styles.heading}>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Icon name={icon} color={color} size={18} />
            </View>
            <Text variant="pageTitle" color={color}>
              {counts[filter]}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const HALF_GAP = 5;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  // Two to a row; a tile whose large text needs more than half takes a row to itself.
  cell: { flexGrow: 1, minWidth: '50%', padding: HALF_GAP },
  tile: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
