import { POINT } from './spacing';
import { asWholeWord, atWordStart, type Term } from './term';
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
export type Meaning = { terms: Term[]; doubt: number; holders: Holders };

/** Words that `holders` have somewhere. Only their text can tell if they stand as in a spelling. */
export type Hunch = { spellings: string[]; doubt: number; holders: Holders };

/** Called between steps, so that a long guess need not hold the JS thread. */
export type Pause = () => Promise<void>;

/** Fewer letters than this say too little to be looked for inside a word, or to stand for a query. */
export const FEWEST_LETTERS = 3;

/** The part of `spelling` that spells `piece` of `word`: "o'bri" for "obri" of "obrien". */
function spell(spelling: string, word: string, piece: string): string {
  if (spelling.includes(piece)) return piece;
  const places: number[] = [];
  for (let at = 0; at < spelling.length; at++) {
    const next = word[places.length];
    if (next === spelling[at] || next === POINT) places.push(at);
  }
  const first = word.indexOf(piece);
  return spelling.slice(places[first], places[first + piece.length - 1]! + 1);
}

/** A term as each of `words` has it. */
export function asPieceOf(
  list: WordList,
  words: string[],
  { text: piece, fit }: Term,
  doubt: number,
): Meaning[] {
  const holdersByText = new Map<string, Holders[]>();
  for (const word of words) {
    for (const spelling of list.spellingsOf(word)) {
      const text = spell(spelling, word, piece);
      // A piece that crosses no sign of a compound is also in one of its parts, which are listed.
      if (spelling !== word && text === piece) continue;
      const lists = holdersByText.get(text);
      if (lists) lists.push(list.holdersOf(spelling));
      else holdersByText.set(text, [list.holdersOf(spelling)]);
    }
  }
  return Array.from(holdersByText, ([text, lists]) => ({
    terms: [{ text, fit }],
    doubt: text === piece ? doubt : doubt + DOUBT.spacing,
    holders: inAny(lists),
  }));
}

export const asWord = (list: WordList, word: string, doubt: number) =>
  asPieceOf(list, [word], asWholeWord(word), doubt);

export const asBeginning = (list: WordList, piece: string, doubt: number) =>
  asPieceOf(list, list.wordsStarting(piece), atWordStart(piece), doubt);
