import { inAny, inEvery, type Holders } from './holders';
import { wordsOf } from './spacing';
import type { Term } from './term';
import type { WordList } from './word-list';
import type { Word } from './words';

// Past either limit, gathering a piece's holders costs more than the reading that it saves.
const SHORTEST_PIECE = 3;
const LARGEST_SHARE = 0.4;
const ALWAYS_FEW = 50;

/** Undefined stands for any project. */
type Candidates = Holders | undefined;

const isTooMany = (list: WordList, holders: number) =>
  holders > Math.max(ALWAYS_FEW, list.size * LARGEST_SHARE);

function holdersOfPiece(list: WordList, piece: string): Candidates {
  if (piece.length < SHORTEST_PIECE) return undefined;
  const lists = list.wordsWith(piece).map((word) => list.holdersOf(word));
  const total = lists.reduce((sum, { length }) => sum + length, 0);
  return isTooMany(list, total) ? undefined : inAny(lists);
}

function meetingAll(conditions: Candidates[]): Candidates {
  const known = conditions.filter((one) => one !== undefined);
  return known.length > 0 ? inEvery(known) : undefined;
}

function holdersOfTerm(list: WordList, { text, fit }: Term): Candidates {
  const pieces = wordsOf(text);
  if (fit === 'wholeWord') return list.holdersOf(pieces[0]!);
  return meetingAll(pieces.map((piece) => holdersOfPiece(list, piece)));
}

/**
 * Revisions among which lies every match and close match, so that a search need read no others,
 * and `words` without the meanings that no project holds.
 */
export function narrow(list: WordList, words: Word[]): { words: Word[]; candidates?: Holders } {
  const { partlyListed } = list;
  const conditions: Candidates[] = [];
  const narrowed = words.map((word) => {
    if (word.isSmall) return word;
    const held = word.meanings.map((one) => one.holders ?? holdersOfTerm(list, one.terms[0]!));
    if (held.every((one) => one !== undefined)) conditions.push(inAny(held));
    if (partlyListed.length > 0) return word;
    return { ...word, meanings: word.meanings.filter((_, index) => held[index]?.length !== 0) };
  });
  const listed = meetingAll(conditions);
  const areFew = listed && !isTooMany(list, listed.length + partlyListed.length);
  return { words: narrowed, candidates: areFew ? inAny([listed, partlyListed]) : undefined };
}
