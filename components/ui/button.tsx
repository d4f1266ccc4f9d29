import { StyleSheet } from 'react-native';

import { colors, radius, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Control = { label: string; onPress: () => void; isGuarded?: boolean; testID?: string };

const TONES = {
  primary: { fill: 'accent', text: 'onAccent' },
  neutral: { fill: 'input', text: 'text' },
  destructive: { fill: 'card', text: 'danger' },
} as const;

export function Button({
  label,
  tone = 'primary',
  ...props
}: Control & { tone?: keyof typeof TONES }) {
  const { fill, text } = TONES[tone];
  return (
    <Touchable {...props} style={[styles.filled, { backgroundColor: colors[fill] }]}>
      <Text variant="title" color={text} style={styles.centered}>
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = Control & { color?: ColorName; isBold?: boolean };

export function TextButton({ label, color = 'accent', isBold, ...props }: TextButtonProps) {
  return (
    <Touchable {...props}>
      <Text variant={isBold ? 'title' : 'body'} color={color} style={styles.centered}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Control & { icon: IconName; color?: ColorName; size?: number };

export function IconButton({ label, icon, color = 'accent', size, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.icon}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filled: {
    minHeight: 50,
    borderRadius: radius.input,
    minWidth: 112,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  centered: { textAlign: 'center' },
  icon: { alignItems: 'center' },
});
