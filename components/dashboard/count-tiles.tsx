import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { Counts } from '@/libs/project';

import { useOpenFilter } from './use-open-filter';

const TILES = [
  { filter: 'all', label: 'Total', icon: 'layers', color: 'text' },
  { filter: 'urgent', label: 'Urgent', icon: 'zap', color: 'warning' },
  { filter: 'completed', label: 'Completed', icon: 'check-circle', color: 'success' },
  { filter: 'overdue', label: 'Overdue', icon: 'alert-circle', color: 'danger' },
] as const;

export function CountTiles({ counts }: { counts: Counts }) {
  const openFilter = useOpenFilter();
  return (
    <View style={styles.grid}>
      {TILES.map(({ filter, label, icon, ...tile }) => {
        const color = counts[filter] === 0 ? 'secondary' : tile.color;
        return (
          <View key={filter} style={styles.cell}>
            <Touchable
              testID={`tile-${label.toLowerCase()}`}
              aria-label={`${label} ${counts[filter]}`}
              style={[cardStyles.surface, styles.tile]}
              onPress={() => openFilter(filter)}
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
        );
      })}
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
