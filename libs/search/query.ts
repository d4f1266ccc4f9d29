import { fold } from './fold';

export const MAX_QUERY_LENGTH = 200;

/** What typed text searches for. An empty phrase is no search. */
export function toPhrase(typed: string): string {
  return fold(typed.slice(0, MAX_QUERY_LENGTH));
}
