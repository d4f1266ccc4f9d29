import { count, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { encodeBackup, encodeRecords } from '@/libs/backup/encode';
import type { CategoryRecord, ProjectRecord } from '@/libs/backup/format';
import type { OnProgress } from '@/libs/progress';

import { compiled } from '../connection/compiled';
import type { Database, Session } from '../connection/database';
import { jsonObject } from '../connection/json';
import { categories, projects } from '../schema';
import { categoryRecordFields, projectRecordFields, readSettingsRecord } from './records';

const BATCH_SIZE = 250;

/** Makes a reader of a whole table, oldest row first. SQLite writes the JSON, off this thread. */
function tableReader(table: SQLiteTable, record: SQL) {
  const selectBatch = compiled<{ after: number }, [rowId: number, record: string]>(
    (value) => sql`
      select rowid, ${record} from ${table}
      where rowid > ${value('after')} order by rowid limit ${BATCH_SIZE}`,
  );

  return async ({ orm, run }: Session, onProgress?: OnProgress) => {
    const { total } = (await orm.select({ total: count() }).from(table).get())!;
    const runs: Uint8Array[] = [];
    for (let done = 0, after = 0; done < total;) {
      const rows = await selectBatch(run, { after });
      runs.push(encodeRecords(rows.map(([, json]) => json)));
      [after] = rows.at(-1)!;
      done += rows.length;
      await onProgress?.(done / total);
    }
    return runs;
  };
}

const readCategoryRecords = tableReader(
  categories,
  jsonObject<CategoryRecord>(categoryRecordFields),
);
const readProjectRecords = tableReader(projects, jsonObject<ProjectRecord>(projectRecordFields));

/** The bytes of a backup file. One read, so that no write falls between two batches. */
export function createBackup(database: Database, onProgress?: OnProgress) {
  return database.read(async (session) =>
    encodeBackup(
      {
        settings: await readSettingsRecord(session),
        categories: await readCategoryRecords(session),
        projects: await readProjectRecords(session, onProgress),
      },
      new Date(),
    ),
  );
}
