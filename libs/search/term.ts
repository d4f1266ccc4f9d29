/** Folded text to look for, and how it must sit in a word to count. */
export type Term = { text: string; fit: 'anywhere' | 'wordStart' | 'wholeWord' | 'wholeNumber' };

export const anywhere = (text: string): Term => ({ text, fit: 'anywhere' });
export const atWordStart = (text: string): Term => ({ text, fit: 'wordStart' });
export const asWholeWord = (text: string): Term => ({ text, fit: 'wholeWord' });
/** Digits with no other digit beside them: "3" is in "ps3", but not in "13". */
export const asWholeNumber = (text: string): Term => ({ text, fit: 'wholeNumber' });

export const textsOf = (terms: readonly Term[]) => terms.map(({ text }) => text);

const ENDS_IN_WORD = /[\p{L}\p{N}\p{M}]$/u;
const STARTS_IN_WORD = /^[\p{L}\p{N}\p{M}]/u;
const MOST_UNITS_PER_LETTER = 2;

function fitsAt(folded: string, { text, fit }: Term, start: number): boolean {
  if (fit === 'anywhere') return true;
  const end = start + text.length;
  const before = folded.substring(start - MOST_UNITS_PER_LETTER, start);
  const after = folded.substring(end, end + MOST_UNITS_PER_LETTER);
  if (fit === 'wholeNumber') return !/\d$/.test(before) && !/^\d/.test(after);
  return !ENDS_IN_WORD.test(before) && (fit === 'wordStart' || !STARTS_IN_WORD.test(after));
}

/** As `indexOf`, but passes over the places where the term does not fit. */
export function indexOfTerm(folded: string, term: Term, from = 0): number {
  let at = folded.indexOf(term.text, from);
  while (at >= 0 && !fitsAt(folded, term, at)) at = folded.indexOf(term.text, at + 1);
  return at;
}
