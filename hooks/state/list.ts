import { atom } from 'jotai';

import type { CategoryChoice } from '@/libs/listing';
import type { Filter, Order, Sort } from '@/libs/project';
import { toPhrase } from '@/libs/search/query';

const DEBOUNCE_MS = 200;

export const filterAtom = atom<Filter>('all');
export const categoryAtom = atom<CategoryChoice>('all');

/** How often the list has been asked to move, and to which project last. None is its top. */
export const revealsAtom = atom<{ count: number; lastId?: string }>({ count: 0 });

/** A sort that was picked and is not in the database yet. */
export const unsavedSortAtom = atom<Sort | null>(null);

const typedTextAtom = atom('');
const appliedPhraseAtom = atom('');
const debounceTimerAtom = atom<ReturnType<typeof setTimeout> | undefined>(undefined);
const searchOrderAtom = atom<Order>('best');

/** The folded phrase being searched for, which trails the field by the debounce. */
export const phraseAtom = atom((get) => get(appliedPhraseAtom));

/** Searches at once for the given text, or for what is in the field. */
export const searchNowAtom = atom(null, (get, set, text: string = get(typedTextAtom)) => {
  clearTimeout(get(debounceTimerAtom));
  const phrase = toPhrase(text);
  set(typedTextAtom, text);
  set(appliedPhraseAtom, phrase);
  if (phrase === '') set(searchOrderAtom, 'best');
});

/** The text in the search field. Writing it searches after a pause in typing. */
export const searchTextAtom = atom(
  (get) => get(typedTextAtom),
  (get, set, text: string) => {
    if (toPhrase(text) === '') return set(searchNowAtom, text);
    clearTimeout(get(debounceTimerAtom));
    set(typedTextAtom, text);
    set(
      debounceTimerAtom,
      setTimeout(() => set(searchNowAtom), DEBOUNCE_MS),
    );
  },
);

/** A sort picked during a search lasts for that search; the list keeps its own. */
export const pickedOrderAtom = atom(
  (get) => (get(phraseAtom) ? get(searchOrderAtom) : get(unsavedSortAtom)),
  (get, set, order: Order) => {
    if (get(phraseAtom)) set(searchOrderAtom, order);
    else if (order !== 'best') set(unsavedSortAtom, order);
  },
);

/** Shows everything under one filter, with no search and no category. */
export const showFilterAtom = atom(null, (_, set, filter: Filter) => {
  set(searchNowAtom, '');
  set(filterAtom, filter);
  set(categoryAtom, 'all');
});

/** As `showFilterAtom`, from the top even if that list is open already. */
export const openFilterAtom = atom(null, (_, set, filter: Filter) => {
  set(showFilterAtom, filter);
  set(revealsAtom, ({ count }) => ({ count: count + 1 }));
});

/** Shows every project, with this one in view. With no `sort`, the list keeps its own. */
export const revealProjectAtom = atom(null, (_, set, id: string, sort?: Sort) => {
  set(showFilterAtom, 'all');
  if (sort) set(pickedOrderAtom, sort);
  set(revealsAtom, ({ count }) => ({ count: count + 1, lastId: id }));
});
