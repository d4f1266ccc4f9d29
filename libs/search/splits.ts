import { inEvery } from './holders';
import { FEWEST_LETTERS, wordsOneSlipAway } from './slips';
import { asBeginning, asInflected, asWord, type HeldMeaning } from './spellings';
import { LONGEST_WORD, type WordList } from './word-list';
import { DOUBT } from './words';

const MOST_PARTS = 4;
const MOST_SPLITS = 6;

/** Each head with each tail that shares a project with it. */
function pairUp(heads: HeldMeaning[], tails: HeldMeaning[]): HeldMeaning[] {
  const pairs = heads.flatMap((head) =>
    tails.map((tail) => ({
      terms: [...head.terms, ...tail.terms],
      doubt: head.doubt + DOUBT.spacing + tail.doubt,
      holders: inEvery([head.holders, tail.holders]),
    })),
  );
  return pairs.filter(({ holders }) => holders.length > 0);
}

/** The ways to cut `letters` into words that one project has. The last may be only begun. */
export function splits(list: WordList, letters: string): HeldMeaning[] {
  const found: HeldMeaning[] = [];
  // From the front, so that an ending, which has many holders, is sought only after words that meet.
  function cutUp(text: string, before: HeldMeaning[] | null, mostParts: number) {
    const lastCut = Math.min(text.length - 1, LONGEST_WORD);
    // Nearly every letter is a word somewhere, so a lone one may only come first of two, or last.
    for (let cut = lastCut; cut > (before ? 1 : 0) && found.length < MOST_SPLITS; cut--) {
      const words = asWord(list, text.slice(0, cut), DOUBT.asTyped);
      const heads = before ? pairUp(before, words) : words;
      if (heads.length === 0) continue;
      const rest = text.slice(cut);
      const mayBeBegun = rest.length > 1 && text.length > FEWEST_LETTERS + 1;
      const endings = (mayBeBegun ? asBeginning : asWord)(list, rest, DOUBT.asTyped);
      found.push(...pairUp(heads, endings));
      if (mostParts > 2 && cut > 1) cutUp(rest, heads.slice(0, MOST_SPLITS), mostParts - 1);
    }
  }
  cutUp(letters, null, MOST_PARTS);
  return found.slice(0, MOST_SPLITS);
}

/** The ways to cut `letters` into two such words, one of which has a slip or is in another form. */
export function mendedSplits(list: WordList, letters: string): HeldMeaning[] {
  if (letters.length > LONGEST_WORD) return [];
  const mended = (part: string) => [
    ...asInflected(list, part),
    ...wordsOneSlipAway(list, part).flatMap((word) => asWord(list, word, DOUBT.slip)),
  ];
  const found: HeldMeaning[] = [];
  for (let cut = FEWEST_LETTERS; cut <= letters.length - FEWEST_LETTERS; cut++) {
    const [first, rest] = [letters.slice(0, cut), letters.slice(cut)];
    if (list.has(first)) found.push(...pairUp(asWord(list, first, DOUBT.asTyped), mended(rest)));
    if (list.has(rest)) found.push(...pairUp(mended(first), asWord(list, rest, DOUBT.asTyped)));
  }
  return found.slice(0, MOST_SPLITS);
}
