import { fold } from './search/fold';

/** Two names with the same key are the same category. */
export function categoryKey(name: string): string {
  return fold(name);
}
