import { causesOf } from './errors';

export class NewerDatabaseError extends Error {}
export class OpenElsewhereError extends Error {}

export type StorageProblem = 'newer-version' | 'open-elsewhere' | 'damaged';

// SQLite's own words, since expo-sqlite passes on no result code in a browser.
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** What is wrong with the database, if that is what `error` is about. */
export function diagnose(error: unknown): StorageProblem | null {
  if (error instanceof NewerDatabaseError) return 'newer-version';
  if (error instanceof OpenElsewhereError) return 'open-elsewhere';
  return DAMAGE.test(String(causesOf(error).at(-1))) ? 'damaged' : null;
}
