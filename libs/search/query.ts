import { fold } from './fold';

export const MAX_QUERY_LENGTH = 200;

/** A run of letters and digits in folded text. */
export const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const WORD_SEPARATORS = /[^\p{L}\p{N}\p{M}]/gu;

/** Folding removes control characters, so this one never occurs in folded text. */
const WORD_START = '\u0001';

/** What typed text searches for. An empty phrase is no search. */
export function toPhrase(typed: string): string {
  return fold(typed.slice(0, MAX_QUERY_LENGTH));
}

export function splitPhrase(phrase: string): string[] {
  return [...new Set(phrase.split(' '))];
}

/** Marks every place where a word may start, which lets SQL test for it with a plain `instr`. */
export function markWordStarts(folded: string): string {
  return WORD_START + folded.replace(WORD_SEPARATORS, `$&${WORD_START}`);
}
