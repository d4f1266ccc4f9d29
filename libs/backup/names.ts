import { projectRules } from '../validation';

export const COPY_MARK = '(before restore)';

/** A flag, or a character with its marks and whatever is joined to it. Hermes has no `Intl.Segmenter`. */
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}]|\u200D.)*/gu;

export function shorten(name: string, mostGraphemes: number): string {
  const kept = name.match(GRAPHEME)?.slice(0, mostGraphemes).join('') ?? '';
  return kept === name ? name : `${kept.trimEnd()}…`;
}

/** `name` with the mark after it, shortened as little as a name's limit allows. */
export function nameOfCopy(name: string, mostGraphemes = name.length): string {
  const marked = `${shorten(name, mostGraphemes)} ${COPY_MARK}`;
  const fits = projectRules.shape.name.safeParse(marked).success;
  return fits ? marked : nameOfCopy(name, mostGraphemes - 1);
}
