import { getTableColumns, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Backup, ProjectRecord } from '@/libs/backup/format';
import {
  planMerge,
  wouldLoseNotes,
  type Holdings,
  type MergePlan,
  type StoredProject,
} from '@/libs/backup/merge';
import { nameOfCopy } from '@/libs/backup/names';
import { isEmpty } from '@/libs/difference';
import { inBatches, splitProgress, type OnProgress } from '@/libs/progress';
import { reminderTimeAfterWrite } from '@/libs/reminder-time';

import { categoryColumns } from '../categories';
import { compiled } from '../connection/compiled';
import type { Database, Session } from '../connection/database';
import { fromJson, jsonFields, jsonObject, toJson, type Json } from '../connection/json';
import { categories, projects, settings } from '../schema';
import { withSearchColumns } from '../search/indexing';
import { categoryRecordFields, projectRecordFields, readSettingsRecord } from './records';

const BATCH_SIZE = 100;
const PLANNING_SHARE = 0.1;

const COLUMNS = getTableColumns(projects);

type Row = typeof projects.$inferInsert;
type Key = keyof Row;
type ProjectWrite = { before: StoredProject | null; after: ProjectRecord };

const selectByIds = compiled<{ ids: Json<string[]> }, [Json<StoredProject[]>]>((value) => {
  const project = jsonObject<StoredProject>({
    ...projectRecordFields,
    remindAt: projects.remindAt,
  });
  return sql`
    select json_group_array(${project}) from ${projects}
    where ${projects.id} in (select value from json_each(${value('ids')}))`;
});

const upsertProjects = compiled<{ rows: Json<Row[]> }, [], Key[]>((value, ...keys) => {
  const field = jsonFields<Row>('record');
  const column = (key: Key) => sql.identifier(COLUMNS[key].name);
  const changes = keys
    .filter((key) => key !== 'id')
    .map((key) => sql`${column(key)} = excluded.${column(key)}`);
  return sql`
    insert into ${projects} (${sql.join(keys.map(column), sql`, `)})
    select ${sql.join(keys.map(field), sql`, `)} from json_each(${value('rows')}) as record
    order by record.key
    on conflict (${column('id')}) do update set ${sql.join(changes, sql`, `)}`;
});

const selectCategories = ({ orm }: Session) => orm.select(categoryRecordFields).from(categories);

async function readHoldings(session: Session): Promise<Holdings> {
  return {
    categories: await selectCategories(session),
    settings: await readSettingsRecord(session),
    hasProjects: (await session.orm.$count(projects)) > 0,
    async findProjects(ids) {
      const [row] = await selectByIds(session.run, { ids: toJson(ids) });
      return fromJson(row![0]);
    },
  };
}

function withCopyInTrash(write: ProjectWrite): ProjectWrite[] {
  const { before, after } = write;
  if (!before || !wouldLoseNotes({ before, after })) return [write];
  const deletedAt = new Date().toISOString();
  const copy = { ...before, id: randomUUID(), name: nameOfCopy(before.name), deletedAt };
  return [{ before, after: copy }, write];
}

async function writeProjects(session: Session, plan: MergePlan, onProgress?: OnProgress) {
  const held = await selectCategories(session);
  const categoryNames = new Map<string | null, string>(held.map(({ id, name }) => [id, name]));
  const writes: ProjectWrite[] = [
    ...plan.replaced,
    ...plan.added.map((after) => ({ before: null, after })),
  ];

  await inBatches(writes, BATCH_SIZE, onProgress, async (batch) => {
    const now = Date.now();
    const timed = batch.flatMap(withCopyInTrash).map(({ before, after }) => ({
      ...after,
      categoryName: categoryNames.get(after.categoryId) ?? null,
      remindAt: reminderTimeAfterWrite(before, after, now),
    }));
    const rows: Row[] = await withSearchColumns(session, timed);
    const keys = Object.keys(rows[0]!).filter((key): key is Key => key in COLUMNS);
    await upsertProjects(session.run, { rows: toJson(rows) }, ...keys);
  });
}

export function previewRestore(database: Database, backup: Backup, onProgress?: OnProgress) {
  return database.read(async (session) =>
    planMerge(backup, await readHoldings(session), onProgress),
  );
}

/** Plans afresh, since projects may have changed after the preview. Returns what it did. */
export function restoreBackup(database: Database, backup: Backup, onProgress?: OnProgress) {
  return database.write(async (session) => {
    const { orm } = session;
    const [onPlanning, onWriting] = splitProgress(onProgress, PLANNING_SHARE);
    const plan = await planMerge(backup, await readHoldings(session), onPlanning);
    if (!isEmpty(plan.changedSettings)) await orm.update(settings).set(plan.changedSettings);
    await inBatches(plan.addedCategories, BATCH_SIZE, undefined, (batch) =>
      orm
        .insert(categories)
        .values(batch.map((category) => ({ ...category, ...categoryColumns(category.name) }))),
    );
    await writeProjects(session, plan, onWriting);
    return plan;
  });
}
