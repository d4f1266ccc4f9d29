import type { Search } from '@/db/search';
import { FIRST_PAGE } from '@/db/rows';
import type { ListView } from '@/libs/listing';
import { toPhrase } from '@/libs/search/query';

/** What the Projects screen asks for when `typed` is in its field and no control is changed. */
export function readFirstPage(search: Search, typed: string, changes?: Partial<ListView>) {
  const view: ListView = { phrase: toPhrase(typed), filter: 'all', category: 'all', order: 'best' };
  return search.read({ ...view, ...changes }, FIRST_PAGE);
}
