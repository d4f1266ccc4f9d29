import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { Counts } from '@/libs/project';

import { useOpenList } from './use-open-list';

// In pairs, so that a narrow screen or large text makes two rows of two.
const TILE_PAIRS = [
  [
    { filter: 'all', label: 'Total', color: 'text' },
    { filter: 'urgent', label: 'Urgent', color: 'warning' },
  ],
  [
    { filter: 'completed', label: 'Completed', color: 'success' },
    { filter: 'overdue', label: 'Overdue', color: 'danger' },
  ],
] as const;

type TileProps = (typeof TILE_PAIRS)[number][number] & { count: number };

function Tile({ filter, label, color, count }: TileProps) {
  const { openFilter } = useOpenList();
  return (
    <Touchable
      testID={`tile-${label.toLowerCase()}`}
      aria-label={`${label} ${count}`}
      style={[cardStyles.surface, styles.tile]}
      onPress={() => openFilter(filter)}
    >
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="count" color={count === 0 ? 'secondary' : color}>
        {count}
      </Text>
    </Touchable>
  );
}

export function CountTiles({ counts }: { counts: Counts }) {
  return (
    <View style={styles.row}>
      {TILE_PAIRS.map((pair) => (
        <View key={pair[0].filter} style={[styles.row, styles.pair]}>
          {pair.map((tile) => (
            <Tile key={tile.filter} {...tile} count={counts[tile.filter]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  pair: { flexGrow: 1, maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs - 1,
    paddingVertical: spacing.sm + 2,
  },
  // As wide as the longest, so that the tiles are equal.
  label: { minWidth: 74, textAlign: 'center' },
});
