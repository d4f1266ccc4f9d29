import type { Day } from 'date-fns';

import type { ListPage, ListView } from '@/libs/listing';
import { byFilter, type Sort } from '@/libs/project';
import type { WordList } from '@/libs/search/word-list';
import { readWords } from '@/libs/search/words';

import type { Database, Session } from '../connection/database';
import { readPlainList, readPosition } from '../lists';
import type { Page } from '../rows';
import { factReader } from './facts';
import { readGuesses } from './guesses';
import { readMatches } from './matches';
import { keepWordList } from './word-list-keeper';

/** The one way to list or search projects. `weekStartsOn` counts from 0 for Sunday. */
export function createSearch(database: Database, weekStartsOn: Day = 0) {
  const wordList = keepWordList(database);

  /** Null if guesses are due, and there is no word list to make them from. */
  async function answer(session: Session, list: WordList | null, view: ListView, page: Page) {
    const withFactHolders = factReader(session, weekStartsOn);
    const query = { session, view, words: readWords(view.phrase), withFactHolders };
    const { poorHits, ...matches } = await readMatches(query, list, page);
    if (!poorHits) return { ...matches, reading: null };
    if (!list) return null;

    const restOfPage = {
      offset: Math.max(0, page.offset - matches.counts[view.filter]),
      limit: page.limit - matches.rows.length,
    };
    const guesses = await readGuesses(query, list, restOfPage, poorHits);
    return {
      rows: [...matches.rows, ...guesses.rows],
      counts: byFilter((filter) => matches.counts[filter] + guesses.counts[filter]),
      countInAll: matches.countInAll + guesses.countInAll,
      reading: guesses.reading,
    };
  }

  async function search(view: ListView, page: Page): Promise<ListPage> {
    const answered =
      (await database.read(async (session) =>
        answer(session, await wordList.ifReady(session), view, page),
      )) ?? (await wordList.whenReady((session, list) => answer(session, list, view, page)));
    return answered!;
  }

  return {
    read: (view: ListView, page: Page): Promise<ListPage> =>
      view.phrase
        ? search(view, page)
        : database.read((session) => readPlainList(session, view, page)),
    /** A project's index under All, with no search or category. Null if it is not listed. */
    positionOf: (projectId: string, sort: Sort): Promise<number | null> =>
      database.read((session) => readPosition(session, projectId, sort)),
    /** Gets ready for the next guess, after launch or a large write. Never rejects. */
    prepare: wordList.catchUp,
  };
}

export type Search = ReturnType<typeof createSearch>;
