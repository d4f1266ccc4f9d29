import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SNACKBAR_CLEARANCE, spacing } from '@/constants/theme';

import { useHasWaited } from './use-has-waited';

// Left on, the list would follow its top row wherever a write moves it, such as to the very end.
const KEEP_SCROLL_OFFSET = { disabled: true };
// About when a finger could start to scroll.
const DRAW_AHEAD_AFTER_MS = 400;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Draws the rows in view first. With those beyond it, they would take twice as long to appear. */
export function List<Item>({ drawDistance = 300, ...props }: Props<Item>) {
  const drawsAhead = useHasWaited(DRAW_AHEAD_AFTER_MS);
  return (
    <FlashList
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
