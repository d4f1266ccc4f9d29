import { asBeginning, asWord, DOUBT, FEWEST_LETTERS, type Meaning, type Pause } from './meanings';
import { singularsOf } from './singular';
import { wordsOneSlipAway } from './slips';
import { inEvery, LONGEST_WORD, type WordList } from './word-list';

const MOST_PARTS = 4;
const MOST_SPLITS = 6;

/** Each head with each tail that shares a project with it. */
function pairUp(heads: Meaning[], tails: Meaning[]): Meaning[] {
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
export async function splits(list: WordList, letters: string, pause: Pause): Promise<Meaning[]> {
  const found: Meaning[] = [];
  // From the front, so that an ending, which has many holders, is sought only after words that meet.
  async function cutUp(text: string, before: Meaning[] | null, mostParts: number) {
    const lastCut = Math.min(text.length - 1, LONGEST_WORD);
    for (let cut = lastCut; cut > 0 && found.length < MOST_SPLITS; cut--) {
      const [first, rest] = [text.slice(0, cut), text.slice(cut)];
      if (list.spellingsOf(first).length === 0) continue;
      const words = asWord(list, first, DOUBT.asTyped);
      const heads = before ? pairUp(before, words) : words;
      if (heads.length === 0) continue;
      await pause();
      const endings = [
        ...(rest.length > 1 ? asBeginning : asWord)(list, rest, DOUBT.asTyped),
        ...singularsOf(rest).flatMap((word) => asWord(list, word, DOUBT.singular)),
      ];
      found.push(...pairUp(heads, endings));
      if (mostParts > 2) await cutUp(rest, heads.slice(0, MOST_SPLITS), mostParts - 1);
    }
  }
  await cutUp(letters, null, MOST_PARTS);
  return found.slice(0, MOST_SPLITS);
}

/** The ways to cut `letters` into two words, one of which has a slip. */
export async function splitsWithSlip(
  list: WordList,
  letters: string,
  pause: Pause,
): Promise<Meaning[]> {
  if (letters.length > LONGEST_WORD) return [];
  const found: Meaning[] = [];
  const mended = (part: string) =>
    wordsOneSlipAway(list, part).flatMap((word) => asWord(list, word, DOUBT.slip));
  for (let cut = FEWEST_LETTERS; cut <= letters.length - FEWEST_LETTERS; cut++) {
    const [first, rest] = [letters.slice(0, cut), letters.slice(cut)];
    const [heads, tails] = [asWord(list, first, DOUBT.asTyped), asWord(list, rest, DOUBT.asTyped)];
    if (heads.length > 0) found.push(...pairUp(heads, mended(rest)));
    if (tails.length > 0) found.push(...pairUp(mended(first), tails));
    await pause();
  }
  return found.slice(0, MOST_SPLITS);
}
