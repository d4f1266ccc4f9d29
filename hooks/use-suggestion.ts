import { useQuery } from '@tanstack/react-query';

import { readSuggestion } from '@/db/near-misses';
import type { Filter } from '@/libs/project';

import { STORED } from './query-client';
import { useServices } from './services';

/** Apart from the list's own query, so that "No matches" never waits for the word list. */
export function useSuggestion(filter: Filter, phrase: string) {
  const { database, vocabulary } = useServices();
  return useQuery({
    queryKey: [STORED, 'suggestion', filter, phrase],
    queryFn: () => readSuggestion(database, vocabulary, filter, phrase),
  }).data;
}
