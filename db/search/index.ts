import type { ListPage, ListView } from '@/libs/listing';

import type { Database } from '../connection/database';
import { readProjects } from '../lists';
import type { Page } from '../summaries';

/** The one way to list or search projects. */
export function createSearch(database: Database) {
  return {
    async read({ phrase, filter, order }: ListView, page: Page): Promise<ListPage> {
      const terms = phrase ? [phrase] : [];
      const { rows, counts } = await readProjects(database, { filter, order, terms }, page);
      const listed = rows.map((row) => ({ ...row, group: 'match' as const, terms }));
      return { rows: listed, counts, countInAll: counts.all, reading: null };
    },
    /** Gets ready for a first guess. Never rejects. */
    async prepare(): Promise<void> {},
  };
}

export type Search = ReturnType<typeof createSearch>;
