import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; isSelected: boolean; onPress: () => void; testID?: string };

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={chipStyles.row}>
      {children}
    </View>
  );
}

export function Chip({ label, isSelected, ...props }: Props) {
  return (
    <Touchable {...props} role="radio" aria-checked={isSelected} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="caption" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A chip that shows a choice and opens its menu. `purpose` names the menu to a screen reader. */
export function MenuChip({ purpose, label, isSelected, ...props }: Props & { purpose: string }) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <View style={styles.menuSlot}>
      <Touchable {...props} aria-label={`${purpose}: ${label}`} style={styles.target}>
        <View style={[styles.pill, styles.menu, isSelected && styles.selected]}>
          <Text variant="caption" color={color} numberOfLines={1} style={styles.menuLabel}>
            {label}
          </Text>
          <Icon name="chevron-down" color={color} size={14} />
        </View>
      </Touchable>
    </View>
  );
}

export const chipStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - 2 },
});

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    backgroundColor: colors.input,
    borderRadius: sizes.touch / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.accent },
  // Takes what is left of a line, so a long choice is cut short and starts no line of its own.
  menuSlot: { width: '50%', flexGrow: 1, alignItems: 'flex-start' },
  menu: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menuLabel: { flexShrink: 1 },
});
