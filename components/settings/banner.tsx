import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';

type Props = { title: string; message: string; action?: { label: string; onPress: () => void } };

export function Banner({ title, message, action }: Props) {
  return (
    <View style={[styles.banner, action && styles.withAction]}>
      <Text variant="title" color="warning">
        {title}
      </Text>
      <Text variant="detail">{message}</Text>
      {action && <TextButton {...action} color="warning" isBold />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    backgroundColor: colors.warningSurface,
    borderRadius: radius.card,
    padding: spacing.lg,
  },
  withAction: { paddingBottom: spacing.xs },
});
