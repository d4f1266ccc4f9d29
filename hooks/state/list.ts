import { atom } from 'jotai';

import type { CategoryChoice } from '@/libs/listing';
import type { Filter, Order, Sort } from '@/libs/project';
import { toPhrase } from '@/libs/search/query';

const DEBOUNCE_MS = 200;

export const filterAtom = atom<Filter>('all');
export const categoryAtom = atom<CategoryChoice>('all');

/** `viewPosition` is how far down the list's view its row is to stand, from 0 to 1. */
export type AwaitedProject = { id: string; viewPosition: number };

/** A project that the list has yet to bring into view. */
export const awaitedProjectAtom = atom<AwaitedProject | null>(null);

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

/** Shows every project, with this one among its neighbours and above the snackbars. */
export const revealProjectAtom = atom(null, (_, set, id: string) => {
  set(showFilterAtom, 'all');
  set(awaitedProjectAtom, { id, viewPosition: 0.3 });
});

/** Shows every project by deadline, with this one at the top of the view. */
export const showFromDeadlineAtom = atom(null, (_, set, id: string) => {
  set(showFilterAtom, 'all');
  set(pickedOrderAtom, 'deadline');
  set(awaitedProjectAtom, { id, viewPosition: 0 });
});
