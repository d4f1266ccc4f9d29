import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync } from 'expo-sqlite';

import { migrate } from './migrate';
import { createSqlRunner, type RunSql } from './statements';

/** The connection, lent to one read or write at a time. */
export type Session = { orm: SqliteRemoteDatabase; run: RunSql };

export type Database = {
  read<Result>(job: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `job` as one transaction. */
  write<Result>(job: (session: Session) => Promise<Result>): Promise<Result>;
};

// The rollback journal is SQLite's default. A write-ahead log would keep deleted text.
// The cache, 32 MB at most, keeps the search index in memory between keystrokes.
const PRAGMAS = `
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma cache_size = -32000;`;

export async function openDatabase(name = 'deadlines.db'): Promise<Database> {
  const connection = await openDatabaseAsync(name);
  const run = createSqlRunner(connection);
  try {
    // Heeded only by a new file. Larger pages keep most rows of the search index in one piece.
    await connection.execAsync('pragma page_size = 16384');
    await migrate(connection, run);
    await connection.execAsync(PRAGMAS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const orm = drizzle(async (source, params, method) => {
    const rows = await run(source, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const session = { orm, run };

  // Transactions on one connection collide, and a stray read would see uncommitted rows.
  const queue = new Mutex();
  return {
    read: (job) => queue.runExclusive(() => job(session)),
    write: <Result>(job: (session: Session) => Promise<Result>) =>
      queue.runExclusive(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await job(session);
        });
        return result;
      }),
  };
}
