import type { ListPage } from '@/libs/listing';
import {
  holdersOfAll,
  likeliest,
  mayHaveWrongWord,
  omissionsOf,
  sayEnough,
  type Omission,
} from '@/libs/search/guess';
import { except, inAny, type Holders } from '@/libs/search/holders';
import { partedAtSigns, withMistakes, type Slips } from '@/libs/search/mistakes';
import { readingOf } from '@/libs/search/reading';
import type { WordList } from '@/libs/search/word-list';
import { readWords, type Word } from '@/libs/search/words';

import type { Page } from '../rows';
import { readMatches, type Query } from './matches';
import { NO_HITS, rank } from './ranking';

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

/** Prepares a round of guesses, and returns the function that reads a page of them. */
async function guessWith(slips: Slips, query: Query, list: WordList, listed: Holders) {
  const meant = await query.withFactHolders(withMistakes(list, query.words, slips));
  const mayLeaveOut = slips === 2 && listed.length === 0;
  const omissions = mayLeaveOut ? await readOmissions(query, list, meant) : [];
  const holders = inAny([holdersOfAll(meant), ...omissions.map((one) => one.holders)]);
  const candidates = except(holders, listed);
  const leftOutOrders = new Map(omissions.map(({ word }, order) => [word, order]));
  const words = meant.map((word) => ({
    ...word,
    meanings: word.isSmall ? word.meanings : likeliest(word.meanings, candidates),
    leftOutOrder: leftOutOrders.get(word),
  }));
  return (page: Page) =>
    rank(query.session, { view: query.view, words, group: 'guess' }, candidates, page);
}

/** The guesses at a phrase, apart from the close matches that are `listed` above them. */
export async function readGuesses(
  query: Query,
  list: WordList,
  page: Page,
  listed: Holders,
): Promise<ListPage> {
  if (!sayEnough(query.words, query.view.phrase)) return { ...NO_HITS, reading: null };
  let readPage = await guessWith(1, query, list, listed);
  let guesses = await readPage(page);
  // Long notes hold something a slip from most real words, which must not hide a wrong word.
  const mayBeChance = guesses.poorHits && mayHaveWrongWord(list, query.words);
  if (guesses.countInAll === 0 || mayBeChance) {
    readPage = await guessWith(2, query, list, listed);
    guesses = await readPage(page);
  }
  const parted = guesses.countInAll === 0 && partedAtSigns(query.words);
  if (parted && sayEnough(parted, query.view.phrase)) {
    readPage = await guessWith(1, { ...query, words: parted }, list, listed);
    guesses = await readPage(page);
  }

  const [first] = (page.offset === 0 && page.limit > 0 ? guesses : await readPage(FIRST_ROW)).rows;
  if (!first) return { ...guesses, reading: null };
  const reading = readingOf(first);
  for (const row of guesses.rows) if (row.leftOut === reading.leftOut) row.leftOut = undefined;
  return { ...guesses, reading };
}
