import type { Database } from './connection/database';
import { settings } from './schema';

export type Settings = Omit<typeof settings.$inferSelect, 'id' | 'schemaVersion'>;

export async function readSettings(database: Database): Promise<Settings> {
  const row = await database.read(({ orm }) => orm.select().from(settings).get());
  if (!row) throw new Error('The settings row is missing');
  return row;
}

export async function updateSettings(database: Database, changes: Partial<Settings>) {
  await database.write(({ orm }) => orm.update(settings).set(changes).run());
}
