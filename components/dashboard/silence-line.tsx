import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, spacing } from '@/constants/theme';
import { useHasRemindedDeadline } from '@/hooks/queries/use-has-reminded-deadline';
import { useServices } from '@/hooks/services';
import type { Silence } from '@/libs/silence';

const LINES: Record<Silence, string> = {
  off: 'Reminders are off, so none will ring',
  refused: 'Reminders will not ring: notifications are not allowed',
  unanswered: 'Reminders will not ring until you allow notifications',
  unsupported: 'Reminders will not ring: this browser cannot show notifications',
};

/** While a reminded deadline is ahead, says that nothing can ring, and leads to the cure. */
export function SilenceLine({ silence }: { silence: Silence }) {
  const { reminders } = useServices();
  if (!useHasRemindedDeadline()) return null;
  const cure = () =>
    silence === 'unanswered' ? void reminders.askPermission() : router.navigate('/settings');

  return (
    <Touchable testID="reminders-silent" style={styles.line} onPress={cure}>
      <Icon name="bell-off" color="warning" size={18} />
      <Text variant="caption" color="warning" style={styles.text}>
        {LINES[silence]}
      </Text>
      <Icon name="chevron-right" color="warning" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.warningSurface,
    borderRadius: radius.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
