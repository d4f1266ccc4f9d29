import type { ListPage, ListView } from '@/libs/listing';
import { byFilter, type Sort } from '@/libs/project';

import type { Database } from '../connection/database';
import { readPlainList, readPosition } from '../lists';
import type { Page } from '../rows';
import { readGuesses } from './guesses';
import { readMatches } from './matches';
import { keepWordList } from './word-list-keeper';

/** The one way to list or search projects. */
export function createSearch(database: Database) {
  const wordList = keepWordList(database);

  async function search(view: ListView, page: Page): Promise<ListPage> {
    const { doubtful, ...matches } = await database.read(async (session) =>
      readMatches(session, await wordList.ifReady(session), view, page),
    );
    if (!doubtful) return { ...matches, reading: null };

    const restOfPage = {
      offset: Math.max(0, page.offset - matches.counts[view.filter]),
      limit: page.limit - matches.rows.length,
    };
    const guesses = await wordList.whenReady((session, list) =>
      readGuesses(session, list, view, restOfPage, doubtful),
    );
    return {
      rows: [...matches.rows, ...guesses.rows],
      counts: byFilter((filter) => matches.counts[filter] + guesses.counts[filter]),
      countInAll: matches.countInAll + guesses.countInAll,
      reading: guesses.reading,
    };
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
