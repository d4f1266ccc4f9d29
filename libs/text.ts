// Control characters have no glyph, and NUL would cut the string short inside SQLite.
const CONTROLS = /[^\P{Cc}\n\t]/gu;
const LONE_SURROGATES = /\p{Cs}/gu;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** No character is composed of more code points than "ᾂ". */
const MOST_PARTS = 4;

function makeStorable(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROLS, ' ').replace(LONE_SURROGATES, '\uFFFD');
}

/** Leaves single spaces unmatched, which on long text is far quicker than replacing each. */
export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ');
}

export function cleanLine(text: string): string {
  return collapseSpaces(makeStorable(text)).trim();
}

export function cleanParagraphs(text: string): string {
  return makeStorable(text).trimEnd();
}

export function isVisible(text: string): boolean {
  return VISIBLE.test(text);
}

function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIRS, '.').length;
}

/** Counts code points, so "é" is one character however it was typed, and so is "😀". */
export function countCharacters(text: string): number {
  return countCodePoints(text.normalize('NFC'));
}

/** Tells without composing, whose cost grows with the square of a run of combining marks. */
export function isFarLongerThan(text: string, characters: number): boolean {
  const most = characters * MOST_PARTS;
  return text.length > most && (text.length > most * 2 || countCodePoints(text) > most);
}

export function pluralize(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** A flag, or a character with its marks and whatever is joined to it. Hermes has no `Intl.Segmenter`. */
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}]|\u200D.)*/gu;

export const graphemesOf = (name: string) => name.match(GRAPHEME) ?? [];

export function shorten(name: string, mostGraphemes: number): string {
  const kept = graphemesOf(name).slice(0, mostGraphemes).join('');
  return kept === name ? name : `${kept.trimEnd()}…`;
}

/** A name in quotes, cut short so that the sentence around it stays in view. */
export const quoteBriefly = (name: string) => `“${shorten(name, 40)}”`;
