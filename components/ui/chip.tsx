import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; isSelected: boolean; onPress: () => void; testID?: string };

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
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

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - 2 },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    backgroundColor: colors.input,
    borderRadius: sizes.touch / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.accent },
});
