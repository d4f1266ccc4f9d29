import Fuse from 'fuse.js';

import type { WordList } from './word-list';

// A slip is a letter dropped, added, changed or swapped with the next.

/** Fewer letters than this say too little to be mended, sought inside a word or left on their own. */
export const FEWEST_LETTERS = 3;
export const SHORTEST_BEGINNING = 4;
const SHORTEST_WITH_TWO_SLIPS = 6;
// With a space at each end, this is the longest pattern that Fuse matches in one piece.
const LONGEST_TYPED = 30;

/** One bit per letter of the word; letters 32 code units apart share a bit. */
function letterBits(word: string): number {
  let bits = 0;
  for (let index = 0; index < word.length; index++) bits |= 1 << word.charCodeAt(index);
  return bits;
}

function hasAtMostBits(bits: number, most: number): boolean {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** A digit among letters may be a missed key ("l0go"). At either end it is a number ("phase2"). */
const STRAY_DIGIT = /^\D+\d\D+$/;

const numberIn = (word: string) => word.replace(/[^\d.]/g, '');
const isNumber = (word: string) => numberIn(word) === word;

const swappedAt = (word: string, at: number) =>
  word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1);

const adjacentSwaps = (word: string) =>
  Array.from({ length: word.length - 1 }, (_, index) => swappedAt(word, index + 1));

const mayBeMended = (typed: string) => typed.length <= LONGEST_TYPED && !isNumber(typed);

/** One slip leaves a half of `typed` untouched, unless it swaps the letters where the halves meet. */
function wordsSharingHalf(list: WordList, typed: string, isWhole: boolean): string[] {
  if (!mayBeMended(typed)) return [];
  const cut = Math.ceil(typed.length / 2);
  return list
    .wordsStarting(typed.slice(0, cut))
    .concat(
      list.wordsStarting(swappedAt(typed, cut)),
      list.wordsWithAt(typed.slice(cut), cut - 1, cut + 1, isWhole),
    );
}

/** With a letter left out between the thirds of `typed`, two slips leave one of them untouched. */
function wordsSharingThird(list: WordList, typed: string): string[] {
  if (!mayBeMended(typed)) return [];
  const second = Math.floor((typed.length + 1) / 3);
  const third = Math.floor((2 * (typed.length + 1)) / 3);
  // Each slip before a piece may shift it by a letter.
  return list
    .wordsStarting(typed.slice(0, second - 1))
    .concat(
      list.wordsWithAt(typed.slice(second, third - 1), second - 1, second + 1, false),
      list.wordsWithAt(typed.slice(third), third - 2, third + 2, true),
    );
}

/** One digit off is another number, not a misspelling. */
function withSameNumber(words: string[], typed: string): string[] {
  const numbers = STRAY_DIGIT.test(typed) ? [numberIn(typed), ''] : [numberIn(typed)];
  return [...new Set(words)].filter((word) => numbers.includes(numberIn(word)));
}

/** The `candidates` that one slip can turn into `typed`: after the first difference, the rest agrees. */
export function oneSlipFrom(typed: string, candidates: string[]): string[] {
  const shortest = Math.max(typed.length - 1, FEWEST_LETTERS);
  const near = candidates.filter((word) => {
    if (word.length < shortest || word.length > typed.length + 1 || word === typed) return false;
    let at = 0;
    while (word[at] === typed[at]) at++;
    const rest = typed.slice(word.length > typed.length ? at : at + 1);
    return word.endsWith(rest) || (word[at] === typed[at + 1] && word === swappedAt(typed, at + 1));
  });
  return withSameNumber(near, typed);
}

/** Fuse is slow per word, so it sees only those whose length and letters could be in reach. */
function mayBeTwoSlipsFrom(typed: string, candidates: string[]): string[] {
  const letters = letterBits(typed);
  const near = candidates.filter((word) => {
    const growth = typed.length - word.length;
    if (Math.abs(growth) > 2 || word === typed) return false;
    // A slip that shortens a word brings in no letter, and one that lengthens it takes none out.
    const bits = letterBits(word);
    return (
      hasAtMostBits(letters & ~bits, 2 + Math.min(growth, 0)) &&
      hasAtMostBits(bits & ~letters, 2 - Math.max(growth, 0))
    );
  });
  return withSameNumber(near, typed);
}

/** The `candidates` that two slips can turn into `typed`. */
export function twoSlipsFrom(typed: string, candidates: string[]): string[] {
  const nearby = mayBeTwoSlipsFrom(typed, candidates);
  if (nearby.length === 0) return [];
  // The spaces anchor both ends, which makes Fuse compare whole words.
  const pattern = ` ${typed} `;
  const fuse = new Fuse(
    nearby.map((word) => ` ${word} `),
    {
      threshold: 2.5 / pattern.length,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      isCaseSensitive: true,
      shouldSort: false,
    },
  );
  const matched = new Set(fuse.search(pattern).map(({ refIndex }) => refIndex));
  // Fuse counts two swapped letters as two edits; to a typist they are one slip.
  const swapped = adjacentSwaps(typed).flatMap((one) => oneSlipFrom(one, nearby));
  return nearby.filter((word, index) => matched.has(index) || swapped.includes(word));
}

/** Whether `typed` has a letter that `word` lacks, which is rarer than one dropped or swapped. */
export function hasStrayLetter(typed: string, word: string): boolean {
  return (letterBits(typed) & ~letterBits(word)) !== 0;
}

export function wordsOneSlipAway(list: WordList, typed: string): string[] {
  // Any two letters are one change away from some word, so they may only be swapped.
  if (typed.length < FEWEST_LETTERS) return isNumber(typed) ? [] : adjacentSwaps(typed);
  return oneSlipFrom(typed, wordsSharingHalf(list, typed, true));
}

export function wordsTwoSlipsAway(list: WordList, typed: string): string[] {
  if (typed.length < SHORTEST_WITH_TWO_SLIPS) return [];
  // Two more letters at one end are a word of their own: "itpolicy" is not "policy".
  const nearby = wordsSharingThird(list, typed).filter(
    (word) => word !== typed.slice(2) && word !== typed.slice(0, -2),
  );
  return twoSlipsFrom(typed, nearby);
}

/** As `wordsOneSlipAway`, and also the beginnings of words: "northw" for "norhtw". */
export function beginningsOneSlipAway(list: WordList, typed: string): string[] {
  if (typed.length < SHORTEST_BEGINNING) return wordsOneSlipAway(list, typed);
  const words = wordsSharingHalf(list, typed, false);
  const cutTo = (length: number) => words.map((word) => word.slice(0, length));
  const shorter = typed.length > SHORTEST_BEGINNING ? cutTo(typed.length - 1) : [];
  return oneSlipFrom(typed, [
    ...new Set(cutTo(typed.length).concat(cutTo(typed.length + 1), shorter)),
  ]);
}
