import { useQuery } from '@tanstack/react-query';

import { readSuggestion } from '@/db/near-misses';
import type { Filter } from '@/libs/project';

import { SLOW } from './query-client';
import { useServices } from '../runtime/services';

/** Apart from the list's own query, so that "No matches" never waits for the word list. */
export function useSuggestion(filter: Filter, phrase: string) {
  const { database, vocabulary } = useServices();
  return useQuery({
    queryKey: [SLOW, 'suggestion', filter, phrase],
    throwOnError: false, // A hint that cannot be had is no reason to take the list away.
    queryFn: () => readSuggestion(database, vocabulary, filter, phrase),
  }).data;
}
