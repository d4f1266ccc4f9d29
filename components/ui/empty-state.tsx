import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Heading, Text } from './text';

type Props = {
  icon?: IconName;
  title: string;
  message?: string;
  level?: 1 | 2;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, level = 2, children }: Props) {
  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} color="secondary" size={36} />}
      <Heading level={level} variant="section" style={styles.centered}>
        {title}
      </Heading>
      {message && (
        <Text color="secondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  centered: { textAlign: 'center' },
});
