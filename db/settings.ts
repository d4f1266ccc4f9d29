import { getTableColumns, sql } from 'drizzle-orm';

import { compiled } from './connection/compiled';
import type { Database, Session } from './connection/database';
import { settings } from './schema';

export type Settings = Omit<typeof settings.$inferSelect, 'id' | 'schemaVersion'>;

const COLUMNS = Object.entries(getTableColumns(settings));

// Every reminder pass reads it.
const selectRow = compiled<Record<never, never>, unknown[]>(() => {
  const columns = COLUMNS.map(([, column]) => column);
  return sql`select ${sql.join(columns, sql`, `)} from ${settings}`;
});

async function selectSettings({ run }: Session): Promise<Settings> {
  const [row] = await selectRow(run, {});
  if (!row) throw new Error('The settings row is missing');
  return Object.fromEntries(
    COLUMNS.map(([key, column], index) => [key, column.mapFromDriverValue(row[index])]),
  ) as Settings;
}

export function readSettings(database: Database): Promise<Settings> {
  return database.read(selectSettings);
}

export async function updateSettings(database: Database, changes: Partial<Settings>) {
  await database.write(({ orm }) => orm.update(settings).set(changes).run());
}

/** One statement, so that it cannot undo a switch that the person throws at the same moment. */
export function followPermission(database: Database, isAllowed: boolean): Promise<Settings> {
  const isWanted = sql`${settings.remindersEnabled} or ${settings.offByRefusal}`;
  const changes = {
    permissionAsked: true,
    remindersEnabled: isAllowed && isWanted,
    offByRefusal: !isAllowed && isWanted,
  };
  return database.write(async (session) => {
    await session.orm.update(settings).set(changes);
    return selectSettings(session);
  });
}
