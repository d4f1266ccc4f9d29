import { sql, type SQL } from 'drizzle-orm';

import { byFilter, FILTERS, type Counts, type Filter, type Status } from '@/libs/project';

import { jsonObject } from './connection/json';
import { projects } from './schema';

const now = sql.placeholder('now');

/** The value of the placeholder that every definition here reads. */
export type Now = { now: string };
export const currentTime = (): Now => ({ now: new Date().toISOString() });

export const untrashed = sql`${projects.deletedAt} is null`;
export const unfinished = sql`${projects.done} = 0`;

/** The one definition of each filter, behind tiles, chips, lists, search and the status badge. */
export const FILTER_CONDITIONS: Record<Filter, SQL> = {
  all: sql`true`,
  completed: sql`${projects.done} = 1`,
  urgent: sql`${unfinished} and ${projects.priority} = 'urgent'`,
  overdue: sql`${unfinished} and ${projects.deadline} < ${now}`,
};

export const upcoming = sql`${unfinished} and ${projects.deadline} >= ${now}`;

export const status = sql<Status>`case
  when ${FILTER_CONDITIONS.completed} then 'completed'
  when ${FILTER_CONDITIONS.overdue} then 'overdue'
  else 'active' end`;

export const countsColumn = jsonObject<Counts>(
  byFilter((filter) => sql`count(*) filter (where ${FILTER_CONDITIONS[filter]})`),
);

export type CountColumns = [all: number, completed: number, urgent: number, overdue: number];

export const countColumns = sql.join(
  FILTERS.map((filter) => sql`count(*) filter (where ${FILTER_CONDITIONS[filter]})`),
  sql`, `,
);

export function toCounts([all, completed, urgent, overdue]: CountColumns): Counts {
  return { all, completed, urgent, overdue };
}
