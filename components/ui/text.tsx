import { Text as NativeText, type TextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';

export type AppTextProps = TextProps & { variant?: keyof typeof typography; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  return <NativeText {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}

export function Heading({ level, ...props }: AppTextProps & { level: 1 | 2 }) {
  return <Text role="heading" aria-level={level} {...props} />;
}
