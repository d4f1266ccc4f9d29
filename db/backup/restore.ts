import { getTableColumns, sql } from 'drizzle-orm';

import type { Backup } from '@/libs/backup/format';
import {
  planMerge,
  type Holdings,
  type MergeCounts,
  type MergedProject,
} from '@/libs/backup/merge';
import { inBatches, type OnProgress } from '@/libs/progress';
import { decideReminderTime } from '@/libs/reminder-time';

import { categoryColumns } from '../categories';
import { compiled } from '../connection/compiled';
import type { Database, Session } from '../connection/database';
import { fromJson, jsonFields, toJson, type Json } from '../connection/json';
import { categories, projects } from '../schema';
import { withSearchColumns } from '../search/indexing';

const BATCH_SIZE = 100;

const COLUMNS = getTableColumns(projects);

type Row = typeof projects.$inferInsert;
type Key = keyof Row;

const selectUpdateTimes = compiled<Record<never, never>, [Json<[id: string, at: string][]>]>(
  () =>
    sql`select json_group_array(json_array(${projects.id}, ${projects.updatedAt})) from ${projects}`,
);

async function readHoldings({ orm, run }: Session): Promise<Holdings> {
  const [row] = await selectUpdateTimes(run, {});
  return {
    updatedAtById: new Map(fromJson(row![0])),
    categories: await orm.select({ id: categories.id, name: categories.name }).from(categories),
  };
}

const column = (key: Key) => sql.identifier(COLUMNS[key].name);
const fromFile = (key: Key) => sql`excluded.${column(key)}`;
const isUnchanged = (key: Key) => sql`${column(key)} is ${fromFile(key)}`;

/** What a project that is already here takes from the file's later copy. */
function mergedValue(key: Key) {
  if (key !== 'remindAt') return fromFile(key);
  // Deciding the time afresh could ring again a reminder that has rung.
  return sql`iif(
    ${isUnchanged('deadline')} and ${isUnchanged('reminderOffsetMin')},
    ${column(key)}, ${fromFile(key)})`;
}

const upsertProjects = compiled<{ rows: Json<Row[]> }, [], Key[]>((value, ...keys) => {
  const field = jsonFields<Row>('record');
  const changes = keys
    .filter((key) => key !== 'id' && key !== 'deletedAt')
    .map((key) => sql`${column(key)} = ${mergedValue(key)}`);
  return sql`
    insert into ${projects} (${sql.join(keys.map(column), sql`, `)})
    select ${sql.join(keys.map(field), sql`, `)} from json_each(${value('rows')}) as record
    order by record.key
    on conflict (${column('id')}) do update set ${sql.join(changes, sql`, `)}`;
});

async function writeProjects(session: Session, batch: MergedProject[]): Promise<void> {
  const now = Date.now();
  const timed = batch.map((project) => ({
    ...project,
    remindAt: decideReminderTime(project, now),
  }));
  const rows: Row[] = await withSearchColumns(session, timed);
  const keys = Object.keys(rows[0]!).filter((key): key is Key => key in COLUMNS);
  await upsertProjects(session.run, { rows: toJson(rows) }, ...keys);
}

export async function previewRestore(database: Database, backup: Backup): Promise<MergeCounts> {
  return planMerge(backup, await database.read(readHoldings)).counts;
}

export function restoreBackup(database: Database, backup: Backup, onProgress?: OnProgress) {
  return database.write(async (session): Promise<MergeCounts> => {
    const plan = planMerge(backup, await readHoldings(session));
    await inBatches(plan.categories, BATCH_SIZE, undefined, (batch) =>
      session.orm
        .insert(categories)
        .values(batch.map((category) => ({ ...category, ...categoryColumns(category.name) }))),
    );
    await inBatches(plan.projects, BATCH_SIZE, onProgress, (batch) =>
      writeProjects(session, batch.map(plan.rehome)),
    );
    return plan.counts;
  });
}
