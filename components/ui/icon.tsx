import Feather from '@expo/vector-icons/Feather';

import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; color: ColorName; size?: number };

/** Always decoration: the control around it carries the name. */
export function Icon({ name, color, size = 20 }: Props) {
  return <Feather name={name} color={colors[color]} size={size} aria-hidden />;
}
