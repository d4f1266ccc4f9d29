import { StyleSheet, View } from 'react-native';

import { Marked } from '@/components/search/highlighted';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
import { PRIORITY_LABELS, type Priority } from '@/libs/project';

const PRIORITY_COLORS = { normal: 'secondary', high: 'high', urgent: 'warning' } as const;

type Props = { priority: Priority; isDimmed?: boolean; isFound?: boolean };

export function PriorityLabel({ priority, isDimmed = false, isFound }: Props) {
  const color = isDimmed ? 'placeholder' : PRIORITY_COLORS[priority];
  return (
    <View style={styles.label}>
      <View style={[styles.dot, styles[color]]} />
      <Text variant={isDimmed ? 'detail' : 'caption'} color={color}>
        <Marked text={PRIORITY_LABELS[priority]} isFound={isFound} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  secondary: { backgroundColor: colors.secondary },
  high: { backgroundColor: colors.high },
  warning: { backgroundColor: colors.warning },
  placeholder: { backgroundColor: colors.placeholder },
});
