import { collapseSpaces } from '../text';

const PLAIN_ASCII = /^[ -_a-~\n]*$/;
const SINGLE_QUOTES = /[‘’‚‛′`´ʼʻ‹›｀]/g;
const DOUBLE_QUOTES = /[“”„‟″«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const FRACTION_SLASHES = /\u2044/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LATIN_OR_GREEK_MARKS = /([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
// The hamza and the madda are not among these: they make other letters.
const ARABIC_VOWELS_AND_TATWEEL =
  /[\u0610-\u061A\u0640\u064B-\u0652\u0656-\u065F\u0670\u06D6-\u06DC\u06DF-\u06E4\u06E7\u06E8\u06EA-\u06ED]/g;
const HEBREW_POINTS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]/g;
const HIRAGANA = /[ぁ-ゖゝ]/g;
const HIRAGANA_TO_KATAKANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /[^\P{Nd}0-9]/gu;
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

const toKatakana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA);

/** Unicode lays out each script's digits in a row from zero, and some rows follow one another. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return String((code - first) % 10);
}

const straightenQuotes = (text: string) =>
  text.replace(SINGLE_QUOTES, "'").replace(DOUBLE_QUOTES, '"');

/** `text` decomposed, with one style of quotes and no invisible characters. */
export function plainForm(text: string): string {
  // Before decomposing, which would turn "´" into a space; and after, which uncovers more.
  return straightenQuotes(straightenQuotes(text).normalize('NFKD'))
    .replace(NOT_CHARACTERS, '\uFFFD')
    .replace(CONTROLS, ' ')
    .replace(INVISIBLE, '');
}

/** The round trip through upper case turns "ẞ" and "ß" into "ss". */
export const foldCase = (text: string) => text.toLowerCase().toUpperCase().toLowerCase();

function foldLetters(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  const unmarked = plainForm(text)
    .replace(ARABIC_VOWELS_AND_TATWEEL, '')
    .replace(HEBREW_POINTS, '')
    .replace(LATIN_OR_GREEK_MARKS, '$1');
  return (
    foldCase(unmarked)
      .replace(UNDECOMPOSED, (letter) => BASE_LETTERS[letter] ?? letter)
      .replace(DASHES, '-')
      .replace(FRACTION_SLASHES, '/')
      .replace(HIRAGANA, toKatakana)
      .replace(OTHER_DIGITS, toAsciiDigit)
      // Recomposed, "й" no longer contains "и", nor "パ" "ハ".
      .normalize('NFC')
      .replace(/ё/g, 'е')
  );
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
