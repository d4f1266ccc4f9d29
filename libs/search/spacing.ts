import { fold } from './fold';

/** Punctuation, symbols and emoji: whatever parts two words and is not a space. */
const SIGNS = /[^a-z0-9 \p{L}\p{N}\p{M}]/gu;

/**
 * Puts a space on each side of every sign, so that a space is the only edge a word can have and
 * SQL can look for one. A phrase is in a text exactly when it is there with both spaced out.
 */
export function spaceOut(folded: string): string {
  return folded.replace(SIGNS, ' $& ');
}

/** A field as search reads it. The database keeps this, so a change here needs a migration. */
export function toSearchText(text: string | null): string {
  return ` ${spaceOut(fold(text ?? ''))} `;
}

/** Most words are, and this is far quicker to test than `SIGNS`. */
const PLAIN_WORD = /^[a-z0-9]+$/;

/** The runs of letters and digits in folded text. */
export function wordsOf(folded: string): string[] {
  if (PLAIN_WORD.test(folded)) return [folded];
  return folded.replace(SIGNS, ' ').split(' ').filter(Boolean);
}

/** Stands for a sign without which a number would be another: "12.50", "12,50", "1/2". */
export const POINT = '.';

// Three digits after a sign are thousands, as are the pairs in "1,00,000".
const SIGN_IN_NUMBER = /(?<=\d)[-.,/:](?=\d\d?(?!\d|,\d\d))/;
const PHONE_NUMBER = /\d\d([-.])\d{2,}\1\d\d/;

/** As `wordsOf`, but a number stays in one piece, with a `POINT` for the sign in it. */
export function piecesOf(word: string): string[] {
  if (PLAIN_WORD.test(word)) return [word];
  const parts = PHONE_NUMBER.test(word) ? [word] : word.split(SIGN_IN_NUMBER);
  const spaced = parts.map((part) => part.replace(SIGNS, ' ')).join(POINT);
  return spaced.split(' ').filter(Boolean);
}
