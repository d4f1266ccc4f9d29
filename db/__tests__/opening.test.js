import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';

import { openWith, stored } from '@/test/data';
import expected from '@/test/fixtures/format-1.json';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { readCategories } from '../categories';
import { openDatabase } from '../connection/database';
import { migrate, NewerDatabaseError } from '../connection/migrate';
import { MIGRATIONS } from '../connection/migrations';
import { createSqlRunner } from '../connection/statements';
import { readProject } from '../projects';
import { createSearch } from '../search';
import { readSettings } from '../settings';

const path = () => join(sqliteHost.directory, 'deadlines.db');

test('a fresh install has reminders on, one day before, and nothing asked', async () => {
  expect(await readSettings(await openDatabase())).toMatchObject({
    id: 1,
    schemaVersion: MIGRATIONS.length,
    remindersEnabled: true,
    defaultReminderOffsetMin: 1440,
    permissionAsked: false,
    exactAlarmsOffered: false,
  });
});

// Never regenerate the fixture: it stands for the databases on people's phones.
test('a database of format 1 opens whole, and its text is still found', async () => {
  copyFileSync(join(__dirname, '../../test/fixtures/format-1.db'), path());
  const database = await openDatabase();
  expect(stored()).toHaveLength(expected.projects.length);
  for (const project of expected.projects) {
    expect(await readProject(database, project.id)).toMatchObject(project);
    for (const text of [
      project.name,
      project.clientName,
      project.categoryName,
      project.notes,
    ].filter(Boolean)) {
      const { rows } = await readFirstPage(createSearch(database), text);
      expect(rows.some(({ id }) => id === project.id)).toBe(project.deletedAt === null);
    }
  }
  expect((await readCategories(database)).map(({ name }) => name)).toEqual(expected.categories);
  expect(await readSettings(database)).toMatchObject(expected.settings);
});

test('a failed migration keeps the last version, and the next launch goes on from there', async () => {
  await openWith([{ name: 'Logo' }]);
  const connection = await openDatabaseAsync('deadlines.db');
  const run = createSqlRunner(connection);
  const [second, third] = ['create table second (a)', 'create table third (a)'];
  await expect(
    migrate(connection, run, [...MIGRATIONS, [second], [third, () => run('nonsense', [])]]),
  ).rejects.toThrow();
  expect(stored('settings')[0].schema_version).toBe(MIGRATIONS.length + 1);
  await migrate(connection, run, [...MIGRATIONS, [second], [third]]);
  expect([stored('third'), stored().length]).toEqual([[], 1]);
});

test('a database from a newer version is refused and left as it is', async () => {
  const { database } = await openWith([{ name: 'Logo' }]);
  await database.write(({ run }) => run('update settings set schema_version = 99', []));
  closeConnections();
  const before = readFileSync(path());
  await expect(openDatabase()).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(path()).equals(before)).toBe(true);
});

test('a file that is no database is refused and left as it is', async () => {
  const garbage = 'not a database '.repeat(1000);
  writeFileSync(path(), garbage);
  await expect(openDatabase()).rejects.toThrow('not a database');
  expect(readFileSync(path(), 'utf8')).toBe(garbage);
});
