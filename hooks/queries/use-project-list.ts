import { useAtomValue } from 'jotai';

import { readProjects } from '@/db/lists';
import { readCloseMatches } from '@/db/near-misses';

import { filterAtom, orderAtom, phraseAtom } from '../state/list';
import { useServices } from '../runtime/services';
import { usePagedQuery } from './use-paged-query';

/** The Projects list. Each answer carries the view it is for, since it may trail the controls. */
export function useProjectList() {
  const { database } = useServices();
  const filter = useAtomValue(filterAtom);
  const order = useAtomValue(orderAtom);
  const phrase = useAtomValue(phraseAtom);
  const key = `projects ${filter} ${order} ${phrase}`;

  return usePagedQuery(key, async (page) => {
    const view = { key, filter, order, phrase, terms: phrase ? [phrase] : [] };
    const { rows, counts } = await readProjects(database, view, page);
    const total = counts[filter];
    const close = phrase && total === 0 ? await readCloseMatches(database, filter, phrase) : null;
    return { view, rows, counts, total, close };
  });
}

export type ProjectList = NonNullable<ReturnType<typeof useProjectList>['loaded']>;
