import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Project } from '@/libs/project';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonArray, jsonFields, jsonObject, toJson, type Json } from './connection/json';
import { FILTER_CONDITIONS, unfinished, untrashed, type Now } from './filters';
import { reminded } from './reminders';
import { projects } from './schema';

/** The deadlines that one morning's summary covers, as ISO instants in rising order. */
export type Morning = { missedFrom: string; at: string; midnight: string; dueUntil: string };

type Named = Pick<Project, 'name' | 'deadline'>;

/** It counts every unfinished project, and names only those that have a reminder. */
export type MorningNews = {
  /** Which of the mornings asked for this is. */
  index: number;
  today: number;
  afterMidnight: number;
  overdue: number;
  firstDue: Named[];
  lastMissed: Named[];
};

const firstDeadlineFrom = (from: SQL) => sql`(
  select min(${projects.deadline}) from ${projects}
  where ${reminded} and ${projects.deadline} >= ${from})`;

const selectDeadlineDays = compiled<{ from: string; limit: number }, [string]>(
  (value) => sql`
    with recursive days (deadline) as (
      select ${firstDeadlineFrom(sql`${value('from')}`)}
      union all
      select ${firstDeadlineFrom(sql`strftime('%Y-%m-%dT%H:%M:%fZ', days.deadline, '+1 day')`)}
      from days where days.deadline is not null limit ${value('limit')})
    select deadline from days where deadline is not null`,
);

/**
 * Reminded deadlines from `from` on, each the first that is a day or more after the one before.
 * It costs one step in an index for each, however many projects lie between them.
 */
export async function readDeadlineDays(database: Database, from: string, limit: number) {
  const rows = await database.read(({ run }) => selectDeadlineDays(run, { from, limit }));
  return rows.map(([deadline]) => Date.parse(deadline));
}

type NewsValues = { mornings: Json<Morning[]>; mostNames: number; limit: number };

const selectNews = compiled<NewsValues & Now, [Json<MorningNews>]>((value) => {
  const { deadline, name, seq } = projects;
  const morning = jsonFields<Morning>('morning');
  const remindedBetween = (from: keyof Morning, until: keyof Morning) => sql`
    from ${projects} where ${reminded} and ${deadline} >= ${morning(from)} and ${deadline} < ${morning(until)}`;
  const countWhere = (condition: SQL) =>
    sql`(select count(*) from ${projects} where ${untrashed} and ${condition})`;
  const count = (from: SQLWrapper, until: SQL) =>
    countWhere(sql`${unfinished} and ${deadline} >= ${from} and ${deadline} < ${until}`);
  // There may be thousands, so they are counted once, with the first morning as "now".
  const overdueAtFirst = countWhere(FILTER_CONDITIONS.overdue);
  function firstOf(source: SQL, direction: SQL) {
    const order = sql`${deadline} ${direction}, ${seq} ${direction}`;
    return sql`json((
      select ${jsonArray(jsonObject<Named>({ name, deadline }), order)} from ${projects}
      where ${seq} in (select ${seq} ${source} order by ${order} limit ${value('mostNames')})))`;
  }

  const news = jsonObject<MorningNews>({
    index: sql`morning.key`,
    today: count(morning('at'), morning('midnight')),
    afterMidnight: count(morning('midnight'), morning('dueUntil')),
    overdue: sql`${overdueAtFirst} + ${count(value('now'), morning('at'))}`,
    firstDue: firstOf(remindedBetween('at', 'dueUntil'), sql`asc`),
    lastMissed: firstOf(remindedBetween('missedFrom', 'at'), sql`desc`),
  });
  return sql`
    select ${news} from (
      select key, value from json_each(${value('mornings')}) as morning
      where exists (select 1 ${remindedBetween('missedFrom', 'dueUntil')})
      order by key limit ${value('limit')}) as morning
    order by morning.key`;
});

/** The first `limit` of `mornings` that cover a project with a reminder. */
export async function readMorningNews(
  database: Database,
  mornings: Morning[],
  limits: Omit<NewsValues, 'mornings'>,
): Promise<MorningNews[]> {
  const [now] = mornings.map(({ at }) => at).sort();
  if (!now) return [];
  const values = { ...limits, now, mornings: toJson(mornings) };
  const rows = await database.read(({ run }) => selectNews(run, values));
  return rows.map(([row]) => fromJson(row));
}
