import { wordsOf } from './spacing';

/** Revisions of projects. One that has since been edited or deleted leads to no row. */
export type Holders = readonly number[];

// With a space at each end, this is the longest pattern that Fuse matches in one piece.
export const LONGEST_WORD = 30;

const CAPACITY = { words: 200_000, holders: 4_000_000 };

/** Words tied by single signs, as spaced out: "o ' brien", "5 , 000", "e - mail". */
const COMPOUNDS = / [^ ]+(?: [-'.,/_&:@] [^ ]+)+/g;
// Besides the line break between two fields, only a sign has no word in it.
const lettersOf = (spelling: string) => wordsOf(spelling).join('');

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
  /** Every word between spaces. Without a JIT, `indexOf` here is far quicker than any loop. */
  private words = ' ';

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
    new Set(spellings).forEach((spelling) => {
      const holders = this.holders.get(spelling);
      if (holders) holders.push(revision);
      else if (spelling.length > LONGEST_WORD) isWhole = false;
      else this.addFirstHolder(revision, spelling);
      this.holderCount++;
    });
    return isWhole;
  }

  private addFirstHolder(revision: number, spelling: string): void {
    this.holders.set(spelling, [revision]);
    const word = lettersOf(spelling);
    const others = this.spellings.get(word);
    if (others) others.push(spelling);
    else if (word) {
      this.spellings.set(word, [spelling]);
      this.words += `${word} `;
    }
  }

  /** The words that contain `piece`, in which a space stands for a word's edge. */
  wordsWith(piece: string, most = Infinity): string[] {
    const { words } = this;
    const found: string[] = [];
    const skipped = piece.startsWith(' ') ? 1 : 0;
    for (let at = words.indexOf(piece); at >= 0 && found.length < most;) {
      const end = words.indexOf(' ', at + skipped);
      found.push(words.slice(words.lastIndexOf(' ', at) + 1, end));
      at = words.indexOf(piece, end);
    }
    return found;
  }

  /** The ways in which `word` is written, with and without signs inside it. */
  spellingsOf(word: string): readonly string[] {
    return this.spellings.get(word) ?? [];
  }

  holdersOf(spelling: string): Holders {
    return this.holders.get(spelling) ?? [];
  }
}

/** May name a revision more than once. */
export const inAny = (lists: Holders[]): Holders => ([] as number[]).concat(...lists);

/** Names each revision once. */
export function inEvery(lists: Holders[]): Holders {
  const [shortest, ...others] = [...lists].sort((a, b) => a.length - b.length);
  let common = new Set(shortest);
  for (const list of others) {
    if (common.size > 0) common = new Set(list.filter(Set.prototype.has, common));
  }
  return [...common];
}
