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

type Budget = { bytes: number };
/** Makes a new spelling findable, and returns the bytes that it takes. */
type AddNew = (spelling: string) => number;

/** Words tied by single signs, as spaced out: "o ' brien", "5 , 000", "e - mail". */
const COMPOUNDS = / [^ ]+(?: [-'.,/_&:@] [^ ]+)+/g;

// Runs of letters share a fixed set of slots, so that no script makes the index large.
const SLOTS = 8191;

/** The slot of the pair at index `at` of `text`, for words that have it at `place`. */
const slotOf = (text: string, at: number, place: number) =>
  ((text.charCodeAt(at) * 97 + text.charCodeAt(at + 1)) * 53 + place) % SLOTS;

/** The slot of the three letters from `at`, for words that have them anywhere. */
const slotOfTriple = (text: string, at: number) => slotOf(text, at, text.charCodeAt(at + 2));

/** The distinct words of all projects, each with the revisions that hold it. */
export class WordList {
  /** How many revisions were added, whether or not a project still has them. */
  size = 0;
  /** The revisions with a word that is too long for the list, or with text past its budget. */
  readonly partlyListed: number[] = [];

  private readonly left: Record<keyof ListedText, Budget>;
  private readonly holders = new Map<string, number[]>();
  /** "e-mail", under the word "email". */
  private readonly compounds = new Map<string, string[]>();
  private readonly words: string[] = [];
  /** "tax", in the slots of " t", "ta", "ax" and "x " at their places, and of "tax" anywhere. */
  private readonly wordsBySlot = new Array<string[] | undefined>(SLOTS);

  constructor(private readonly budgets = BUDGETS) {
    this.left = { prominent: { bytes: budgets.prominent }, notes: { bytes: budgets.notes } };
  }

  get takesNotes(): boolean {
    return this.left.notes.bytes > 0;
  }

  add(revision: number, { prominent, notes }: ListedText): void {
    const hasProminent = this.addText(revision, prominent, this.left.prominent);
    const hasNotes = notes !== null && this.addText(revision, notes, this.left.notes);
    if (!hasProminent || !hasNotes) this.partlyListed.push(revision);
    if (++this.size > BUDGETED_PROJECTS) {
      this.left.prominent.bytes += this.budgets.prominent / BUDGETED_PROJECTS;
    }
  }

  /** Returns whether every word of `text` was listed. */
  private addText(revision: number, text: string, budget: Budget): boolean {
    if (budget.bytes <= 0) return false;
    budget.bytes -= text.length * BYTES.textLetter;
    const isWhole = this.addSpellings(revision, text.split(' '), budget, this.addWord);
    const compounds = text.match(COMPOUNDS)?.map((spaced) => spaced.replaceAll(' ', ''));
    if (compounds) this.addSpellings(revision, compounds, budget, this.addCompound);
    return isWhole;
  }

  /** Returns whether every spelling was short enough to be listed. */
  private addSpellings(revision: number, spellings: string[], budget: Budget, addNew: AddNew) {
    let isWhole = true;
    for (let index = 0; index < spellings.length; index++) {
      const spelling = spellings[index]!;
      const holders = this.holders.get(spelling);
      if (holders) {
        if (holders[holders.length - 1] === revision) continue;
        holders.push(revision);
        budget.bytes -= BYTES.holder;
      } else if (spelling.length <= LONGEST_WORD) {
        budget.bytes -= addNew(spelling);
        this.holders.set(spelling, [revision]);
      } else isWhole = false;
    }
    return isWhole;
  }

  private readonly addCompound: AddNew = (spelling) => {
    const word = piecesOf(spelling).join('');
    const bytes = this.addWord(word);
    if (spelling !== word) this.compounds.set(word, this.compoundsOf(word).concat(spelling));
    return 2 * bytes;
  };

  private readonly addWord: AddNew = (word) => {
    if (!this.has(word)) {
      this.words.push(word);
      const edged = ` ${word} `;
      for (let at = 0; at <= word.length; at++) {
        this.putInSlot(word, slotOf(edged, at, at - 1));
        if (at < word.length - 2) this.putInSlot(word, slotOfTriple(word, at));
      }
    }
    return BYTES.word + word.length * BYTES.wordLetter;
  };

  private putInSlot(word: string, slot: number): void {
    const words = this.wordsBySlot[slot];
    if (!words) this.wordsBySlot[slot] = [word];
    else if (words[words.length - 1] !== word) words.push(word);
  }

  /** Few words, among which are all with `piece`, at `place` if given. A space is a word's edge. */
  private mayHave(piece: string, place?: number): string[] {
    const isAnywhere = place === undefined;
    let fewest = this.words;
    for (let at = 0; at < piece.length - (isAnywhere ? 2 : 1); at++) {
      const slot = isAnywhere ? slotOfTriple(piece, at) : slotOf(piece, at, place + at);
      const words = this.wordsBySlot[slot];
      if (!words) return [];
      if (words.length < fewest.length) fewest = words;
    }
    return fewest;
  }

  wordsWith(piece: string): string[] {
    return this.mayHave(piece).filter((word) => word.includes(piece));
  }

  wordsStarting(piece: string): string[] {
    return this.mayHave(` ${piece}`, -1).filter((word) => word.startsWith(piece));
  }

  /** Few words, among which are all where `piece` starts at an index from `first` to `last`. */
  wordsWithAt(piece: string, first: number, last: number, isEnding: boolean): string[] {
    let words: string[] = [];
    for (let place = first; place <= last; place++) {
      const few = this.mayHave(isEnding ? `${piece} ` : piece, place);
      words = words.concat(few.filter((word) => word.startsWith(piece, place)));
    }
    return words;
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
