import { inAny, type Holders } from './holders';
import { POINT } from './spacing';
import { asWholeWord, atWordStart, type Term } from './term';
import type { WordList } from './word-list';
import { DOUBT, inflectionsOf, type Meaning } from './words';

/** A meaning that the word list has. */
export type HeldMeaning = Meaning & { holders: Holders };

/** The part of `compound` that spells `piece` of `word`: "o'bri" for "obri" of "obrien". */
function spell(compound: string, word: string, piece: string): string {
  const places: number[] = [];
  for (let at = 0; at < compound.length; at++) {
    const next = word[places.length];
    if (next === compound[at] || next === POINT) places.push(at);
  }
  const first = word.indexOf(piece);
  return compound.slice(places[first], places[first + piece.length - 1]! + 1);
}

/** `term` in each way that `words` spell it: as it is, and across signs. */
export function asPieceOf(
  list: WordList,
  words: string[],
  term: Term,
  doubt: number,
): HeldMeaning[] {
  if (words.length === 0) return [];
  const holdersByText = new Map([[term.text, words.map((word) => list.holdersOf(word))]]);
  for (const word of words) {
    for (const compound of list.compoundsOf(word)) {
      // A piece that crosses no sign of a compound is also in one of its parts, which are listed.
      if (compound.includes(term.text)) continue;
      const text = spell(compound, word, term.text);
      holdersByText.set(text, [...(holdersByText.get(text) ?? []), list.holdersOf(compound)]);
    }
  }
  return Array.from(holdersByText, ([text, lists]) => ({
    terms: [{ text, fit: term.fit }],
    doubt: text === term.text ? doubt : doubt + DOUBT.spacing,
    holders: inAny(lists),
  })).filter(({ holders }) => holders.length > 0);
}

export const asWord = (list: WordList, word: string, doubt: number) =>
  list.has(word) ? asPieceOf(list, [word], asWholeWord(word), doubt) : [];

export const asInflected = (list: WordList, word: string) =>
  inflectionsOf(word).flatMap(({ text, doubt }) => asWord(list, text, doubt));

export const asBeginning = (list: WordList, piece: string, doubt: number) =>
  asPieceOf(list, list.wordsStarting(piece), atWordStart(piece), doubt);
