import { createSearch } from '@/db/search';

import { openWith } from './data';
import { readFirstPage } from './sample/first-page';

/** Stores `projects`, and returns a function that gives a query's first page and each group's names. */
export async function searcher(projects, weekStartsOn = undefined) {
  const { database, ids } = await openWith(projects);
  const engine = createSearch(database, weekStartsOn);
  const search = async (typed, changes) => {
    const page = await readFirstPage(engine, typed, changes);
    const namesIn = (wanted) =>
      page.rows.filter(({ group }) => group === wanted).map(({ name }) => name);
    return {
      ...page,
      reading: page.reading?.text ?? null,
      leftOut: page.reading?.leftOut,
      matches: namesIn('match'),
      close: namesIn('close'),
      guesses: namesIn('guess'),
    };
  };
  /** Checks one part of the answer to each query that is a key of `expected`. */
  async function expectEach(part, expected) {
    const found = {};
    for (const query of Object.keys(expected)) found[query] = (await search(query))[part];
    expect(found).toEqual(expected);
  }
  return Object.assign(search, { database, ids, engine, expectEach });
}

export const named = (...names) => names.map((name) => ({ name }));
