import bundle from '@/drizzle/migrations';

import type { Migration } from '../connection/migrate';
import { mergeDrafts } from './drafts';
import { decideFutureReminders } from './reminder-times';
import { keyCategories, refoldProjects } from './search-text';

const { m0000, m0001, m0002 } = bundle.migrations;

/**
 * The one at index n takes the database from format n to n + 1. Its JavaScript steps write plain
 * SQL, since `schema.ts` describes only the newest format.
 */
export const MIGRATIONS: Migration[] = [
  [m0000],
  [m0001, keyCategories, refoldProjects, decideFutureReminders],
  [mergeDrafts, m0002],
];
