import { singularsOf } from './singular';
import { wordsOf } from './spacing';
import { inAny, inEvery, type Holders, type WordList } from './word-list';

// Past either limit, gathering a piece's holders costs more than the reading that it saves.
const MOST_WORDS = 500;
const LARGEST_SHARE = 0.25;
const ALWAYS_FEW = 50;

/** Null stands for any project. */
type Candidates = Holders | null;

const isTooMany = (list: WordList, holders: number) =>
  holders > Math.max(ALWAYS_FEW, list.size * LARGEST_SHARE);

function holdersOfPiece(list: WordList, piece: string): Candidates {
  if (piece.length === 1) return null;
  const words = list.wordsWith(piece);
  if (words.length > MOST_WORDS) return null;
  const lists = words.map((word) => list.holdersOf(word));
  const total = lists.reduce((sum, { length }) => sum + length, 0);
  return isTooMany(list, total) ? null : inAny(lists);
}

function meetingAll(conditions: Candidates[]): Candidates {
  const known = conditions.filter((one) => one !== null);
  return known.length > 0 ? inEvery(known) : null;
}

function holdersOfWord(list: WordList, word: string): Candidates {
  const forms = [
    meetingAll(wordsOf(word).map((piece) => holdersOfPiece(list, piece))),
    ...singularsOf(word).map((one) => inEvery(wordsOf(one).map((whole) => list.holdersOf(whole)))),
  ];
  return forms.every((one) => one !== null) ? inAny(forms) : null;
}

/**
 * Revisions among which lies every match and close match for `words`, so that a search need read
 * no others. Null if the word list cannot narrow them down.
 */
export function findCandidates(list: WordList, words: string[]): Candidates {
  const listed = meetingAll(words.map((word) => holdersOfWord(list, word)));
  if (!listed || isTooMany(list, list.partlyListed.length)) return null;
  return inAny([listed, list.partlyListed]);
}
