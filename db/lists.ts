import { sql, type SQL } from 'drizzle-orm';

import type { ListedProject, ListPage, ListView } from '@/libs/listing';
import type { Counts, Filter, ProjectBasics, Sort } from '@/libs/project';

import { compiled, placeholders } from './connection/compiled';
import type { Session } from './connection/database';
import { fromJson, jsonArray, jsonObject, type Json } from './connection/json';
import {
  chosenCategory,
  countsColumn,
  currentTime,
  FILTER_CONDITIONS,
  inCategory,
  untrashed,
  type ChosenCategory,
  type Now,
} from './filters';
import { projects } from './schema';
import { basicFields, type Page } from './rows';

export const SORT_COLUMNS: Record<Sort, SQL> = {
  deadline: sql`${projects.done}, ${projects.deadline}, ${projects.seq}`,
  priority: sql`${projects.done}, ${projects.priorityOrder}, ${projects.deadline}, ${projects.seq}`,
  updated: sql`${projects.updatedAt} desc, ${projects.seq} desc`,
};

/** The values that every read of a list takes. */
export type ListValues = Now & ChosenCategory & Page;

export function listValues({ category }: ListView, page: Page): ListValues {
  return { ...currentTime(), ...chosenCategory(category), ...page };
}

const paging = placeholders<Page>();

/** Without the cast, SQLite would plan the statement again each time that it is given a limit. */
export const onPage = sql`limit cast(${paging('limit')} as integer) offset ${paging('offset')}`;

type PlainPage = { rows: ProjectBasics[]; counts: Counts; countInAll: number | null };

const selectPage = compiled<ListValues, [Json<PlainPage>], [Filter, Sort, boolean]>(
  (_, filter, sort, hasCategory) => {
    const listed = sql`from ${projects} where ${untrashed} and ${inCategory(hasCategory)}`;
    const rows = jsonArray(jsonObject<ProjectBasics>(basicFields), SORT_COLUMNS[sort]);
    const page = jsonObject<PlainPage>({
      // The inner query sorts keys alone, so only the rows of the page are ever built.
      rows: sql`json((
        select ${rows} from ${projects} where ${projects.seq} in (
          select ${projects.seq} ${listed} and ${FILTER_CONDITIONS[filter]}
          order by ${SORT_COLUMNS[sort]} ${onPage})))`,
      counts: sql`json((select ${countsColumn} ${listed}))`,
      countInAll: hasCategory
        ? sql`(select count(*) from ${projects} where ${untrashed})`
        : sql`null`,
    });
    return sql`select ${page} as page`;
  },
);

const UNSEARCHED = {
  group: 'match',
  terms: [],
  matchedNotes: null,
} satisfies Partial<ListedProject>;

/** One page of the list when nothing is searched for. */
export async function readPlainList(
  { run }: Session,
  view: ListView,
  page: Page,
): Promise<ListPage> {
  const sort = view.order === 'best' ? 'deadline' : view.order;
  const hasCategory = view.category !== 'all';
  const [row] = await selectPage(run, listValues(view, page), view.filter, sort, hasCategory);
  const { rows, counts, countInAll } = fromJson(row![0]);
  return {
    rows: rows.map((project) => Object.assign(project, UNSEARCHED)),
    counts,
    countInAll: countInAll ?? counts.all,
    reading: null,
  };
}

const selectPosition = compiled<{ id: string }, [number], [Sort]>((value, sort) => {
  const keys =
    sort === 'updated' ? sql`${projects.updatedAt}, ${projects.seq}` : SORT_COLUMNS[sort];
  const comeBefore = sort === 'updated' ? sql`>` : sql`<`;
  const project = sql`from ${projects} where ${projects.id} = ${value('id')} and ${untrashed}`;
  return sql`
    select (
      select count(*) from ${projects}
      where ${untrashed} and (${keys}) ${comeBefore} (select ${keys} ${project}))
    ${project}`;
});

/** A project's index in the whole list, or null if it is not listed. */
export async function readPosition({ run }: Session, id: string, sort: Sort) {
  const [row] = await selectPosition(run, { id }, sort);
  return row?.[0] ?? null;
}
