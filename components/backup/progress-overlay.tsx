import { useAtomValue } from 'jotai';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { progressAtom } from '@/hooks/runtime/progress';

function Progress({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label);
  const percent = Math.floor(fraction * 100);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[cardStyles.surface, styles.panel]}
      >
        <View style={styles.heading}>
          <Text variant="title" style={styles.label}>{`${label}…`}</Text>
          <ActivityIndicator aria-hidden color={colors.secondary} />
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
    </View>
  );
}

/** Covers its screen. Not a `Modal`, which on iOS would race the share sheet and the alert. */
export function ProgressOverlay() {
  const progress = useAtomValue(progressAtom);
  return progress && <Progress {...progress} />;
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    padding: spacing.xl,
  },
  panel: { width: '100%', maxWidth: sizes.dialog, gap: spacing.lg, padding: spacing.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: { backgroundColor: colors.separator, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: spacing.xs, backgroundColor: colors.accent },
});
