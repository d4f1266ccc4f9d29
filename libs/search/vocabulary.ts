import Fuse from 'fuse.js';

import { WORDS } from './query';

/** Where a word was seen. A lower number makes a likelier correction. */
export const WordSource = { nameOrClient: 0, category: 1, notes: 2 } as const;
type Source = (typeof WordSource)[keyof typeof WordSource];

type Entry = { word: string; letters: number; source: Source; uses: number };

const SHORTEST_WORD = 3;
// With a space at each end, this is the longest pattern that Fuse matches in one piece.
const LONGEST_WORD = 30;
const TWO_EDITS_FROM = 8;
const MOST_CORRECTIONS = 6;
const JOINERS = /['.-]/g;
const JOINED_WORDS = new RegExp(`${WORDS.source}(?:${JOINERS.source}${WORDS.source})*`, 'gu');

/** One bit per letter of the word; letters 32 code units apart share a bit. */
function letterBits(word: string): number {
  let bits = 0;
  for (let index = 0; index < word.length; index++) bits |= 1 << word.charCodeAt(index);
  return bits;
}

function hasAtMostBits(bits: number, most: number): boolean {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

function adjacentSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The distinct words of all projects, for correcting typos. */
export class Vocabulary {
  private readonly entries = new Map<string, Entry>();
  private readonly byLength: Entry[][] = [];
  /** "o'brien" under "obrien": people leave out the marks inside a name. */
  private readonly joined = new Map<string, string>();

  add(foldedText: string, source: Source): void {
    for (const token of (source !== WordSource.notes && foldedText.match(JOINED_WORDS)) || []) {
      const bare = token.replace(JOINERS, '');
      if (bare !== token) this.joined.set(bare, token);
    }
    for (const word of foldedText.match(WORDS) ?? []) {
      const known = this.entries.get(word);
      if (known) {
        known.uses++;
        if (source < known.source) known.source = source;
      } else if (word.length >= SHORTEST_WORD && word.length <= LONGEST_WORD) {
        const entry = { word, letters: letterBits(word), source, uses: 1 };
        this.entries.set(word, entry);
        (this.byLength[word.length] ??= []).push(entry);
      }
    }
  }

  /** The words that `typo` may stand for, likeliest first. */
  corrections(typo: string): string[] {
    // One digit off is another number, not a misspelling.
    if (typo.length < SHORTEST_WORD || typo.length > LONGEST_WORD || /^\d+$/.test(typo)) return [];
    let edits = this.editsTo(typo, 1);
    // Fuse counts two swapped letters as two edits; to a typist they are one slip.
    for (const swapped of adjacentSwaps(typo)) {
      const entry = this.entries.get(swapped);
      if (entry && swapped !== typo) edits.set(entry, 1);
    }
    if (edits.size === 0 && typo.length >= TWO_EDITS_FROM) edits = this.editsTo(typo, 2);
    const joined = this.joined.get(typo);
    const near = [...edits]
      .sort(([a, aEdits], [b, bEdits]) => aEdits - bEdits || a.source - b.source || b.uses - a.uses)
      .slice(0, MOST_CORRECTIONS)
      .map(([entry]) => entry.word);
    return joined ? [joined, ...near] : near;
  }

  private editsTo(typo: string, mostEdits: number): Map<Entry, number> {
    const nearby = this.narrow(typo, mostEdits);
    // The spaces anchor both ends, which makes Fuse compare whole words.
    const pattern = ` ${typo} `;
    const fuse = new Fuse(
      nearby.map(({ word }) => ` ${word} `),
      {
        threshold: (mostEdits + 0.5) / pattern.length,
        ignoreLocation: true,
        ignoreFieldNorm: true,
        isCaseSensitive: true,
        includeScore: true,
      },
    );
    const edits = new Map<Entry, number>();
    for (const { refIndex, score = 0 } of fuse.search(pattern)) {
      const entry = nearby[refIndex];
      if (!entry) continue;
      const lengthGap = Math.abs(entry.word.length - typo.length);
      edits.set(entry, Math.max(Math.round(score * pattern.length), lengthGap));
    }
    return edits;
  }

  /** Fuse is slow per word, so it sees only words whose length and letters could be in reach. */
  private narrow(typo: string, mostEdits: number): Entry[] {
    const letters = letterBits(typo);
    // Any three letters are one change away from some word, so those may only gain a letter.
    const mostLost = typo.length === SHORTEST_WORD ? 0 : mostEdits;
    const nearby: Entry[] = [];
    for (let length = typo.length - mostEdits; length <= typo.length + mostEdits; length++) {
      for (const entry of this.byLength[length] ?? []) {
        if (
          hasAtMostBits(letters & ~entry.letters, mostLost) &&
          hasAtMostBits(entry.letters & ~letters, mostEdits)
        ) {
          nearby.push(entry);
        }
      }
    }
    return nearby;
  }
}
