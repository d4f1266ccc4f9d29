import type { Holders } from './holders';
import { piecesOf } from './spacing';

/** Anything longer is a code, or a sentence in a script without spaces. */
export const LONGEST_WORD = 40;

/** In bytes. Notes have their own, so they never crowd out a name. 5,000 ordinary ones take 7 MB. */
const BUDGETS = { prominent: 9_000_000, notes: 9_000_000 };
/** Past this many projects, each adds its share to the budget for names. */
const BUDGETED_PROJECTS = 5000;

/** What each thing takes at most. Text counts since a word may keep the text it was cut from alive. */
const BYTES = { textLetter: 2, holder: 12, word: 160, wordLetter: 22 };

/** A project's text as stored for search. Notes that are not given count as left out. */
export type ListedText = { prominent: string; notes: string | null };

/** Words tied by single signs, as spaced out: "o ' brien", "5 , 000", "e - mail". */
const COMPOUNDS = / [^ ]+(?: [-'.,/_&:@] [^ ]+)+/g;

// Pairs of letters share a fixed set of slots, so that no script makes the index large.
const SLOTS = 8191;
const ANYWHERE = -2;

/** The slot of the pair at index `at` of `text`, for words that have it at `place`. */
const slotOf = (text: string, at: number, place: number) =>
  ((text.charCodeAt(at) * 97 + text.charCodeAt(at + 1)) * 13 + place) % SLOTS;

/** The distinct words of all projects, each with the revisions that hold it. */
export class WordList {
  /** How many revisions were added, whether or not a project still has them. */
  size = 0;
  /** The revisions with a word that is too long for the list, or with text past its budget. */
  readonly partlyListed: number[] = [];

  private readonly bytesLeft: typeof BUDGETS;
  private readonly holders = new Map<string, number[]>();
  /** "e-mail", under the word "email". */
  private readonly compounds = new Map<string, string[]>();
  private readonly words: string[] = [];
  /** "tax", in the slots of " t", "ta", "ax" and "x ", both at their places and anywhere. */
  private readonly wordsBySlot = new Array<string[] | undefined>(SLOTS);

  constructor(private readonly budgets = BUDGETS) {
    this.bytesLeft = { ...budgets };
  }

  get takesNotes(): boolean {
    return this.bytesLeft.notes > 0;
  }

  add(revision: number, { prominent, notes }: ListedText): void {
    const hasProminent = this.addText(revision, prominent, 'prominent');
    const hasNotes = notes !== null && this.addText(revision, notes, 'notes');
    if (!hasProminent || !hasNotes) this.partlyListed.push(revision);
    if (++this.size > BUDGETED_PROJECTS) {
      this.bytesLeft.prominent += this.budgets.prominent / BUDGETED_PROJECTS;
    }
  }

  /** Returns whether all of `text` was listed. */
  private addText(revision: number, text: string, budget: keyof typeof BUDGETS): boolean {
    if (this.bytesLeft[budget] <= 0) return false;
    let bytes = text.length * BYTES.textLetter;
    let isWhole = true;
    const spellings = text.split(' ');
    const firstCompound = spellings.length;
    text.match(COMPOUNDS)?.forEach((spaced) => spellings.push(spaced.replaceAll(' ', '')));
    spellings.forEach((spelling, index) => {
      const holders = this.holders.get(spelling);
      if (holders) {
        if (holders[holders.length - 1] === revision) return;
        holders.push(revision);
        bytes += BYTES.holder;
      } else if (spelling.length <= LONGEST_WORD) {
        this.addWord(index < firstCompound ? spelling : piecesOf(spelling).join(''), spelling);
        this.holders.set(spelling, [revision]);
        bytes +=
          (BYTES.word + spelling.length * BYTES.wordLetter) * (index < firstCompound ? 1 : 2);
      } else if (index < firstCompound) isWhole = false;
    });
    this.bytesLeft[budget] -= bytes;
    return isWhole;
  }

  private addWord(word: string, spelling: string): void {
    const isKnown = this.has(word);
    if (spelling !== word)
      this.compounds.set(word, [...(this.compounds.get(word) ?? []), spelling]);
    if (isKnown) return;
    this.words.push(word);
    const edged = ` ${word} `;
    for (let at = 0; at <= word.length; at++) {
      for (const place of [at - 1, ANYWHERE]) {
        const words = (this.wordsBySlot[slotOf(edged, at, place)] ??= []);
        if (words[words.length - 1] !== word) words.push(word);
      }
    }
  }

  /** Few words, among which are all with `piece` at `place`. A space stands for a word's edge. */
  private mayHave(piece: string, place: number): string[] {
    let fewest = this.words;
    for (let at = 0; at < piece.length - 1; at++) {
      const words = this.wordsBySlot[slotOf(piece, at, place === ANYWHERE ? place : place + at)];
      if (!words) return [];
      if (words.length < fewest.length) fewest = words;
    }
    return fewest;
  }

  wordsWith(piece: string): string[] {
    return this.mayHave(piece, ANYWHERE).filter((word) => word.includes(piece));
  }

  wordsStarting(piece: string): string[] {
    return this.mayHave(` ${piece}`, -1).filter((word) => word.startsWith(piece));
  }

  /** Few words, among which are all where `piece` starts at an index from `first` to `last`. */
  wordsWithAt(piece: string, first: number, last: number, isEnding: boolean): string[] {
    if (piece.length === 1 && !isEnding) return this.wordsWith(piece);
    return Array.from({ length: last - first + 1 }, (_, step) => first + step).flatMap((place) =>
      this.mayHave(isEnding ? `${piece} ` : piece, place).filter((word) =>
        word.startsWith(piece, place),
      ),
    );
  }

  has(word: string): boolean {
    return this.holders.has(word) || this.compounds.has(word);
  }

  /** The ways in which `word` is written with signs inside it. */
  compoundsOf(word: string): readonly string[] {
    return this.compounds.get(word) ?? [];
  }

  holdersOf(spelling: string): Holders {
    return this.holders.get(spelling) ?? [];
  }
}
