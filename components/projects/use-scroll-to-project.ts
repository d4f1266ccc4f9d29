import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useCallback, useState, type RefObject } from 'react';

import { awaitedProjectAtom } from '@/hooks/state/list';
import type { ListItem } from '@/libs/list-sections';

// A third of the way down: among its neighbours, and above the snackbars.
const VIEW_POSITION = 0.3;

async function bringIntoView(list: FlashListRef<ListItem>, index: number) {
  await list.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: false });
  // That stops short of the list's end padding, which leaves a last row beneath "+".
  const row = list.getLayout(index);
  if (!row) return;
  const offset = row.y - (list.getWindowSize().height - row.height) * VIEW_POSITION;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: true });
}

/** Scrolls to a project once the list is on screen and laid out. Returns the list's `onLoad`. */
export function useScrollToProject(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  id: string | null,
) {
  const setAwaitedProject = useSetAtom(awaitedProjectAtom);
  const [isLaidOut, setLaidOut] = useState(false);
  const index = isLaidOut && id !== null ? items.findIndex((item) => item.id === id) : -1;

  useFocusEffect(
    useCallback(() => {
      if (index < 0 || !listRef.current) return;
      void bringIntoView(listRef.current, index);
      setAwaitedProject(null);
    }, [listRef, index, setAwaitedProject]),
  );

  return useCallback(() => setLaidOut(true), []);
}
