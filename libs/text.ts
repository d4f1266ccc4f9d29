// Control characters have no glyph, and NUL would cut the string short inside SQLite.
const CONTROLS = /[^\P{Cc}\n\t]/gu;
const LONE_SURROGATES = /\p{Cs}/gu;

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

/** Counts code points, so "é" is one character however it was typed, and so is "😀". */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export function pluralize(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
