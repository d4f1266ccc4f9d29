import type { ListView } from '@/libs/listing';
import { narrow } from '@/libs/search/candidates';
import { wordsOf } from '@/libs/search/spacing';
import type { WordList } from '@/libs/search/word-list';
import type { Word } from '@/libs/search/words';

import type { Session } from '../connection/database';
import type { Page } from '../rows';
import { rank, type Ranked, type Sought } from './ranking';
import { scan } from './scan';

/** A search, with its phrase read into words, and what it runs on. */
export type Query = {
  session: Session;
  view: ListView;
  words: Word[];
  withFactHolders: (words: Word[]) => Promise<Word[]>;
};

/** The matches and close matches. Without a word list, every project's text is read. */
export async function readMatches(
  query: Query,
  list: WordList | null,
  page: Page,
): Promise<Ranked> {
  const { session, view } = query;
  const typed = await query.withFactHolders(query.words);
  const { words, candidates } = list ? narrow(list, typed) : { words: typed };
  const mayBeClose = words.some(({ meanings }) =>
    meanings.some(({ terms, fact }) => fact || terms[0]!.text !== view.phrase),
  );
  // The list is exact about a run of letters and digits, unless it has left text out.
  const isListExact = list?.partlyListed.length === 0 && wordsOf(view.phrase)[0] === view.phrase;
  const areAllMatches = !mayBeClose && (!candidates || isListExact);
  const sought: Sought = { view, words: mayBeClose ? words : [], group: 'close', areAllMatches };
  if (candidates) return rank(session, sought, candidates, page);

  const scanned = await scan(session, view, sought.words, page);
  return { ...(await rank(session, sought, scanned.candidates, page)), ...scanned.totals };
}
