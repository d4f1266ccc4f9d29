import { useLayoutEffect, useState, type ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SwipeSurface } from './swipe-surface';

// The drag must get this far sideways before it gets half as far up or down, or it is a scroll.
const START_DISTANCE = 24;
// These two count from where the row began to move.
const DRAG_DISTANCE = 96;
const FLICK_DISTANCE = 16;
const FLICK_POINTS_PER_SECOND = 600;
const RETURN = { duration: 160 };

type Props = {
  /** What the row shows. A recycled row gets a new one, and drops any drag in progress. */
  id: string;
  onSwipe: (isRight: boolean) => void;
  renderBeneath?: (isRight: boolean) => ReactNode;
  children: ReactNode;
};

type Release = { translationX: number; translationY: number; velocityX: number };

function isSwipe({ translationX, translationY, velocityX }: Release): boolean {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardSpeed = velocityX * Math.sign(translationX);
  const isThrownBack = outwardSpeed <= -FLICK_POINTS_PER_SECOND;
  if (isThrownBack || distance <= Math.abs(translationY)) return false;
  return distance >= (outwardSpeed >= FLICK_POINTS_PER_SECOND ? FLICK_DISTANCE : DRAG_DISTANCE);
}

/**
 * A row that acts when flicked, or dragged far enough and let go. It always slides back.
 *
 * Not `ReanimatedSwipeable`, which is made to stay open on its buttons: it mounts both sides in
 * every row, and a recycled row stays open unless it is keyed, which ends the recycling.
 */
export function Swipeable({ id, onSwipe, renderBeneath, children }: Props) {
  const offset = useSharedValue(0);
  const draggedId = useSharedValue<string | null>(null);
  const [swipe, setSwipe] = useState<{ id: string; isRight: boolean } | null>(null);

  useLayoutEffect(() => offset.set(0), [id, offset]);

  const pan = usePanGesture({
    testID: `swipe-${id}`,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    failOffsetY: [-START_DISTANCE / 2, START_DISTANCE / 2],
    onActivate: () => {
      draggedId.set(id);
    },
    onUpdate: ({ translationX }) => {
      if (draggedId.get() !== id) return;
      if (Math.sign(translationX) !== Math.sign(offset.get())) {
        scheduleOnRN(setSwipe, { id, isRight: translationX > 0 });
      }
      offset.set(translationX);
    },
    onDeactivate: (release) => {
      if (!release.canceled && draggedId.get() === id && isSwipe(release)) {
        scheduleOnRN(onSwipe, release.translationX > 0);
      }
      offset.set(withTiming(0, RETURN, () => scheduleOnRN(setSwipe, null)));
    },
  });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <SwipeSurface>
        {swipe?.id === id && renderBeneath?.(swipe.isRight)}
        <Animated.View style={slide}>{children}</Animated.View>
      </SwipeSurface>
    </GestureDetector>
  );
}
