import {
  asBeginning,
  asPieceOf,
  asWord,
  DOUBT,
  FEWEST_LETTERS,
  type Hunch,
  type Meaning,
  type Pause,
} from './meanings';
import { singularsOf } from './singular';
import {
  beginningsOneSlipAway,
  hasStrayLetter,
  SHORTEST_BEGINNING,
  wordsOneSlipAway,
  wordsTwoSlipsAway,
} from './slips';
import { piecesOf, wordsOf } from './spacing';
import { splits, splitsWithSlip } from './splits';
import { anywhere, atWordStart, textsOf } from './term';
import { inAny, inEvery, type WordList } from './word-list';

type TypedWord = {
  /** Has a space in it if two typed words are being read as one. */
  text: string;
  /** The last word may be only half typed. */
  isLast: boolean;
  /** Whether to try what takes two mistakes in this one word. */
  isFarFetched: boolean;
};

const POSSESSIVE = /'s(?![\p{L}\p{N}])/gu;
/** What may stand between words that were typed as one. The word list knows "a-b" and "a.b". */
const GAPS = [' ', '. ', ', ', ': ', ' - ', ' & '];
/** Signs that make a name of a letter or two: "c++", "f#". */
const NAMING_SIGNS = /[+#]$/;

export const withoutPossessives = (text: string) => text.replace(POSSESSIVE, '');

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
    ...asPieceOf(list, begun, atWordStart(letters), doubt),
    ...singularsOf(letters).flatMap((word) => asWord(list, word, doubt + DOUBT.singular)),
    ...asPieceOf(list, others, anywhere(letters), doubt + DOUBT.insideWord),
  ];
}

async function withSlips(
  list: WordList,
  letters: string,
  doubt: number,
  word: TypedWord,
  pause: Pause,
): Promise<Meaning[]> {
  const { slip, singular, halfTyped, strayLetter } = DOUBT;
  const asWords = (words: string[], more: number) =>
    words.flatMap((one) => asWord(list, one, doubt + more));
  const near = (word.isLast ? beginningsOneSlipAway : wordsOneSlipAway)(list, letters);
  await pause();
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
  await pause();
  const nearSingular = singularsOf(letters).flatMap((one) => wordsOneSlipAway(list, one));
  return [
    ...meanings,
    ...asWords(nearSingular, slip + singular),
    ...asWords(wordsTwoSlipsAway(list, letters), slip + slip),
  ];
}

/** A word typed with signs, just as it was typed. */
function withSigns(list: WordList, text: string): Hunch {
  const holders = [...new Set(wordsOf(text))].map((piece) => {
    const words = piece.length > 1 && text.endsWith(piece) ? list.wordsStarting(piece) : [piece];
    return inAny(words.map((word) => list.holdersOf(word)));
  });
  return { spellings: [text], doubt: DOUBT.asTyped, holders: inEvery(holders) };
}

/** A slip in a word of several pieces must spare the short ones: "plan b" is not "plant". */
function sparesShortPieces(pieces: string[], { terms }: Meaning): boolean {
  if (pieces.length === 1) return true;
  const found = textsOf(terms).join('');
  return pieces.every((piece) => piece.length >= FEWEST_LETTERS || found.includes(piece));
}

/** How words that were typed as one may be written. "5 000" is one number, but "1, 2" is two. */
function sideBySide(words: string[]): string[] {
  const spaced = words.join(' ');
  return /\d \d/.test(spaced) ? [spaced] : GAPS.map((gap) => words.join(gap));
}

/** All that one typed word may stand for. */
export async function interpret(
  list: WordList,
  word: TypedWord,
  pause: Pause,
): Promise<{ meanings: Meaning[]; hunches: Hunch[] }> {
  const pieces = piecesOf(withoutPossessives(word.text));
  const letters = pieces.join('');
  const hasSigns = wordsOf(word.text)[0] !== word.text;
  const hunches = hasSigns ? [withSigns(list, word.text)] : [];
  if (letters.length < FEWEST_LETTERS && NAMING_SIGNS.test(word.text))
    return { meanings: [], hunches };

  const doubt = hasSigns ? DOUBT.spacing : DOUBT.asTyped;
  const isFaithful = (meaning: Meaning) => sparesShortPieces(pieces, meaning);
  const meanings = [
    ...withoutSlips(list, letters, doubt, word),
    ...(await withSlips(list, letters, doubt, word, pause)).filter(isFaithful),
  ];
  await pause();
  const exact = await splits(list, letters, pause);
  const slipped = word.isFarFetched ? await splitsWithSlip(list, letters, pause) : [];
  for (const split of [...exact, ...slipped.filter(isFaithful)]) {
    const { terms, ...held } = split;
    hunches.push({ ...held, spellings: sideBySide(textsOf(terms)) });
    if (terms.every(({ text }) => text.length >= FEWEST_LETTERS)) {
      meanings.push({ ...split, doubt: split.doubt + DOUBT.wordsApart });
    }
  }
  return { meanings, hunches };
}
