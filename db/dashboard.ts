import { sql, type SQL } from 'drizzle-orm';

import { atHour } from '@/libs/dates';
import type { Counts, ProjectSummary } from '@/libs/project';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonObject, type Json } from './connection/json';
import {
  countsColumn,
  currentTime,
  FILTER_CONDITIONS,
  untrashed,
  upcoming,
  type Now,
} from './filters';
import { projects } from './schema';
import { summaryFields } from './summaries';

const OVERDUE_ROWS = 3;
const DUE_SOON_ROWS = 5;
const WEEK_DAYS = 7;

const selectRows = (condition: SQL, direction: SQL, limit: number) =>
  compiled<Now, [Json<ProjectSummary>]>(
    () => sql`
      select ${jsonObject<ProjectSummary>(summaryFields)} from ${projects}
      where ${untrashed} and ${condition}
      order by ${projects.deadline} ${direction}, ${projects.seq} ${direction} limit ${limit}`,
  );

const selectOverdue = selectRows(FILTER_CONDITIONS.overdue, sql`desc`, OVERDUE_ROWS);
const selectDueSoon = selectRows(upcoming, sql`asc`, DUE_SOON_ROWS);

const selectCounts = compiled<Now & { weekEnd: string }, [Json<Counts>, dueThisWeek: number]>(
  (value) => sql`
    select ${countsColumn}, count(*) filter (where ${upcoming} and ${projects.deadline} < ${value('weekEnd')})
    from ${projects} where ${untrashed}`,
);

export function readDashboard(database: Database, today: number) {
  return database.read(async ({ run }) => {
    const time = currentTime();
    const weekEnd = new Date(atHour(today, 0, WEEK_DAYS + 1)).toISOString();
    const [counts, dueThisWeek] = (await selectCounts(run, { ...time, weekEnd }))[0]!;
    return {
      counts: fromJson(counts),
      /** The most recently missed first. */
      overdue: (await selectOverdue(run, time)).map(([row]) => fromJson(row)),
      dueSoon: (await selectDueSoon(run, time)).map(([row]) => fromJson(row)),
      moreThisWeek: Math.max(0, dueThisWeek - DUE_SOON_ROWS),
    };
  });
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;
