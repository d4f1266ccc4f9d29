import { useAtomValue } from 'jotai';

import type { ListPage, ListView } from '@/libs/listing';

import { useServices } from '../runtime/services';
import { categoryAtom, filterAtom, orderAtom, phraseAtom } from '../state/list';
import { usePagedQuery } from './use-paged-query';

/** The rows read so far. They carry the view they are for, since they may trail the controls. */
export type LoadedList = ListPage & { key: string; view: ListView; total: number };

export function useProjectList() {
  const { search } = useServices();
  const view: ListView = {
    phrase: useAtomValue(phraseAtom),
    filter: useAtomValue(filterAtom),
    category: useAtomValue(categoryAtom),
    order: useAtomValue(orderAtom),
  };
  const key = `projects ${JSON.stringify(view)}`;

  return usePagedQuery<LoadedList>(key, async (page) => {
    const listed = await search.read(view, page);
    return { ...listed, key, view, total: listed.counts[view.filter] };
  });
}
