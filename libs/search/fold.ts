import { collapseSpaces } from '../text';

const PLAIN_ASCII = /^[ -_a-~\n]*$/;
const PUNCTUATION: [RegExp, string][] = [
  [/[‘’‚‛′`´ʼʻ‹›｀]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\u2044/g, '/'],
];
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LATIN_OR_GREEK_MARKS = /([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
// SQLite reads all of these as U+FFFD.
const NOT_CHARACTERS = /[\p{Cs}\uFFFE\uFFFF]/gu;
const CONTROLS = /\p{Cc}/gu;

/** Letters that Unicode does not decompose, and the sigma that lower-casing picks by position. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ƀ: 'b',
  ǥ: 'g',
  ɨ: 'i',
  ʉ: 'u',
  ƶ: 'z',
  ⱥ: 'a',
  ȼ: 'c',
  ɇ: 'e',
  ꞙ: 'f',
  ɉ: 'j',
  ꝁ: 'k',
  ƚ: 'l',
  ᵽ: 'p',
  ꝗ: 'q',
  ɍ: 'r',
  ⱦ: 't',
  ꝟ: 'v',
  ɏ: 'y',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function foldLetters(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  // Before decomposing, which would turn "´" into a space; and after, which uncovers more.
  const decomposed = straighten(straighten(text).normalize('NFKD'));
  return (
    decomposed
      .replace(NOT_CHARACTERS, '\uFFFD')
      .replace(CONTROLS, ' ')
      .replace(INVISIBLE, '')
      .replace(LATIN_OR_GREEK_MARKS, '$1')
      // The round trip through upper case turns "ẞ" and "ß" into "ss".
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(UNDECOMPOSED, (letter) => BASE_LETTERS[letter] ?? letter)
      // Recomposed, "й" no longer contains "и", nor "パ" "ハ".
      .normalize('NFC')
  );
}

function straighten(text: string): string {
  return PUNCTUATION.reduce((result, [forms, plain]) => result.replace(forms, plain), text);
}

/**
 * The one form in which stored text and queries are compared.
 * The database keeps its output, so a change here needs a migration that refolds stored text.
 */
export function fold(text: string): string {
  return foldSpaced(text).trim();
}

/** As `fold`, but keeps a space at either end, so that text can be folded piece by piece. */
export function foldSpaced(text: string): string {
  return collapseSpaces(foldLetters(text));
}
