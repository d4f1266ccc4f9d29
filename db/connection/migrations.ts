import bundle from '@/drizzle/migrations';

import { decideFutureReminders } from '../reminder-upgrade';
import { keyCategories, refoldProjects } from '../search/upgrade';
import type { RunSql } from './statements';

/**
 * An SQL script, or JavaScript for what SQL cannot compute. The JavaScript writes plain SQL, since
 * `schema.ts` describes only the newest format.
 */
export type MigrationStep = string | ((run: RunSql) => Promise<void>);

const { m0000, m0001 } = bundle.migrations;

/** The steps at index n take the database from format n to n + 1, in one transaction. */
export const MIGRATIONS: MigrationStep[][] = [
  [m0000],
  [m0001, keyCategories, refoldProjects, decideFutureReminders],
];
