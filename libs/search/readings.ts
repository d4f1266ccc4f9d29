import { interpret, withoutPossessives } from './interpret';
import { DOUBT, FEWEST_LETTERS, type Hunch, type Meaning, type Pause } from './meanings';
import { piecesOf, wordsOf } from './spacing';
import { textsOf } from './term';
import type { Holders, WordList } from './word-list';

/** One way to read a whole phrase. */
export type Reading = Meaning;

/** A reading of the words so far. */
type Draft = { meanings: Meaning[]; doubt: number };

/** One way to part a phrase into words. */
type Wording = { words: string[]; doubt: number };

const MOST_REJOINED = 4;

type Guesser = {
  list: WordList;
  /** Looks for a hunch in its holders' text, and returns what is there. */
  confirm: (hunch: Hunch) => Promise<Meaning[]>;
  pause: Pause;
  isFarFetched: boolean;
};

/** Adds a word to each draft, and drops the revisions that hold none of its meanings. */
function extend(draftOf: (revision: number) => Draft | undefined, meanings: Meaning[]) {
  const extended = new Map<number, Draft>();
  for (const meaning of meanings.sort((a, b) => a.doubt - b.doubt)) {
    const successors = new Map<Draft, Draft>();
    for (const revision of meaning.holders) {
      const before = draftOf(revision);
      if (!before || extended.has(revision)) continue;
      let after = successors.get(before);
      if (!after) {
        after = { meanings: [...before.meanings, meaning], doubt: before.doubt + meaning.doubt };
        successors.set(before, after);
      }
      extended.set(revision, after);
    }
  }
  return extended;
}

async function readWords(guesser: Guesser, { words, doubt }: Wording): Promise<Reading[]> {
  const { list, confirm, pause } = guesser;
  // A long word has few holders, which leaves the others less to do.
  const longestFirst = [...new Set(words)].sort((a, b) => b.length - a.length);
  const start: Draft = { meanings: [], doubt };
  let drafts = new Map<number, Draft>();
  for (const [index, text] of longestFirst.entries()) {
    const isLast = text === words[words.length - 1];
    // An added space is already one of a word's two mistakes.
    const isFarFetched = guesser.isFarFetched && !text.includes(' ');
    const { meanings, hunches } = await interpret(list, { text, isLast, isFarFetched }, pause);
    await pause();
    const before = drafts;
    const draftOf = index === 0 ? () => start : (revision: number) => before.get(revision);
    for (const hunch of hunches) {
      const holders = hunch.holders.filter(draftOf);
      if (holders.length > 0) meanings.push(...(await confirm({ ...hunch, holders })));
    }
    drafts = extend(draftOf, meanings);
    await pause();
    if (drafts.size === 0) break;
  }

  const holdersOf = new Map<Draft, number[]>();
  drafts.forEach((draft, revision) => {
    const holders = holdersOf.get(draft);
    if (holders) holders.push(revision);
    else holdersOf.set(draft, [revision]);
  });
  const places = words.map((word) => longestFirst.indexOf(word));
  return Array.from(holdersOf, ([draft, holders]) => ({
    terms: places.flatMap((place) => draft.meanings[place]!.terms),
    doubt: draft.doubt,
    holders,
  }));
}

function wordingsOf(phrase: string, isFarFetched: boolean): Wording[] {
  const piecesIn = (word: string) => piecesOf(withoutPossessives(word));
  const words = phrase.split(' ').filter((word) => piecesIn(word).length > 0);
  const wordings: Wording[] = [{ words, doubt: DOUBT.asTyped }];
  // A sign inside a word may part two words that lie far apart: "acme/logo".
  const pieces = words.flatMap(piecesIn);
  if (pieces.length > words.length) wordings.push({ words: pieces, doubt: DOUBT.wordsApart });
  if (!isFarFetched || pieces.join(' ') !== phrase) return wordings;
  // A space added to a word still leaves a close match, unless there is a slip as well.
  for (let at = 1; at < Math.min(words.length, MOST_REJOINED); at++) {
    const joined = words.slice(at - 1, at + 1).join(' ');
    wordings.push({
      words: [...words.slice(0, at - 1), joined, ...words.slice(at + 1)],
      doubt: DOUBT.asTyped,
    });
  }
  return wordings;
}

/**
 * What `phrase` may have been meant as, with the least doubt first and then the most holders.
 * Each revision is under its likeliest reading alone, and those `leftOut` are under none.
 */
export async function guessReadings(
  guesser: Guesser,
  phrase: string,
  leftOut: Holders,
): Promise<Reading[]> {
  const readings: Reading[] = [];
  for (const wording of wordingsOf(phrase, guesser.isFarFetched)) {
    readings.push(...(await readWords(guesser, wording)));
    await guesser.pause();
  }
  const fewestLetters = Math.min(phrase.length, FEWEST_LETTERS);
  const taken = new Set(leftOut);
  const take = (revision: number) => !taken.has(revision) && taken.add(revision);
  return readings
    .filter(({ terms }) => wordsOf(textsOf(terms).join('')).join('').length >= fewestLetters)
    .sort((a, b) => a.doubt - b.doubt || b.holders.length - a.holders.length)
    .map((reading) => ({ ...reading, holders: reading.holders.filter(take) }))
    .filter(({ holders }) => holders.length > 0);
}
