import { sql } from 'drizzle-orm';

import type { Database } from './connection/database';
import { unfinished, untrashed } from './filters';
import { projects } from './schema';

/** Whether any status differs between two moments, in either order: clocks can be set back. */
export async function hasDeadlineBetween(database: Database, one: number, other: number) {
  const from = new Date(Math.min(one, other)).toISOString();
  const to = new Date(Math.max(one, other)).toISOString();
  const found = await database.read(({ orm }) =>
    orm
      .select({ seq: projects.seq })
      .from(projects)
      .where(sql`${untrashed} and ${unfinished} and ${projects.deadline} between ${from} and ${to}`)
      .limit(1),
  );
  return found.length > 0;
}
