import { fillPlaceholders, type Query, type SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type RunSql = (source: string, params: unknown[]) => Promise<unknown[][]>;

const MOST_PREPARED = 100;

/** Runs SQL to its last row, keeping recent statements prepared. Calls must not overlap. */
export function createSqlRunner(connection: SQLiteDatabase): RunSql {
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(source: string) {
    const statement = prepared.get(source);
    prepared.delete(source);
    // Finalizing a failed statement throws again, with a vaguer message than the first time.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return async (source, params) => {
    let statement = prepared.get(source);
    if (!statement) {
      const [oldest] = prepared.keys();
      if (oldest && prepared.size >= MOST_PREPARED) await discard(oldest);
      statement = await connection.prepareAsync(source);
      prepared.set(source, statement);
    }
    try {
      const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
      return await result.getAllAsync();
    } catch (error) {
      await discard(source);
      throw error;
    }
  };
}

const dialect = new SQLiteAsyncDialect();

/**
 * A query whose text is built once per shape, with values passed as placeholders.
 * Without a JIT, building a query with Drizzle can take longer than running it.
 */
export function compiled<Shape extends (string | number)[], Row extends unknown[]>(
  build: (...shape: Shape) => SQL,
) {
  const queries = new Map<string, Query>();
  return (run: RunSql, shape: Shape, values: Record<string, unknown>) => {
    const key = shape.join();
    let query = queries.get(key);
    if (!query) queries.set(key, (query = dialect.sqlToQuery(build(...shape))));
    return run(query.sql, fillPlaceholders(query.params, values)) as Promise<Row[]>;
  };
}
