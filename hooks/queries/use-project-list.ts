import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { reportError } from '@/libs/errors';
import type { ListPage, ListView } from '@/libs/listing';

import { useServices } from '../services';
import { awaitedProjectAtom, categoryAtom, filterAtom, phraseAtom } from '../state/list';
import { useListOrder, useSortSaving } from './use-list-order';
import { usePagedQuery } from './use-paged-query';

/** The rows read so far. They carry the view they are for, since they may trail the controls. */
export type LoadedList = ListPage & { key: string; view: ListView; total: number };

function useListView(): ListView | undefined {
  const phrase = useAtomValue(phraseAtom);
  const filter = useAtomValue(filterAtom);
  const category = useAtomValue(categoryAtom);
  const order = useListOrder();
  return order && { phrase, filter, category, order };
}

/** Loads rows down to the project that is to be revealed, and returns its id once it is there. */
function useAwaitedProject(
  list: LoadedList | undefined,
  loadThrough: (position: number) => Promise<void>,
): string | null {
  const { search } = useServices();
  const [awaited, setId] = useAtom(awaitedProjectAtom);
  const id = awaited?.id ?? null;
  const isLoaded = id !== null && list?.rows.some((row) => row.id === id);

  const load = useEffectEvent(async (projectId: string, { view, rows }: LoadedList) => {
    const { phrase, filter, category, order } = view;
    const isWholeList = phrase === '' && filter === 'all' && category === 'all' && order !== 'best';
    const position = isWholeList ? await search.positionOf(projectId, order) : null;
    if (position === null) setId(null);
    else if (position >= rows.length) await loadThrough(position);
  });

  // Tried again with each new `list`, since a refresh cancels a page that is being read.
  useEffect(() => {
    if (id !== null && list && !isLoaded) load(id, list).catch(reportError);
  }, [id, list, isLoaded]);

  return isLoaded ? id : null;
}

export function useProjectList() {
  const { search } = useServices();
  const view = useListView();
  const key = `projects ${JSON.stringify(view)}`;
  const { loaded, isCurrent, loadMore, loadThrough } = usePagedQuery<LoadedList>(
    key,
    view &&
      (async (page) => {
        const listed = await search.read(view, page);
        return { ...listed, key, view, total: listed.counts[view.filter] };
      }),
  );
  const revealedId = useAwaitedProject(isCurrent ? loaded : undefined, loadThrough);
  useSortSaving(isCurrent);

  return { list: loaded, isWaiting: !isCurrent, revealedId, loadMore };
}
