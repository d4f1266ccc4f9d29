import { foldCase, plainForm } from './search/fold';
import { collapseSpaces } from './text';

// Turkish has two letters here: "ı" must not pass through "I" to "i", and "İ" is the capital of "i".
const ALL_BUT_DOTLESS_I = /[^ı]+/g;
const TWICE_DOTTED_I = /i\u0307/g;
// Case folding would turn the mark in "ᾳ" into a letter, "αι". Its spacing form has no case.
const IOTA_SUBSCRIPT = /\u0345/g;
const SPACING_IOTA_SUBSCRIPT = '\u037A';

/**
 * Two names with the same key are the same category: they differ at most by case, runs of spaces,
 * Unicode form, quote style or invisible characters. The database keeps the key.
 */
export function categoryKey(name: string): string {
  const caseless = plainForm(name)
    .replace(IOTA_SUBSCRIPT, SPACING_IOTA_SUBSCRIPT)
    .replace(ALL_BUT_DOTLESS_I, foldCase)
    .replace(TWICE_DOTTED_I, 'i');
  return collapseSpaces(caseless).trim().normalize('NFC');
}

/** As that language sorts, with numbers by value: "Unit 2" before "Unit 10". */
export function sortByName<Named extends { name: string }>(list: Named[], locale: string): Named[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...list].sort((a, b) => collator.compare(a.name, b.name));
}
