import { inAny, type Holders, type WordList } from './word-list';

/** How unlikely each way of reading a typed word is. A reading's doubt is the sum over its words. */
export const DOUBT = {
  asTyped: 0,
  singular: 1,
  halfTyped: 1,
  strayLetter: 1,
  /** For each word that the row holds only in its notes, or inside another word. */
  weakHit: 2,
  spacing: 2,
  insideWord: 4,
  slip: 5,
  wordsApart: 5,
} as const;

/** One thing that a typed word may stand for. */
export type Meaning = { terms: string[]; doubt: number; holders: Holders };

/** Words that `holders` have somewhere. Only their text can tell if they stand as in a spelling. */
export type Hunch = { spellings: string[]; doubt: number; holders: Holders };

/** Fewer letters than this say too little to be looked for inside a word, or to stand for a query. */
export const FEWEST_LETTERS = 3;

/** The part of `spelling` that spells `piece` of `word`: "o'bri" for "obri" of "obrien". */
function spell(spelling: string, word: string, piece: string): string {
  if (spelling === word) return piece;
  const places: number[] = [];
  for (let at = 0; at < spelling.length; at++) {
    if (spelling[at] === word[places.length]) places.push(at);
  }
  const first = word.indexOf(piece);
  return spelling.slice(places[first], places[first + piece.length - 1]! + 1);
}

/** `piece` as each of `words` has it. */
export function asPieceOf(
  list: WordList,
  words: string[],
  piece: string,
  doubt: number,
): Meaning[] {
  const holdersByTerm = new Map<string, Holders[]>();
  for (const word of words) {
    for (const spelling of list.spellingsOf(word)) {
      const term = spell(spelling, word, piece);
      // A piece that crosses no sign of a compound is also in one of its parts, which are listed.
      if (spelling !== word && term === piece) continue;
      const lists = holdersByTerm.get(term);
      if (lists) lists.push(list.holdersOf(spelling));
      else holdersByTerm.set(term, [list.holdersOf(spelling)]);
    }
  }
  return Array.from(holdersByTerm, ([term, lists]) => ({
    terms: [term],
    doubt: term === piece ? doubt : doubt + DOUBT.spacing,
    holders: inAny(lists),
  }));
}

export const asWord = (list: WordList, word: string, doubt: number) =>
  asPieceOf(list, [word], word, doubt);

export const asBeginning = (list: WordList, piece: string, doubt: number) =>
  asPieceOf(list, list.wordsStarting(piece), piece, doubt);
