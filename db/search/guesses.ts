import type { ListPage } from '@/libs/listing';
import {
  holdersOfAll,
  likeliest,
  omissionsOf,
  sayEnough,
  type Omission,
} from '@/libs/search/guess';
import { except, inAny, type Holders } from '@/libs/search/holders';
import { withMistakes } from '@/libs/search/mistakes';
import { readingOf } from '@/libs/search/reading';
import type { WordList } from '@/libs/search/word-list';
import { readWords, type Word } from '@/libs/search/words';

import type { Page } from '../rows';
import { readMatches, type Query } from './matches';
import { NO_HITS, rank, type Sought } from './ranking';

const FIRST_ROW: Page = { offset: 0, limit: 1 };

/** The omissions that are allowed, that of the commonest word first. */
async function readOmissions(query: Query, list: WordList, words: Word[]) {
  const allowed: (Omission & { count: number })[] = [];
  for (const omission of omissionsOf(words, query.view.phrase)) {
    // The word list cannot tell how many have the word, since it also holds Trash and old text.
    const phrase = omission.word.text;
    const alone = { ...query, view: { ...query.view, phrase }, words: readWords(phrase) };
    const { countInAll: count } = await readMatches(alone, list, FIRST_ROW);
    if (count === 0 || !omission.leavesOneWord) allowed.push({ ...omission, count });
  }
  return allowed.sort((a, b) => b.count - a.count);
}

/** The guesses at a phrase, apart from the close matches that are `listed` above them. */
export async function readGuesses(
  query: Query,
  list: WordList,
  page: Page,
  listed: Holders,
): Promise<ListPage> {
  const { session, view } = query;
  for (const mistakes of sayEnough(query.words, view.phrase) ? ([1, 2] as const) : []) {
    const words = await query.withFactHolders(withMistakes(list, query.words, mistakes));
    const mayLeaveOut = mistakes === 2 && listed.length === 0;
    const omissions = mayLeaveOut ? await readOmissions(query, list, words) : [];
    const holders = inAny([holdersOfAll(words), ...omissions.map((one) => one.holders)]);
    const candidates = except(holders, listed);
    const sought: Sought = {
      view,
      group: 'guess',
      words: words.map((word) => {
        const order = omissions.findIndex((one) => one.word === word);
        if (word.isSmall) return word;
        return {
          ...word,
          meanings: likeliest(word.meanings, candidates),
          leftOutOrder: order < 0 ? undefined : order,
        };
      }),
    };
    const guesses = await rank(session, sought, candidates, page);
    if (guesses.countInAll === 0) continue;
    const opensTheGuesses = page.offset === 0 && page.limit > 0;
    const [first] = (opensTheGuesses ? guesses : await rank(session, sought, candidates, FIRST_ROW))
      .rows;
    return { ...guesses, reading: first ? readingOf(first) : null };
  }
  return { ...NO_HITS, reading: null };
}
