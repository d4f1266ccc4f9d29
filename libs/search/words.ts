import { factOf, mayBeInFact, MOST_WORDS_IN_FACT, type Fact } from './facts';
import { otherFormsOf } from './forms';
import { inAny, type Holders } from './holders';
import { singularsOf } from './singular';
import { anywhere, asWholeNumber, asWholeWord, type Term } from './term';

/** How unlikely each way of reading a typed word is. In a guess, these add up. */
export const DOUBT = {
  asTyped: 0,
  singular: 1,
  halfTyped: 1,
  strayLetter: 1,
  /** For each word that the row holds only in its notes, or inside another word. */
  weakHit: 2,
  otherForm: 2,
  spacing: 2,
  insideWord: 4,
  slip: 5,
  wordsApart: 5,
} as const;

/** One thing that a typed word may stand for. */
export type Meaning = {
  /** Several, if the word is read as words that lie apart in the project. */
  terms: Term[];
  doubt: number;
  /** If set, this must be true of a project, whatever its text. */
  fact?: Fact;
  /** The words that state the fact together, this one among them. */
  statement?: string[];
  /** The revisions that hold it, once that is known. */
  holders?: Holders;
  /** Whether `holders` merely have its words, and only their text can tell if they stand so. */
  needsText?: boolean;
};

/** A typed word. A project must hold one of its meanings, unless it is small. */
export type Word = {
  text: string;
  isSmall: boolean;
  meanings: Meaning[];
  /** Set if a guess may leave the word out: 0 for the commonest of those that it may. */
  leftOutOrder?: number;
};

export const holdersOf = (meanings: Meaning[]) =>
  inAny(meanings.map(({ holders = [] }) => holders));

export const withoutSmall = (words: Word[]) => words.filter(({ isSmall }) => !isSmall);

const SMALL_WORDS = new Set([
  ...'a an the my our this that for and with about of to in on at by from'.split(' '),
  ...'due priority project projects'.split(' '),
]);

export const isDigits = (text: string) => /^\d+$/.test(text);

/** A whole word that a typed one may be. */
export type Variant = { text: string; doubt: number };

/** The singulars of `word`, and its other forms and theirs. */
export function inflectionsOf(word: string): Variant[] {
  const singulars = singularsOf(word);
  const forms = otherFormsOf(word).concat(...singulars.map(otherFormsOf));
  return [
    ...singulars.map((text) => ({ text, doubt: DOUBT.singular })),
    ...forms.map((text) => ({ text, doubt: DOUBT.otherForm })),
  ];
}

/** For each word, the facts that it states alone or with its neighbours, given each one's variants. */
export function factsIn(variants: Variant[][]): Meaning[][] {
  const meanings = variants.map((): Meaning[] => []);
  function extend(before: (Variant & { index: number })[], index: number) {
    if (index - (before[0]?.index ?? index) >= MOST_WORDS_IN_FACT) return;
    for (const variant of variants[index] ?? []) {
      if (variant.text === 'of' && before.length > 0) extend(before, index + 1); // "5th of march"
      if (!mayBeInFact(variant.text)) continue;
      const run = [...before, { ...variant, index }];
      const statement = run.map(({ text }) => text);
      const fact = factOf(statement);
      for (const { text, doubt, index: at } of fact ? run : [])
        meanings[at]!.push({ terms: [asWholeWord(text)], doubt, fact, statement });
      extend(run, index + 1);
    }
  }
  variants.forEach((_, index) => extend([], index));
  return meanings;
}

/** As a row writes a date: "Fri, Mar 5, 2028". */
const CLOSING_COMMA = /,$/;

/** What each word of `phrase` means if it has no mistake. Close matches and guesses start here. */
export function readWords(phrase: string): Word[] {
  const texts = phrase.split(' ');
  const stated = factsIn(
    texts.map((text) => [{ text: text.replace(CLOSING_COMMA, ''), doubt: DOUBT.asTyped }]),
  );
  const areAllSmall = texts.every((text) => SMALL_WORDS.has(text));
  const words = new Map<string, Word>();
  texts.forEach((text, index) => {
    const isSmall = !areAllSmall && SMALL_WORDS.has(text);
    const facts = stated[index]!;
    const meanings = [
      { terms: [isDigits(text) ? asWholeNumber(text) : anywhere(text)], doubt: DOUBT.asTyped },
      ...inflectionsOf(text).map((one) => ({ terms: [asWholeWord(one.text)], doubt: one.doubt })),
      ...facts,
    ];
    // A repeated word counts once, unless it is read with a neighbour: "set 5 march 5".
    const key = [text, ...facts.map(({ statement }) => statement)].join(' ');
    words.set(key, { text, isSmall, meanings: isSmall ? meanings.slice(0, 1) : meanings });
  });
  return [...words.values()];
}
