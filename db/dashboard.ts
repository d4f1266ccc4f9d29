import { sql, type SQL } from 'drizzle-orm';

import { endOfNext7Days } from '@/libs/dates';
import type { Counts, ProjectBasics } from '@/libs/project';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonArray, jsonObject, type Json } from './connection/json';
import {
  countsColumn,
  currentTime,
  FILTER_CONDITIONS,
  untrashed,
  upcoming,
  type Now,
} from './filters';
import { projects } from './schema';
import { basicFields } from './rows';

const OVERDUE_ROWS = 3;
const DUE_SOON_ROWS = 5;

export type Dashboard = {
  counts: Counts;
  /** The most recently missed first. */
  overdue: ProjectBasics[];
  dueSoon: ProjectBasics[];
  moreThisWeek: number;
};

function firstRows(condition: SQL, direction: SQL, limit: number): SQL {
  const order = sql`${projects.deadline} ${direction}, ${projects.seq} ${direction}`;
  return sql`json((
    select ${jsonArray(jsonObject<ProjectBasics>(basicFields), order)} from ${projects}
    where ${projects.seq} in (
      select ${projects.seq} from ${projects} where ${untrashed} and ${condition}
      order by ${order} limit ${limit})))`;
}

const selectDashboard = compiled<Now & { weekEnd: string }, [Json<Dashboard>]>((value) => {
  const dashboard = jsonObject<Dashboard>({
    counts: sql`json((select ${countsColumn} from ${projects} where ${untrashed}))`,
    overdue: firstRows(FILTER_CONDITIONS.overdue, sql`desc`, OVERDUE_ROWS),
    dueSoon: firstRows(upcoming, sql`asc`, DUE_SOON_ROWS),
    moreThisWeek: sql`(
      select max(0, count(*) - ${DUE_SOON_ROWS}) from ${projects}
      where ${untrashed} and ${upcoming} and ${projects.deadline} < ${value('weekEnd')})`,
  });
  return sql`select ${dashboard} as dashboard`;
});

export async function readDashboard(database: Database): Promise<Dashboard> {
  const weekEnd = endOfNext7Days(Date.now());
  const [row] = await database.read(({ run }) =>
    selectDashboard(run, { ...currentTime(), weekEnd }),
  );
  return fromJson(row![0]);
}
