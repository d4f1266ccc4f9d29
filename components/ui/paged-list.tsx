import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Paged } from '@/hooks/queries/use-paged-query';

import { cardStyles } from './card';
import { List } from './list';

const AT_ONCE = { minimumViewTime: 0 };
// The end of the row above shows that the list goes on.
const JUST_BELOW_THE_TOP = { viewOffset: -40 };

/** A row that is not held is its position. */
type PagedItem<Row> = Row | number;

type Props<Row> = {
  testID: string;
  list: Paged<{ rows: Row[]; total: number }>;
  renderRow: (row: Row) => ReactElement;
  onScrolledTo: (position: number) => void;
  ifEmpty: ReactElement;
};

export function PagedList<Row extends { id: string }>(props: Props<Row>) {
  const { list, renderRow, onScrolledTo, ifEmpty, testID } = props;
  const { key, rows, offset, total, jumpCount, jumpedTo } = list;

  const listRef = useRef<FlashListRef<PagedItem<Row>>>(null);
  // Not animated, which would read and draw every row on the way.
  const toTop = useRef({ scrollToTop: () => listRef.current?.scrollToTop({ animated: false }) });
  useLayoutEffect(() => toTop.current.scrollToTop(), [key]);
  useScrollToTop(toTop);

  // As long as it has been scrolled, and no longer: FlashList lays out every item it is given.
  const end = offset + rows.length;
  const [furthest, setFurthest] = useState({ key, end });
  if (furthest.key !== key || furthest.end < end) setFurthest({ key, end });
  const length = Math.min(furthest.end, total);

  const items = useMemo(
    () => Array.from({ length }, (_, position) => rows[position - offset] ?? position),
    [length, rows, offset],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<PagedItem<Row>>) =>
      typeof item === 'number' ? UNREAD_ROW : renderRow(item),
    [renderRow],
  );

  return (
    <List
      ref={listRef}
      testID={testID}
      // Starting afresh draws one screen of rows, where `scrollToIndex` would draw four.
      key={jumpCount}
      initialScrollIndex={jumpedTo || undefined}
      initialScrollIndexParams={JUST_BELOW_THE_TOP}
      // The rows that a jump passed are rarely as tall as was guessed. So the view is held as they are
      // drawn, by position, which no write can move.
      maintainVisibleContentPosition={{ disabled: jumpedTo === 0 }}
      keyExtractor={jumpedTo === 0 ? keyOf : positionKey}
      data={items}
      renderItem={renderItem}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        if (typeof first?.index === 'number') onScrolledTo(first.index);
      }}
      ListHeaderComponent={total === 0 ? ifEmpty : null}
    />
  );
}

const keyOf = (item: PagedItem<{ id: string }>) => (typeof item === 'number' ? `${item}` : item.id);

const positionKey = (_: unknown, position: number) => `${position}`;

const styles = StyleSheet.create({
  unread: { height: 88, marginBottom: spacing.sm + 2 },
});

const UNREAD_ROW = <View style={[cardStyles.surface, styles.unread]} />;
