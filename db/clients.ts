import { sql } from 'drizzle-orm';

import { fold } from '@/libs/search/fold';
import type { KnownName } from '@/libs/suggestions';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { untrashed } from './filters';
import { projects } from './schema';

const selectNames = compiled<Record<never, never>, [string]>(
  () => sql`
    select ${projects.clientName} from ${projects}
    where ${untrashed} and ${projects.clientName} is not null
    group by ${projects.clientName}
    order by max(${projects.updatedAt}) desc, max(${projects.seq}) desc`,
);

/** The clients of untrashed projects, most recent first, each as it was last spelt. */
export async function readClients(database: Database): Promise<KnownName[]> {
  const clients = new Map<string, KnownName>();
  for (const [name] of await database.read(({ run }) => selectNames(run, {}))) {
    const foldedName = fold(name);
    if (!clients.has(foldedName)) clients.set(foldedName, { name, foldedName });
  }
  return [...clients.values()];
}
