import { sql } from 'drizzle-orm';

import type { Database } from './connection/database';
import { settings } from './schema';

export type Settings = Omit<typeof settings.$inferSelect, 'id' | 'schemaVersion'>;

function theRow([row]: Settings[]): Settings {
  if (!row) throw new Error('The settings row is missing');
  return row;
}

export async function readSettings(database: Database): Promise<Settings> {
  return theRow(await database.read(({ orm }) => orm.select().from(settings).all()));
}

export async function updateSettings(database: Database, changes: Partial<Settings>) {
  await database.write(({ orm }) => orm.update(settings).set(changes).run());
}

/** One statement, so that it cannot undo a switch that the person throws at the same moment. */
export async function followPermission(database: Database, isAllowed: boolean): Promise<Settings> {
  const isWanted = sql`${settings.remindersEnabled} or ${settings.offByRefusal}`;
  const changes = {
    permissionAsked: true,
    remindersEnabled: isAllowed && isWanted,
    offByRefusal: !isAllowed && isWanted,
  };
  return theRow(
    await database.write(({ orm }) => orm.update(settings).set(changes).returning().all()),
  );
}
