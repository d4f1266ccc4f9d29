import { collapseSpaces } from '../text';
import { fold, foldSpaced } from './fold';
import { anywhere, indexOfTerm, type Term } from './term';

export type Segment = { text: string; matched: boolean };
type Range = { start: number; end: number };

// What folding may merge into the character before: marks, joiners, kana voicing, Hangul jamo.
const ATTACHED =
  /[\p{M}\p{Default_Ignorable_Code_Point}\uFF9E\uFF9F\u1160-\u11FF\u3131-\u318E\uFFA1-\uFFDC]*/u;
const LETTERS = new RegExp(`[^]${ATTACHED.source}`, 'gu');
// A block runs on to the end of its word, since a cut would pass for a word's edge.
const BLOCKS = new RegExp(`[^]{1,100}\\S{0,100}${ATTACHED.source}`, 'gu');
const EXCERPT_LEAD = 16;
const EXCERPT_TAIL = 80;

/** Folds `text`, noting for each folded position where its letter starts and ends in `text`. */
function foldWithPositions(text: string) {
  const seen = new Map<string, string>();
  const starts: number[] = [];
  const ends: number[] = [];
  let folded = '';
  let position = 0;
  let afterSpace = true;
  for (const letter of text.match(LETTERS) ?? []) {
    let piece = seen.get(letter);
    if (piece === undefined) seen.set(letter, (piece = foldSpaced(letter)));
    if (afterSpace && piece[0] === ' ') piece = piece.slice(1);
    if (piece) afterSpace = piece[piece.length - 1] === ' ';
    for (let unit = 0; unit < piece.length; unit++) {
      starts.push(position);
      ends.push(position + letter.length);
    }
    folded += piece;
    position += letter.length;
  }
  return { folded, starts, ends };
}

/** Where the folded `terms` occur in `text`, in order, with overlaps merged. */
function findMatches(text: string, terms: readonly Term[]): Range[] {
  if (terms.length === 0) return [];
  const { folded, starts, ends } = foldWithPositions(text);
  const found: Range[] = [];
  for (const term of terms) {
    for (let at = indexOfTerm(folded, term); at >= 0;) {
      const end = at + term.text.length;
      found.push({ start: starts[at] ?? 0, end: ends[end - 1] ?? 0 });
      at = indexOfTerm(folded, term, end);
    }
  }
  const merged: Range[] = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}

export function highlight(text: string, terms: readonly Term[]): Segment[] {
  const segments: Segment[] = [];
  let position = 0;
  for (const { start, end } of findMatches(text, terms)) {
    segments.push({ text: text.slice(position, start), matched: false });
    segments.push({ text: text.slice(start, end), matched: true });
    position = end;
  }
  segments.push({ text: text.slice(position), matched: false });
  return segments.filter((segment) => segment.text !== '');
}

/** The stretch of `line` around `term`. Mapping every letter of long notes would stall a row. */
function neighbourhood(line: string, term: Term): string {
  const blocks = line.match(BLOCKS) ?? [];
  const blockEnds: number[] = [];
  let folded = '';
  for (const [index, block] of blocks.entries()) {
    const piece = foldSpaced(block);
    const searched = Math.max(0, folded.length - term.text.length);
    folded += folded.endsWith(' ') ? piece.trimStart() : piece;
    blockEnds.push(folded.length);
    const at = indexOfTerm(folded, term, searched);
    if (at < 0) continue;
    const first = blockEnds.findIndex((end) => end > at);
    return blocks.slice(Math.max(0, first - 1), index + 2).join('');
  }
  return line;
}

/** One line of `notes` that opens a few words before the first match, so a narrow row shows it. */
export function excerpt(notes: string, term: Term): string {
  const line = neighbourhood(collapseSpaces(notes).trim(), term);
  const { start, end } = findMatches(line, [term])[0] ?? { start: 0, end: 0 };
  const before = line.slice(0, start).match(LETTERS) ?? [];
  const after = line.slice(end).match(LETTERS) ?? [];
  const lead =
    before.length > EXCERPT_LEAD
      ? `…${before.slice(-EXCERPT_LEAD).join('').replace(/^\S* /, '')}`
      : before.join('');
  const tail = after.slice(0, EXCERPT_TAIL).join('') + (after.length > EXCERPT_TAIL ? '…' : '');
  return lead + line.slice(start, end) + tail;
}

/** Undoes what folding lost ("lumiere", "οδοσ") by spelling `folded` as `text` does. */
export function spellAsIn(text: string, folded: string): string {
  const lowered = text.toLowerCase();
  if (lowered.includes(folded)) return folded;
  const term = anywhere(folded);
  const line = neighbourhood(collapseSpaces(lowered), term);
  const [match] = findMatches(line, [term]);
  const spelling = match ? line.slice(match.start, match.end) : folded;
  return fold(spelling) === folded ? spelling : folded;
}
