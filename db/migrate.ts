import type { SQLiteDatabase } from 'expo-sqlite';

import bundle from '@/drizzle/migrations';

export class NewerDatabaseError extends Error {}

const scripts: Record<string, string> = bundle.migrations;

/** The script at index n takes the database from version n to n + 1. */
export const MIGRATIONS = Object.entries(scripts)
  .sort(([a], [b]) => (a < b ? -1 : 1))
  .map(([, script]) => script);

async function readVersion(connection: SQLiteDatabase): Promise<number> {
  if (!(await connection.getFirstAsync('select 1 from sqlite_schema'))) return 0;
  const row = await connection.getFirstAsync<{ version: number }>(
    'select schema_version as version from settings',
  );
  if (!row) throw new Error('The settings row is missing');
  return row.version;
}

/** Run with foreign keys off: Drizzle's table rebuilds need that, and cannot ask for it inside. */
export async function migrate(connection: SQLiteDatabase, migrations = MIGRATIONS): Promise<void> {
  let version = await readVersion(connection);
  if (version > migrations.length) throw new NewerDatabaseError(`Schema version ${version}`);
  for (const script of migrations.slice(version)) {
    version++;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(script);
      await connection.runAsync(
        `insert into settings (id, schema_version) values (1, ?)
         on conflict (id) do update set schema_version = excluded.schema_version`,
        version,
      );
    });
  }
}
