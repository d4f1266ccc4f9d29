import { Mutex } from 'async-mutex';

import { reportError } from '@/libs/errors';
import { Refusal } from '@/libs/refusal';

import { connect, type Connection, type Session } from './connect';
import type { Migration } from './migrate';
import { claimStorage, FAILED_WRITE_BREAKS_CONNECTION } from './storage';

export type { Session };

type Job<Result> = (session: Session) => Promise<Result>;

export type Database = {
  read<Result>(job: Job<Result>): Promise<Result>;
  /** Runs `job` as one transaction. */
  write<Result>(job: Job<Result>): Promise<Result>;
  /** For upkeep of the file that SQLite refuses inside a transaction. */
  maintain(job: Job<void>): Promise<void>;
};

export async function createDatabase(name: string, migrations: Migration[]): Promise<Database> {
  await claimStorage(name);
  let connection: Connection | null = await connect(name, migrations);

  // Transactions on one connection collide, and a stray read would see uncommitted rows.
  const queue = new Mutex();
  const inTurn = <Result>(job: (connection: Connection) => Promise<Result>) =>
    queue.runExclusive(async () => job((connection ??= await connect(name, migrations))));

  const changeFile = <Result>(job: (connection: Connection) => Promise<Result>) =>
    inTurn(async (current) => {
      try {
        return await job(current);
      } catch (error) {
        if (FAILED_WRITE_BREAKS_CONNECTION && !(error instanceof Refusal)) {
          // Closing rolls back what was half done, and the next job connects afresh.
          connection = null;
          await current.sqlite.closeAsync().catch(reportError);
        }
        throw error;
      }
    });

  return {
    read: (job) => inTurn(({ session }) => job(session)),
    write: <Result>(job: Job<Result>) =>
      changeFile(async ({ sqlite, session }) => {
        let result!: Result;
        await sqlite.withTransactionAsync(async () => {
          result = await job(session);
        });
        return result;
      }),
    maintain: (job) => changeFile(({ session }) => job(session)),
  };
}
