import { createDatabase, type Database } from './connection/database';
import { MIGRATIONS } from './migrations';

/** Opens the app's database, in the newest format. */
export function openDatabase(name = 'deadlines.db'): Promise<Database> {
  return createDatabase(name, MIGRATIONS);
}
