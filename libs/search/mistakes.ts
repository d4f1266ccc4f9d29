import { FACT_WORDS } from './facts';
import { inAny, inEvery } from './holders';
import { singularsOf } from './singular';
import {
  beginningsOneSlipAway,
  FEWEST_LETTERS,
  hasStrayLetter,
  oneSlipFrom,
  SHORTEST_BEGINNING,
  twoSlipsFrom,
  wordsOneSlipAway,
  wordsTwoSlipsAway,
} from './slips';
import { piecesOf, wordsOf } from './spacing';
import { asBeginning, asInflected, asPieceOf, asWord } from './spellings';
import { mendedSplits, splits } from './splits';
import { anywhere, asWholeNumber, atWordStart, indexOfTerm, textsOf } from './term';
import type { WordList } from './word-list';
import {
  DOUBT,
  factsIn,
  isDigits,
  readWords,
  type Meaning,
  type Variant,
  type Word,
} from './words';

/** How many slips one word may have. */
export type Slips = 1 | 2;

const POSSESSIVE = /'s(?![\p{L}\p{N}])/gu;
/** A word that a full stop may follow: "dr. smith". */
const ABBREVIATION = /^\D{2,3}$/;
/** Signs that make a name of a letter or two: "c++", "f#". */
const NAMING_SIGNS = /[+#]$/;

/** Those that two slips leave unmistakable: "tommorow". */
const LONG_FACT_WORDS = FACT_WORDS.filter(({ length }) => length >= 8);

const piecesIn = (text: string) => piecesOf(text.replace(POSSESSIVE, ''));

/** `words` as if their signs were spaces, so that each part may have a slip. Null if none parts. */
export function partedAtSigns(words: Word[]): Word[] | null {
  const pieces = words.map(({ text }) => piecesIn(text));
  return pieces.some(({ length }) => length > 1) ? readWords(pieces.flat().join(' ')) : null;
}

/** The last word may be only half typed. */
function withoutSlips(list: WordList, letters: string, isLast: boolean): Meaning[] {
  if (isDigits(letters)) {
    const number = asWholeNumber(letters);
    const words = list.wordsWith(letters).filter((word) => indexOfTerm(word, number) >= 0);
    const longer = isLast ? asBeginning(list, letters, DOUBT.halfTyped) : [];
    return [...asPieceOf(list, words, number, DOUBT.asTyped), ...longer];
  }
  if (letters.length === 1 && !isLast) return asWord(list, letters, DOUBT.asTyped);
  if (letters.length < FEWEST_LETTERS) return asBeginning(list, letters, DOUBT.asTyped);
  const words = list.wordsWith(letters);
  const begun = words.filter((word) => word.startsWith(letters));
  const others = words.filter((word) => !word.startsWith(letters));
  return [
    ...asPieceOf(list, begun, atWordStart(letters), DOUBT.asTyped),
    ...asInflected(list, letters),
    ...asPieceOf(list, others, anywhere(letters), DOUBT.insideWord),
  ];
}

const doubtOfSlip = (typed: string, mended: string) =>
  DOUBT.slip + (hasStrayLetter(typed, mended) ? DOUBT.strayLetter : 0);

function withOneSlip(list: WordList, letters: string, isLast: boolean): Meaning[] {
  return (isLast ? beginningsOneSlipAway : wordsOneSlipAway)(list, letters).flatMap((mended) => {
    const doubt = doubtOfSlip(letters, mended);
    const mayBeBegun = isLast && mended.length >= SHORTEST_BEGINNING;
    return [
      ...asWord(list, mended, doubt),
      ...(mayBeBegun ? asBeginning(list, mended, doubt + DOUBT.halfTyped) : []),
    ];
  });
}

/** Words that were typed as one: side by side, or, if none is short, anywhere in the project. */
function placed({ terms, doubt, holders }: Meaning): Meaning[] {
  const words = textsOf(terms);
  const gaps = ABBREVIATION.test(words[0]!) ? [' ', '. '] : [' '];
  const sideBySide = gaps.map((gap) => ({
    terms: [atWordStart(words.join(gap))],
    doubt,
    holders,
    needsText: true,
  }));
  if (words.some(({ length }) => length < FEWEST_LETTERS)) return sideBySide;
  return [...sideBySide, { terms, doubt: doubt + DOUBT.wordsApart, holders }];
}

/** Two slips, or one together with a plural or a missing space. */
const withTwoMistakes = (list: WordList, letters: string): Meaning[] => [
  ...wordsTwoSlipsAway(list, letters).flatMap((word) => asWord(list, word, 2 * DOUBT.slip)),
  ...singularsOf(letters)
    .filter(({ length }) => length > FEWEST_LETTERS)
    .flatMap((singular) => wordsOneSlipAway(list, singular))
    .flatMap((word) => asWord(list, word, DOUBT.slip + DOUBT.singular)),
  ...mendedSplits(list, letters).flatMap(placed),
];

/** A word with signs, just as it was typed. */
function withItsSigns(list: WordList, text: string): Meaning {
  const holdersOf = (piece: string) =>
    inAny(list.wordsStarting(piece).map((word) => list.holdersOf(word)));
  const holders = inEvery([...new Set(wordsOf(text))].map(holdersOf));
  return { terms: [atWordStart(text)], doubt: DOUBT.asTyped, holders, needsText: true };
}

function asText(list: WordList, text: string, isLast: boolean, slips: Slips): Meaning[] {
  const pieces = piecesIn(text);
  const letters = pieces.join('');
  const asTyped = wordsOf(text)[0] === text ? [] : [withItsSigns(list, text)];
  if (letters.length < FEWEST_LETTERS && NAMING_SIGNS.test(text)) return asTyped;

  // A slip must not swallow a short piece: "plan-b" is not "plant".
  const short = pieces.filter((piece) => piece.length < FEWEST_LETTERS && piece !== letters);
  const slipped = withOneSlip(list, letters, isLast)
    .concat(slips === 2 ? withTwoMistakes(list, letters) : [])
    .filter(({ terms }) => short.every((piece) => textsOf(terms).join('').includes(piece)));
  return asTyped.concat(
    withoutSlips(list, letters, isLast),
    splits(list, letters).flatMap(placed),
    slipped,
  );
}

/** `letters`, and the fact words that they may be meant as. */
function asFactWords(letters: string, slips: Slips): Variant[] {
  const asTyped = { text: letters, doubt: DOUBT.asTyped };
  if (letters.length < FEWEST_LETTERS || FACT_WORDS.includes(letters)) return [asTyped];
  const begun = FACT_WORDS.filter((word) => word.startsWith(letters));
  // Too many words are one stray letter from the shortest: "set" is not "sat", nor "mark" "mar".
  const near = oneSlipFrom(letters, FACT_WORDS).filter(
    (word) => word.length > FEWEST_LETTERS || !hasStrayLetter(letters, word),
  );
  const farther = slips === 2 ? twoSlipsFrom(letters, LONG_FACT_WORDS) : [];
  return [
    asTyped,
    ...begun.map((text) => ({ text, doubt: DOUBT.halfTyped })),
    ...near.map((text) => ({ text, doubt: doubtOfSlip(letters, text) })),
    ...farther.map((text) => ({ text, doubt: 2 * DOUBT.slip })),
  ];
}

/** `words`, each with all that it may stand for if it was mistyped. Lone signs are dropped. */
export function withMistakes(list: WordList, words: Word[], slips: Slips): Word[] {
  const lettered = words.filter(({ text }) => piecesIn(text).length > 0);
  const stated = factsIn(lettered.map(({ text }) => asFactWords(piecesIn(text).join(''), slips)));
  return lettered.map((word, index) => {
    if (word.isSmall) return word;
    const meanings = asText(list, word.text, index === lettered.length - 1, slips);
    return { ...word, meanings: meanings.concat(stated[index]!) };
  });
}
