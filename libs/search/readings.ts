import {
  DOUBT,
  FEWEST_LETTERS,
  interpret,
  withoutPossessives,
  type Hunch,
  type Meaning,
} from './meanings';
import { wordsOf } from './spacing';
import type { Holders, WordList } from './word-list';

/** One way to read a whole phrase: a term for each of its words. */
export type Reading = { terms: string[]; doubt: number; holders: number[] };

/** The likeliest reading under which each revision holds the phrase. */
type Readings = Map<number, Reading>;

export type Guesser = {
  list: WordList;
  /** Looks for a hunch in its holders' text, and returns what is there. */
  confirm: (hunch: Hunch) => Promise<Meaning[]>;
  /** Called between words, so that a long phrase need not hold the JS thread. */
  pause: () => Promise<void>;
  isFarFetched: boolean;
};

/** Adds a word to each reading, and drops the revisions that hold none of its meanings. */
function extend(readingOf: (revision: number) => Reading | undefined, meanings: Meaning[]) {
  const extended: Readings = new Map();
  for (const { term, doubt, holders } of meanings.sort((a, b) => a.doubt - b.doubt)) {
    const successors = new Map<Reading, Reading>();
    holders.forEach((revision) => {
      const before = readingOf(revision);
      if (!before || extended.has(revision)) return;
      let after = successors.get(before);
      if (!after) {
        after = { terms: [...before.terms, term], doubt: before.doubt + doubt, holders: [] };
        successors.set(before, after);
      }
      extended.set(revision, after);
    });
  }
  return extended;
}

async function readWords(guesser: Guesser, words: string[], doubt: number) {
  const { list, confirm, pause, isFarFetched } = guesser;
  // A long word has few holders, which leaves the others less to do.
  const longestFirst = [...new Set(words)].sort((a, b) => b.length - a.length);
  const start: Reading = { terms: [], doubt, holders: [] };
  let readings: Readings = new Map();
  for (const [index, text] of longestFirst.entries()) {
    const isLast = text === words[words.length - 1];
    const { meanings, hunches } = interpret(list, { text, isLast, isFarFetched });
    const before = readings;
    const readingOf = index === 0 ? () => start : (revision: number) => before.get(revision);
    for (const hunch of hunches) {
      const holders = hunch.holders.filter(readingOf);
      if (holders.length > 0) meanings.push(...(await confirm({ ...hunch, holders })));
    }
    readings = extend(readingOf, meanings);
    if (readings.size === 0) break;
    await pause();
  }
  const places = words.map((word) => longestFirst.indexOf(word));
  for (const reading of new Set(readings.values())) {
    reading.terms = places.map((place) => reading.terms[place]!);
  }
  return readings;
}

async function readPhrase(guesser: Guesser, phrase: string): Promise<Readings> {
  const pieces = wordsOf(withoutPossessives(phrase));
  if (pieces.join('').length < FEWEST_LETTERS) return new Map();
  const words = phrase.split(' ').filter((word) => wordsOf(withoutPossessives(word)).length > 0);
  const readings = await readWords(guesser, words, DOUBT.asTyped);
  if (pieces.length === words.length) return readings;

  // A sign inside a word may also part two words that lie far apart: "acme/logo".
  const apart = await readWords(guesser, pieces, DOUBT.wordsApart);
  apart.forEach((reading, revision) => {
    if (reading.doubt < (readings.get(revision)?.doubt ?? Infinity))
      readings.set(revision, reading);
  });
  return readings;
}

/**
 * What `phrase` may have been meant as, with the least doubt first and then the most holders.
 * Each revision is under its likeliest reading alone, and those `leftOut` are under none.
 */
export async function guessReadings(guesser: Guesser, phrase: string, leftOut: Holders) {
  const readings = await readPhrase(guesser, phrase);
  leftOut.forEach((revision) => readings.delete(revision));
  readings.forEach(({ holders }, revision) => holders.push(revision));
  return [...new Set(readings.values())].sort(
    (a, b) => a.doubt - b.doubt || b.holders.length - a.holders.length,
  );
}
