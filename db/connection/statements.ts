import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { reportError } from '@/libs/errors';

export type RunSql = (source: string, params: unknown[]) => Promise<unknown[][]>;

const MOST_PREPARED = 100;

/** Runs SQL to its last row, keeping recent statements prepared. Calls must not overlap. */
export function createSqlRunner(connection: SQLiteDatabase): RunSql {
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(source: string) {
    const statement = prepared.get(source);
    prepared.delete(source);
    // Finalizing a failed statement throws again, and must not hide the first, clearer error.
    await statement?.finalizeAsync().catch(reportError);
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
