import { sql, type SQL } from 'drizzle-orm';

import { endOfDate, endOfNext7Days } from '@/libs/dates';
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
  /** The rest of what is due in the next 7 days, and how many of those are due today. */
  moreDue: { count: number; today: number; firstId: string | null };
};

function firstRows(condition: SQL, direction: SQL, limit: number): SQL {
  const order = sql`${projects.deadline} ${direction}, ${projects.seq} ${direction}`;
  return sql`json((
    select ${jsonArray(jsonObject<ProjectBasics>(basicFields), order)} from ${projects}
    where ${projects.seq} in (
      select ${projects.seq} from ${projects} where ${untrashed} and ${condition}
      order by ${order} limit ${limit})))`;
}

type Values = Now & { dayEnd: string; weekEnd: string };

const selectDashboard = compiled<Values, [Json<Dashboard>]>((value) => {
  const dueBy = (end: keyof Values) => sql`
    from ${projects} where ${untrashed} and ${upcoming} and ${projects.deadline} < ${value(end)}`;
  const countMore = (end: keyof Values) =>
    sql`(select max(0, count(*) - ${DUE_SOON_ROWS}) ${dueBy(end)})`;

  const dashboard = jsonObject<Dashboard>({
    counts: sql`json((select ${countsColumn} from ${projects} where ${untrashed}))`,
    overdue: firstRows(FILTER_CONDITIONS.overdue, sql`desc`, OVERDUE_ROWS),
    dueSoon: firstRows(upcoming, sql`asc`, DUE_SOON_ROWS),
    moreDue: jsonObject<Dashboard['moreDue']>({
      count: countMore('weekEnd'),
      today: countMore('dayEnd'),
      firstId: sql`(
        select ${projects.id} ${dueBy('weekEnd')}
        order by ${projects.deadline}, ${projects.seq} limit 1 offset ${DUE_SOON_ROWS})`,
    }),
  });
  return sql`select ${dashboard} as dashboard`;
});

export async function readDashboard(database: Database): Promise<Dashboard> {
  const ends = { dayEnd: endOfDate(Date.now()), weekEnd: endOfNext7Days(Date.now()) };
  const [row] = await database.read(({ run }) =>
    selectDashboard(run, { ...currentTime(), ...ends }),
  );
  return fromJson(row![0]);
}
