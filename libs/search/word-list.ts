import { piecesOf } from './spacing';

/** Distinct revisions of projects. One that has since been edited or deleted leads to no row. */
export type Holders = readonly number[];

/** Anything longer is a code, or a sentence in a script without spaces. */
export const LONGEST_WORD = 40;

const CAPACITY = { words: 200_000, holders: 4_000_000 };

/** Words tied by single signs, as spaced out: "o ' brien", "5 , 000", "e - mail". */
const COMPOUNDS = / [^ ]+(?: [-'.,/_&:@] [^ ]+)+/g;

/** The distinct words of all projects, each with the revisions that hold it. */
export class WordList {
  /** How many revisions were added, whether or not a project still has them. */
  size = 0;
  /** The revisions with a word that is too long for the list, or that came when it was full. */
  readonly partlyListed: number[] = [];

  private readonly holders = new Map<string, number[]>();
  private holderCount = 0;
  /** "email" and "e-mail", under the word "email". */
  private readonly spellings = new Map<string, string[]>();
  /** "tax" under " t", "ta", "ax" and "x ". */
  private readonly wordsByPair = new Map<string, string[]>();

  constructor(private readonly capacity = CAPACITY) {}

  add(revision: number, searchText: string): void {
    this.size++;
    const hasRoom =
      this.holders.size < this.capacity.words && this.holderCount < this.capacity.holders;
    const isWhole = hasRoom && this.addSpellings(revision, searchText.split(' '));
    if (!isWhole) this.partlyListed.push(revision);
    const compounds = hasRoom ? searchText.match(COMPOUNDS) : null;
    this.addSpellings(revision, compounds?.map((one) => one.replaceAll(' ', '')) ?? []);
  }

  /** Returns whether every spelling was short enough to be listed. */
  private addSpellings(revision: number, spellings: string[]): boolean {
    let isWhole = true;
    for (const spelling of spellings) {
      const holders = this.holders.get(spelling);
      if (holders) {
        if (holders[holders.length - 1] === revision) continue;
        holders.push(revision);
      } else if (spelling.length > LONGEST_WORD) isWhole = false;
      else this.addFirstHolder(revision, spelling);
      this.holderCount++;
    }
    return isWhole;
  }

  private addFirstHolder(revision: number, spelling: string): void {
    this.holders.set(spelling, [revision]);
    const word = piecesOf(spelling).join('');
    const others = this.spellings.get(word);
    if (others) others.push(spelling);
    else if (word) {
      this.spellings.set(word, [spelling]);
      this.addPairs(word);
    }
  }

  private addPairs(word: string): void {
    const edged = ` ${word} `;
    for (let at = 0; at <= word.length; at++) {
      const pair = edged.slice(at, at + 2);
      const words = this.wordsByPair.get(pair);
      if (!words) this.wordsByPair.set(pair, [word]);
      else if (words[words.length - 1] !== word) words.push(word);
    }
  }

  /** The words that have the rarest pair of `edged`, in which a space stands for a word's edge. */
  private withRarestPair(edged: string): string[] {
    let fewest: string[] | undefined;
    for (let at = 0; at < edged.length - 1; at++) {
      const words = this.wordsByPair.get(edged.slice(at, at + 2));
      if (!words) return [];
      if (!fewest || words.length < fewest.length) fewest = words;
    }
    return fewest ?? [];
  }

  /** `piece` must have two letters or more. */
  wordsWith(piece: string): string[] {
    return this.withRarestPair(piece).filter((word) => word.includes(piece));
  }

  wordsStarting(piece: string): string[] {
    return this.withRarestPair(` ${piece}`).filter((word) => word.startsWith(piece));
  }

  wordsEnding(piece: string): string[] {
    return this.withRarestPair(`${piece} `).filter((word) => word.endsWith(piece));
  }

  /** The ways in which `word` is written, with and without signs inside it. */
  spellingsOf(word: string): readonly string[] {
    return this.spellings.get(word) ?? [];
  }

  holdersOf(spelling: string): Holders {
    return this.holders.get(spelling) ?? [];
  }
}

export function inAny(lists: Holders[]): Holders {
  const [first = [], ...others] = lists.filter(({ length }) => length > 0);
  return others.length > 0 ? [...new Set(first.concat(...others))] : first;
}

export function inEvery(lists: Holders[]): Holders {
  const [shortest = [], ...others] = [...lists].sort((a, b) => a.length - b.length);
  return others.reduce((common, list) => {
    const isCommon = new Set(common);
    return common.length > 0 ? list.filter((revision) => isCommon.has(revision)) : common;
  }, shortest);
}
