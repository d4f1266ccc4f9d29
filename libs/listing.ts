import type { Counts, Filter, Order, ProjectBasics } from './project';
import type { Fact } from './search/facts';
import type { Term } from './search/term';

/** Every category, the projects that have none, or one category. */
export type CategoryChoice = 'all' | 'none' | { id: string };

/** What the Projects screen's controls ask for. An empty phrase is no search. */
export type ListView = { phrase: string; filter: Filter; category: CategoryChoice; order: Order };

export type ResultGroup = 'match' | 'close' | 'guess';

export type ListedProject = ProjectBasics & {
  /** Without a search, every row is a match. */
  group: ResultGroup;
  /** The text that this row was found by. */
  terms: readonly Term[];
  /** The facts that it was found by. */
  facts?: readonly Fact['field'][];
  /** The typed word that a guess leaves out, unless the page's reading names it. */
  leftOut?: string;
  /** The notes, and a term that was found only there. */
  matchedNotes: { text: string; term: Term } | null;
};

/** How a guess understands the phrase. */
export type Reading = { text: string; leftOut?: string };

/** One page of the list: matches, then close matches, then guesses. */
export type ListPage = {
  rows: ListedProject[];
  /** How many rows each chip would list, in the chosen category. */
  counts: Counts;
  /** How many rows All would list with no category chosen. */
  countInAll: number;
  /** How the first guess in the list reads the phrase, or null if the list has no guess. */
  reading: Reading | null;
};
