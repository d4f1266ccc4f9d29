import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { reportError } from '@/libs/errors';

import { migrate, type Migration } from './migrate';
import { createSqlRunner, type RunSql } from './statements';

/** The connection, lent to one job at a time. */
export type Session = { orm: SqliteRemoteDatabase; run: RunSql };

export type Connection = { sqlite: SQLiteDatabase; session: Session };

// The rollback journal is SQLite's default. A write-ahead log would keep deleted text.
// The cache, 32 MB at most, keeps the search index in memory between keystrokes.
const PRAGMAS = `
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma cache_size = -32000;`;

/** Opens the file and brings it to the newest format. */
export async function connect(name: string, migrations: Migration[]): Promise<Connection> {
  const sqlite = await openDatabaseAsync(name);
  const run = createSqlRunner(sqlite);
  try {
    // Heeded only by a new file. Larger pages keep most rows of the search index in one piece.
    await sqlite.execAsync('pragma page_size = 16384');
    await migrate(sqlite, run, migrations);
    await sqlite.execAsync(PRAGMAS);
  } catch (error) {
    await sqlite.closeAsync().catch(reportError);
    throw error;
  }

  const orm = drizzle(async (source, params, method) => {
    const rows = await run(source, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  return { sqlite, session: { orm, run } };
}
