import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';

export type AppTextProps = TextProps & { variant?: keyof typeof typography; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  return <NativeText {...props} style={[styles.text, variants[variant], inks[color], style]} />;
}

export function Heading({ level, ...props }: AppTextProps & { level: 1 | 2 }) {
  return <Text role="heading" aria-level={level} {...props} />;
}

// A browser turns a style sheet into classes once, but works out any other style on every draw.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  // Makes a browser break a very long word, as phones do, instead of widening the page.
  text: { minWidth: 0, maxWidth: '100%' },
});
