import { sql, type SQL } from 'drizzle-orm';

import type { Counts, Filter, Order, ProjectSummary, Sort } from '@/libs/project';

import type { Database, Session } from './database';
import {
  countColumns,
  currentTime,
  FILTER_CONDITIONS,
  toCounts,
  unfinished,
  untrashed,
  upcoming,
  type CountColumns,
} from './filters';
import { readRankedPage } from './ranking';
import { projects } from './schema';
import { compiled } from './statements';
import { summaryColumn, toSummaries, type Page, type SummaryRow } from './summaries';
import { holdsTerms, termValues } from './terms';

export type ListView = { filter: Filter; order: Order; terms: readonly string[] };
export type ListPage = { rows: ProjectSummary[]; counts: Counts };

const DUE_SOON_ROWS = 5;

const SORT_COLUMNS: Record<Sort, SQL> = {
  deadline: sql`${projects.done}, ${projects.deadline}, ${projects.seq}`,
  priority: sql`${projects.done}, ${projects.priorityOrder}, ${projects.deadline}, ${projects.seq}`,
  updated: sql`${projects.updatedAt} desc, ${projects.seq} desc`,
};

/** A search reads the index that holds its text; left alone, SQLite would visit every row. */
const source = (termCount: number) =>
  termCount > 0 ? sql`${projects} indexed by projects_search` : projects;

// The inner query sorts keys alone, so only the rows of the page are ever built.
const selectSorted = compiled<[Filter, Sort, number], SummaryRow>(
  (filter, sort, termCount) => sql`
    select ${summaryColumn(termCount)} from ${projects}
    where ${projects.seq} in (
      select ${projects.seq} from ${source(termCount)}
      where ${untrashed} and ${FILTER_CONDITIONS[filter]} and ${holdsTerms(termCount)}
      order by ${SORT_COLUMNS[sort]}
      limit ${sql.placeholder('limit')} offset ${sql.placeholder('offset')})
    order by ${SORT_COLUMNS[sort]}`,
);

const selectCounts = compiled<[number], CountColumns>(
  (termCount) => sql`
    select ${countColumns} from ${source(termCount)} where ${untrashed} and ${holdsTerms(termCount)}`,
);

const selectDueSoon = compiled<[], SummaryRow>(
  () => sql`
    select ${summaryColumn(0)} from ${projects} where ${untrashed} and ${upcoming}
    order by ${SORT_COLUMNS.deadline} limit ${DUE_SOON_ROWS}`,
);

async function readCounts({ run }: Session, termCount: number, values: Record<string, unknown>) {
  const [columns] = await selectCounts(run, [termCount], values);
  return toCounts(columns ?? [0, 0, 0, 0]);
}

/** One page of a list or search, with the count under each filter for the same terms. */
export function readProjects(database: Database, view: ListView, page: Page): Promise<ListPage> {
  const { filter, order, terms } = view;
  return database.read(async (session) => {
    if (order === 'best') return readRankedPage(session, filter, terms, page);
    const values = { ...currentTime(), ...termValues(terms), ...page };
    const rows = await selectSorted(session.run, [filter, order, terms.length], values);
    return { rows: toSummaries(rows), counts: await readCounts(session, terms.length, values) };
  });
}

export function readDashboard(database: Database) {
  return database.read(async (session) => {
    const time = currentTime();
    return {
      counts: await readCounts(session, 0, time),
      dueSoon: toSummaries(await selectDueSoon(session.run, [], time)),
    };
  });
}

/** Whether any status differs between two moments, in either order: clocks can be set back. */
export async function hasDeadlineBetween(database: Database, one: number, other: number) {
  const from = new Date(Math.min(one, other)).toISOString();
  const to = new Date(Math.max(one, other)).toISOString();
  const found = await database.read(({ orm }) =>
    orm
      .select({ seq: projects.seq })
      .from(projects)
      .where(sql`${untrashed} and ${unfinished} and ${projects.deadline} between ${from} and ${to}`)
      .limit(1),
  );
  return found.length > 0;
}
