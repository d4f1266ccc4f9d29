import { singularsOf } from './singular';
import {
  beginningsOneSlipAway,
  hasStrayLetter,
  SHORTEST_BEGINNING,
  wordsOneSlipAway,
  wordsTwoSlipsAway,
} from './slips';
import { wordsOf } from './spacing';
import { inAny, inEvery, LONGEST_WORD, type Holders, type WordList } from './word-list';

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
export type Meaning = { term: string; doubt: number; holders: Holders };

/** Words that `holders` have somewhere. Only their text can tell if they stand as in a spelling. */
export type Hunch = { spellings: string[]; doubt: number; holders: Holders };

export type TypedWord = {
  text: string;
  /** The last word may be only half typed. */
  isLast: boolean;
  /** Whether to try what takes two mistakes in this one word. */
  isFarFetched: boolean;
};

const POSSESSIVE = /'s(?![\p{L}\p{N}])/gu;
/** What may stand between words that were typed as one. The word list knows "a-b" and "a.b". */
export const GAPS = [' ', '. ', ', ', ': ', ' - ', ' & '];
/** Fewer letters than this say too little to be looked for inside a word, or to stand for a query. */
export const FEWEST_LETTERS = 3;
const MOST_RUN_TOGETHER = 4;
const MOST_SPLITS = 6;

export const withoutPossessives = (text: string) => text.replace(POSSESSIVE, '');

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
function asPieceOf(list: WordList, words: string[], piece: string, doubt: number): Meaning[] {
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
    term,
    doubt: term === piece ? doubt : doubt + DOUBT.spacing,
    holders: inAny(lists),
  }));
}

const asWord = (list: WordList, word: string, doubt: number) =>
  asPieceOf(list, [word], word, doubt);

const asBeginning = (list: WordList, piece: string, doubt: number) =>
  asPieceOf(list, list.wordsStarting(piece), piece, doubt);

function withoutSlips(
  list: WordList,
  letters: string,
  doubt: number,
  { isLast }: TypedWord,
): Meaning[] {
  if (letters.length < FEWEST_LETTERS) {
    const mayBeBegun = doubt === DOUBT.asTyped && (isLast || letters.length > 1);
    return (mayBeBegun ? asBeginning : asWord)(list, letters, doubt);
  }
  const words = list.wordsWith(letters);
  const begun = words.filter((word) => word.startsWith(letters));
  const others = words.filter((word) => !word.startsWith(letters));
  return [
    ...asPieceOf(list, begun, letters, doubt),
    ...singularsOf(letters).flatMap((word) => asWord(list, word, doubt + DOUBT.singular)),
    ...asPieceOf(list, others, letters, doubt + DOUBT.insideWord),
  ];
}

function withSlips(list: WordList, letters: string, doubt: number, word: TypedWord): Meaning[] {
  const { slip, singular, halfTyped, strayLetter } = DOUBT;
  const asWords = (words: string[], more: number) =>
    words.flatMap((one) => asWord(list, one, doubt + more));
  const near = (word.isLast ? beginningsOneSlipAway : wordsOneSlipAway)(list, letters);
  const meanings = near.flatMap((mended) => {
    const mistake = slip + (hasStrayLetter(letters, mended) ? strayLetter : 0);
    return [
      ...asWord(list, mended, doubt + mistake),
      ...asWords(singularsOf(mended), mistake + singular),
      ...(word.isLast && mended.length >= SHORTEST_BEGINNING
        ? asBeginning(list, mended, doubt + mistake + halfTyped)
        : []),
    ];
  });
  if (!word.isFarFetched) return meanings;
  const nearSingular = singularsOf(letters).flatMap((one) => wordsOneSlipAway(list, one));
  return [
    ...meanings,
    ...asWords(nearSingular, slip + singular),
    ...asWords(wordsTwoSlipsAway(list, letters), slip + slip),
  ];
}

type Split = { parts: string[]; doubt: number; holders: Holders };

function join(head: Meaning, { parts, doubt, holders }: Split): Split {
  return {
    parts: [head.term, ...parts],
    doubt: head.doubt + doubt,
    holders: inEvery([head.holders, holders]),
  };
}

const alone = ({ term, ...rest }: Meaning): Split => ({ parts: [term], ...rest });

/** The ways to cut `letters` into words that one project has. The last may be only begun. */
function splits(list: WordList, letters: string, mostParts: number): Split[] {
  const found: Split[] = [];
  for (let cut = Math.min(letters.length - 1, LONGEST_WORD); cut > 0; cut--) {
    const [first, rest] = [letters.slice(0, cut), letters.slice(cut)];
    if (list.spellingsOf(first).length === 0) continue;
    const endings = [
      ...(rest.length > 1 ? asBeginning : asWord)(list, rest, DOUBT.asTyped),
      ...singularsOf(rest).flatMap((word) => asWord(list, word, DOUBT.singular)),
    ].map(alone);
    if (mostParts > 2) endings.push(...splits(list, rest, mostParts - 1));
    for (const head of asWord(list, first, DOUBT.spacing)) {
      found.push(...endings.map((ending) => join(head, ending)).filter(isHeld));
    }
    if (found.length >= MOST_SPLITS) break;
  }
  return found;
}

/** The ways to cut `letters` into two words, one of which has a slip. */
function splitsWithSlip(list: WordList, letters: string): Split[] {
  const found: Split[] = [];
  if (letters.length > LONGEST_WORD) return found;
  const mended = (part: string) =>
    wordsOneSlipAway(list, part).flatMap((word) => asWord(list, word, DOUBT.slip));
  const pair = (heads: Meaning[], tails: Meaning[]) =>
    found.push(...heads.flatMap((head) => tails.map((tail) => join(head, alone(tail)))));
  for (let cut = FEWEST_LETTERS; cut <= letters.length - FEWEST_LETTERS; cut++) {
    const [first, rest] = [letters.slice(0, cut), letters.slice(cut)];
    const [heads, tails] = [asWord(list, first, DOUBT.spacing), asWord(list, rest, DOUBT.spacing)];
    if (heads.length > 0) pair(heads, mended(rest));
    if (tails.length > 0) pair(mended(first), tails);
  }
  return found.filter(isHeld);
}

function isHeld({ holders }: { holders: Holders }): boolean {
  return holders.length > 0;
}

/** A word typed with signs, just as it was typed. */
function withSigns(list: WordList, text: string): Hunch {
  const holders = [...new Set(wordsOf(text))].map((piece) => {
    const words = piece.length > 1 && text.endsWith(piece) ? list.wordsStarting(piece) : [piece];
    return inAny(words.map((word) => list.holdersOf(word)));
  });
  return { spellings: [text], doubt: DOUBT.asTyped, holders: inEvery(holders) };
}

/** All that one typed word may stand for. */
export function interpret(list: WordList, word: TypedWord) {
  const letters = wordsOf(withoutPossessives(word.text)).join('');
  const doubt = letters === word.text ? DOUBT.asTyped : DOUBT.spacing;
  const cuts = [
    ...splits(list, letters, MOST_RUN_TOGETHER),
    ...(word.isFarFetched ? splitsWithSlip(list, letters) : []),
  ];
  const hunches: Hunch[] = cuts.slice(0, MOST_SPLITS).map(({ parts, ...rest }) => ({
    spellings: GAPS.map((gap) => parts.join(gap)),
    ...rest,
  }));
  if (letters !== word.text) hunches.push(withSigns(list, word.text));
  return {
    meanings: [
      ...withoutSlips(list, letters, doubt, word),
      ...withSlips(list, letters, doubt, word),
    ],
    hunches: hunches.filter(isHeld),
  };
}
