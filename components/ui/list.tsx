import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SNACKBAR_CLEARANCE, spacing } from '@/constants/theme';

import { useHasWaited } from './use-has-waited';

// Left on, the list would follow its top row wherever a write moves it, such as to the very end.
const KEEP_SCROLL_OFFSET = { disabled: true };
// About when a finger could start to scroll.
const DRAW_AHEAD_AFTER_MS = 400;

// The end of the row above shows that the list goes on.
const JUST_BELOW_THE_TOP = { viewOffset: -40 };

type Props<Item> = FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> };

/** Draws the rows in view first. With those beyond it, they would take twice as long to appear. */
export function List<Item>({ drawDistance = 300, ref, ...props }: Props<Item>) {
  const drawsAhead = useHasWaited(DRAW_AHEAD_AFTER_MS);

  // Rows that are drawn above the first in view are rarely as tall as was guessed, and would move it.
  const holdsItsPlace = useRef(true);
  const letGo = () => void (holdsItsPlace.current = false);
  function holdPlace() {
    if (!holdsItsPlace.current || !props.initialScrollIndex) return;
    const row = ref?.current?.getLayout(props.initialScrollIndex);
    if (!row) return;
    ref?.current?.scrollToOffset({
      offset: row.y + JUST_BELOW_THE_TOP.viewOffset,
      animated: false,
    });
  }
  useEffect(() => {
    if (drawsAhead) requestAnimationFrame(letGo);
  }, [drawsAhead]);

  return (
    <FlashList
      ref={ref}
      initialScrollIndexParams={JUST_BELOW_THE_TOP}
      onCommitLayoutEffect={holdPlace}
      onTouchStart={letGo}
      drawDistance={drawsAhead ? drawDistance : 0}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      // A browser would drop focus on any scroll, the jump to the top of new results included.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: SNACKBAR_CLEARANCE },
});
