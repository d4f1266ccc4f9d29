import { sql, type SQL } from 'drizzle-orm';

import type { Counts, Filter, Order, Sort } from '@/libs/project';

import type { Database, Session } from './connection/database';
import {
  countColumns,
  currentTime,
  FILTER_CONDITIONS,
  toCounts,
  untrashed,
  type CountColumns,
} from './filters';
import { readRankedPage } from './ranking';
import { projects } from './schema';
import { compiled } from './connection/compiled';
import { summaryColumn, toSummaries, type Page, type SummaryRow } from './summaries';
import { holdsTerms, termValues } from './terms';

export type ListView = { filter: Filter; order: Order; terms: readonly string[] };
export type ListPage = { rows: ReturnType<typeof toSummaries>; counts: Counts };

const SORT_COLUMNS: Record<Sort, SQL> = {
  deadline: sql`${projects.done}, ${projects.deadline}, ${projects.seq}`,
  priority: sql`${projects.done}, ${projects.priorityOrder}, ${projects.deadline}, ${projects.seq}`,
  updated: sql`${projects.updatedAt} desc, ${projects.seq} desc`,
};

/** A search reads the index that holds its text; left alone, SQLite would visit every row. */
const source = (termCount: number) =>
  termCount > 0 ? sql`${projects} indexed by projects_search` : projects;

// The inner query sorts keys alone, so only the rows of the page are ever built.
const selectSorted = compiled<Record<string, unknown>, SummaryRow, [Filter, Sort, number]>(
  (_, filter, sort, termCount) => sql`
    select ${summaryColumn(termCount)} from ${projects}
    where ${projects.seq} in (
      select ${projects.seq} from ${source(termCount)}
      where ${untrashed} and ${FILTER_CONDITIONS[filter]} and ${holdsTerms(termCount)}
      order by ${SORT_COLUMNS[sort]}
      limit ${sql.placeholder('limit')} offset ${sql.placeholder('offset')})
    order by ${SORT_COLUMNS[sort]}`,
);

const selectCounts = compiled<Record<string, unknown>, CountColumns, [number]>(
  (_, termCount) => sql`
    select ${countColumns} from ${source(termCount)} where ${untrashed} and ${holdsTerms(termCount)}`,
);

async function readCounts({ run }: Session, termCount: number, values: Record<string, unknown>) {
  const [columns] = await selectCounts(run, values, termCount);
  return toCounts(columns ?? [0, 0, 0, 0]);
}

/** One page of a list or search, with the count under each filter for the same terms. */
export function readProjects(database: Database, view: ListView, page: Page): Promise<ListPage> {
  const { filter, order, terms } = view;
  return database.read(async (session) => {
    if (order === 'best') return readRankedPage(session, filter, terms, page);
    const values = { ...currentTime(), ...termValues(terms), ...page };
    const rows = await selectSorted(session.run, values, filter, order, terms.length);
    return { rows: toSummaries(rows), counts: await readCounts(session, terms.length, values) };
  });
}
