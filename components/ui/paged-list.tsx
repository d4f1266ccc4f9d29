import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SNACKBAR_CLEARANCE, spacing } from '@/constants/theme';

// Left on, the list would follow its top row wherever a write moves it, such as to the very end.
const KEEP_SCROLL_OFFSET = { disabled: true };

type Props<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

export function PagedList<Row extends { id: string }>(props: Props<Row>) {
  return (
    <FlashList
      keyExtractor={keyOf}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReachedThreshold={2}
      // A browser would drop focus on any scroll, the jump to the top of new results included.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const keyOf = (row: { id: string }) => row.id;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: SNACKBAR_CLEARANCE },
});
