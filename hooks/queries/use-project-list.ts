import { useAtomValue } from 'jotai';

import type { ListPage, ListView } from '@/libs/listing';

import { useServices } from '../services';
import { categoryAtom, filterAtom, phraseAtom, revealsAtom } from '../state/list';
import { useListOrder, useSortSaving } from './use-list-order';
import { usePagedQuery, type Paged } from './use-paged-query';

/** The rows around the view. They carry the view they are for, since they may trail the controls. */
export type LoadedList = Paged<ListPage & { view: ListView; total: number }>;

function useListView(): ListView | undefined {
  const phrase = useAtomValue(phraseAtom);
  const filter = useAtomValue(filterAtom);
  const category = useAtomValue(categoryAtom);
  const order = useListOrder();
  return order && { phrase, filter, category, order };
}

export function useProjectList() {
  const { search } = useServices();
  const view = useListView();
  const { count, lastId } = useAtomValue(revealsAtom);

  async function findPosition() {
    if (!lastId || !view || view.order === 'best') return 0;
    return (await search.positionOf(lastId, view.order)) ?? 0;
  }

  const { loaded, isCurrent, onScrolledTo } = usePagedQuery(
    `projects ${JSON.stringify(view)}`,
    view &&
      (async (page) => {
        const listed = await search.read(view, page);
        return { ...listed, view, total: listed.counts[view.filter] };
      }),
    { count, findPosition },
  );
  useSortSaving(isCurrent);

  return { list: loaded, isWaiting: !isCurrent, onScrolledTo };
}
