import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Swipeable } from './swipeable';
import { Text } from './text';

type SwipeAction = { label: string; icon: IconName; color: ColorName; onSwipe: () => void };

type Props = { id: string; toRight: SwipeAction; toLeft: SwipeAction; children: ReactNode };

/** A row with an action on each side, which shows as it is dragged. */
export function SwipeRow({ toRight, toLeft, ...props }: Props) {
  const actionOf = (isRight: boolean) => (isRight ? toRight : toLeft);
  return (
    <Swipeable
      {...props}
      onSwipe={(isRight) => actionOf(isRight).onSwipe()}
      renderBeneath={(isRight) => <Underlay action={actionOf(isRight)} isRight={isRight} />}
    />
  );
}

function Underlay({ action, isRight }: { action: SwipeAction; isRight: boolean }) {
  const flexDirection = isRight === Boolean(I18nManager.isRTL) ? 'row-reverse' : 'row';
  return (
    <View
      aria-hidden
      style={[styles.underlay, { flexDirection, backgroundColor: colors[action.color] }]}
    >
      <Icon name={action.icon} color="onAccent" />
      <Text variant="caption" color="onAccent">
        {action.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
  },
});
