import { readClients } from '@/db/clients';
import { readDashboard } from '@/db/dashboard';
import { hasRemindedDeadline } from '@/db/reminders';
import { fixTheClock, inDays, NOW, numbered, openWith, watchSql } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { sqliteHost } from '@/test/node/sqlite';

import { launch, march } from './harness';

fixTheClock();

let database;

beforeEach(async () => {
  phone.permission = 'granted';
  const fields = (index) => ({ deadline: inDays(1.5 + index / 4), reminderOffsetMin: 1440 });
  ({ database } = await openWith(numbered(250, fields)));
});

/** By then, reminders and a summary are in the tray. */
async function closeUntilTomorrow() {
  phone.isForeground = false;
  await phone.runUntil(march('4 12:00'));
}

test('a launch with 250 reminders takes at most 220 calls and 15 statements', async () => {
  const statements = watchSql(/./);
  for (const prepare of [() => undefined, closeUntilTomorrow]) {
    await prepare();
    await launch(database);
    expect(phone.alarms).toHaveLength(phone.isAndroid ? 201 : 61);
    expect(phone.calls.filter((name) => name === 'getPermissionsAsync')).toHaveLength(1);
    expect(phone.calls.splice(0).length).toBeLessThanOrEqual(220);
    expect(statements.splice(0).length).toBeLessThanOrEqual(15);
  }
});

test('a pass that finds nothing to change writes nothing', async () => {
  await launch(database);
  await closeUntilTomorrow();
  const reminders = await launch(database);
  const writes = watchSql(/^\s*update/);
  await reminders.reconcile();
  expect(writes).toEqual([]);
});

test('neither a pass, the Dashboard nor the client chips walk the projects table', async () => {
  const statements = watchSql(/projects/);
  await launch(database);
  await closeUntilTomorrow();
  await launch(database);
  await hasRemindedDeadline(database);
  const [connection] = sqliteHost.connections;
  const scans = () =>
    statements
      .splice(0)
      .flatMap((statement) => connection.prepare(`explain query plan ${statement}`).all())
      .flatMap(({ detail }) => (detail.startsWith('SCAN projects') ? detail : []));
  expect(statements.length).toBeGreaterThan(10);
  expect(scans()).toEqual([]);

  await readDashboard(database, NOW);
  await readClients(database);
  expect(scans()).not.toContain('SCAN projects');
});
