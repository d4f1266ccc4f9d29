import type { SQLiteDatabase } from 'expo-sqlite';

import { NewerDatabaseError } from '@/libs/storage-problem';

import type { RunSql } from './statements';

/** The steps of one transaction: SQL scripts, and JavaScript for what SQL cannot compute. */
export type Migration = (string | ((run: RunSql) => Promise<void>))[];

async function readVersion(connection: SQLiteDatabase): Promise<number> {
  if (!(await connection.getFirstAsync('select 1 from sqlite_schema'))) return 0;
  const row = await connection.getFirstAsync<{ version: number }>(
    'select schema_version as version from settings',
  );
  if (!row) throw new Error('The settings row is missing');
  return row.version;
}

/** Run with foreign keys off: Drizzle's table rebuilds need that, and cannot ask for it inside. */
export async function migrate(
  connection: SQLiteDatabase,
  run: RunSql,
  migrations: Migration[],
): Promise<void> {
  let version = await readVersion(connection);
  if (version > migrations.length) throw new NewerDatabaseError(`Schema version ${version}`);
  for (const steps of migrations.slice(version)) {
    version++;
    await connection.withTransactionAsync(async () => {
      for (const step of steps) {
        await (typeof step === 'string' ? connection.execAsync(step) : step(run));
      }
      await connection.runAsync(
        `insert into settings (id, schema_version) values (1, ?)
         on conflict (id) do update set schema_version = excluded.schema_version`,
        version,
      );
    });
  }
}
