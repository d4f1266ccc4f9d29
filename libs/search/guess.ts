import { except, inEvery, type Holders } from './holders';
import { FEWEST_LETTERS } from './slips';
import { wordsOf } from './spacing';
import type { WordList } from './word-list';
import { DOUBT, holdersOf, withoutSmall, type Meaning, type Word } from './words';

/** Whether `words` still say as much as a guess needs: "c++" is not "c". */
export function sayEnough(words: Word[], phrase: string): boolean {
  const letters = withoutSmall(words).flatMap(({ text }) => wordsOf(text));
  return letters.join('').length >= Math.min(phrase.length, FEWEST_LETTERS);
}

/** The revisions that hold some meaning of every word. */
export function holdersOfAll(words: Word[]): Holders {
  return inEvery(withoutSmall(words).map(({ meanings }) => holdersOf(meanings)));
}

/** Whether there are words enough to leave a real one out, and none of them looks mistyped. */
export function mayHaveWrongWord(list: WordList, words: Word[]): boolean {
  const needed = withoutSmall(words);
  return needed.length > 2 && needed.every(({ text }) => list.has(text));
}

/** A word that may be left out, and the revisions that hold all the others. */
export type Omission = { word: Word; holders: Holders; leavesOneWord: boolean };

const isFactOrNumber = ({ text, meanings }: Word) =>
  /\d/.test(text) || meanings.some(({ fact }) => fact);

export function omissionsOf(words: Word[], phrase: string): Omission[] {
  const needed = withoutSmall(words);
  const leavesOneWord = needed.length === 2;
  const held = needed.map(({ meanings }) =>
    holdersOf(leavesOneWord ? meanings.filter(({ doubt }) => doubt < DOUBT.slip) : meanings),
  );
  return needed.flatMap((word, index) => {
    const isKept = (_: unknown, other: number) => other !== index;
    if (isFactOrNumber(word) || !sayEnough(needed.filter(isKept), phrase)) return [];
    const holders = inEvery(held.filter(isKept));
    return holders.length > 0 ? { word, holders, leavesOneWord } : [];
  });
}

/**
 * The meanings that are some candidate's likeliest, which spares SQL the rest. The least doubt comes
 * first, then text before facts, then the most holders.
 */
export function likeliest(meanings: Meaning[], candidates: Holders): Meaning[] {
  const count = ({ fact, holders = [] }: Meaning) => (fact ? 0 : holders.length);
  const sorted = [...meanings].sort((a, b) => a.doubt - b.doubt || count(b) - count(a));
  let unexplained = candidates;
  return sorted.filter(({ needsText, holders = [] }) => {
    if (unexplained.length === 0) return false;
    const rest = except(unexplained, holders);
    const explainsSome = rest.length < unexplained.length;
    if (!needsText) unexplained = rest;
    return explainsSome;
  });
}
