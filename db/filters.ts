import { sql, type SQL } from 'drizzle-orm';

import type { CategoryChoice } from '@/libs/listing';
import { byFilter, type Counts, type Filter, type Status } from '@/libs/project';

import { placeholders } from './connection/compiled';
import { jsonObject } from './connection/json';
import { projects } from './schema';

/** The value of the placeholder that every definition here reads. */
export type Now = { now: string };
export const currentTime = (): Now => ({ now: new Date().toISOString() });
const now = placeholders<Now>()('now');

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

/** The count under each filter, of the rows that also meet `condition`. */
export function countsWhere(condition: SQL) {
  return jsonObject<Counts>(
    byFilter(
      (filter) => sql`count(*) filter (where ${condition} and ${FILTER_CONDITIONS[filter]})`,
    ),
  );
}

export const countsColumn = countsWhere(sql`true`);

/** The value of the placeholder that `inCategory` reads. Null stands for no category. */
export type ChosenCategory = { categoryId: string | null };
export const chosenCategory = (choice: CategoryChoice): ChosenCategory => ({
  categoryId: typeof choice === 'string' ? null : choice.id,
});

export function inCategory(isChosen: boolean): SQL {
  const id = placeholders<ChosenCategory>()('categoryId');
  return isChosen ? sql`${projects.categoryId} is ${id}` : sql`true`;
}
