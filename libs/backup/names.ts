import { projectRules } from '../validation';

export const COPY_MARK = '(before restore)';

/** A flag, or a character with its marks and whatever is joined to it. Hermes has no `Intl.Segmenter`. */
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}]|\u200D.)*/gu;

const graphemesOf = (name: string) => name.match(GRAPHEME) ?? [];

export function shorten(name: string, mostGraphemes: number): string {
  const kept = graphemesOf(name).slice(0, mostGraphemes).join('');
  return kept === name ? name : `${kept.trimEnd()}…`;
}

/** `name` with the mark after it, shortened as little as a name's limit allows. */
export function nameOfCopy(name: string): string {
  for (let count = graphemesOf(name).length; count > 0; count--) {
    const marked = `${shorten(name, count)} ${COPY_MARK}`;
    if (projectRules.shape.name.safeParse(marked).success) return marked;
  }
  return COPY_MARK;
}
