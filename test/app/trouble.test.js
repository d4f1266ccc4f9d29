import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { failSql, openWith, stored, watchSql } from '../data';
import { sqliteHost } from '../node/sqlite';
import { noise, reports } from '../reports';
import * as app from './driver';

/** React logs what a boundary catches. */
const forgiveBoundaryLog = () => noise.splice(0);

/** Overwrites the first page of each table or index whose name is like `names`. */
async function damage(names) {
  const { database } = await openWith([{ name: 'Logo' }]);
  const pages = await database.read(({ run }) =>
    run("select pgoffset, pgsize from dbstat where name like ? and path = '/'", [names]),
  );
  const path = join(sqliteHost.directory, 'deadlines.db');
  const bytes = readFileSync(path);
  for (const [start, size] of pages) bytes.fill(0xff, start, start + size);
  writeFileSync(path, bytes);
}

test('a database that will not open gets a message, and Retry opens it whole', async () => {
  await openWith([{ name: 'Logo' }]);
  const mend = failSql(/sqlite_schema/);
  await app.launch();
  expect([app.sees('Could not open your projects'), app.sees(/disk I\/O/)]).toEqual([true, false]);
  await app.press('Show details');
  expect(app.sees(/^Error: disk I\/O error/)).toBe(true);
  expect(reports).toEqual([expect.stringContaining('disk I/O error')]);
  mend();
  await app.press('Retry');
  expect((await app.tileCounts()).total).toBe(1);
});

test('a database from a newer version asks for an update', async () => {
  const { database } = await openWith();
  await database.write(({ run }) => run('update settings set schema_version = 99', []));
  await app.launch();
  expect([app.sees('Update the app'), app.sees('Retry')]).toEqual([true, true]);
});

test.each([
  ['at launch', 'sqlite_schema'],
  ['by a screen', 'projects%'],
])('damage that is found %s is called damage', async (_, names) => {
  await damage(names);
  await app.launch();
  expect(app.sees('Your saved data is damaged')).toBe(true);
  expect(app.sees(/not affected|free space/)).toBe(false);
  forgiveBoundaryLog();
});

test('a launch makes up a wipe that was skipped, and the next has none to do', async () => {
  const { database } = await openWith();
  await database.write(({ run }) => run('update settings set wipe_pending = 1', []));
  const wipes = watchSql(/^vacuum/);
  await app.launch();
  await app.quit();
  await app.launch();
  expect([wipes.length, stored('settings')[0].wipe_pending]).toEqual([1, 0]);
});

test('an unknown route offers a way back', async () => {
  await app.launch([], '/nowhere');
  await app.press('Go to Dashboard');
  expect(app.sees('No projects yet')).toBe(true);
});

test.each([
  ['Retry', 'Mark complete'],
  ['Go to Dashboard', 'Due soon'],
])('a screen that fails to render offers %s', async (action, landmark) => {
  await app.launch([{ name: 'Logo' }], '/projects');
  const mend = failSql(/ as project from/);
  await app.openRow('Logo');
  expect(app.sees('Something went wrong')).toBe(true);
  await app.press('Show details');
  expect(app.sees(/Error: disk I\/O error/)).toBe(true);
  mend();
  await app.press(action);
  expect(app.sees(landmark)).toBe(true);
  forgiveBoundaryLog();
});

test('a refresh that fails keeps the screen, says so, and can be retried', async () => {
  await app.launch([{ name: 'Logo' }, { name: 'Shop' }], '/projects');
  const mend = failSql(/json_object(?!.* as project from)/s);
  await app.tick('Logo');
  expect([app.rowNames(), app.sees('Could not load the latest changes')]).toEqual([
    ['Logo', 'Shop'],
    true,
  ]);
  mend();
  await app.press('Retry');
  expect(app.rowNames()).toEqual(['Shop', 'Logo']);
});
