import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { openDatabaseAsync } from 'expo-sqlite';

import { openWith, projectInput, stored } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { findOrCreateCategory, readCategories } from '../categories';
import { migrate, NewerDatabaseError } from '../connection/migrate';
import { createSqlRunner } from '../connection/statements';
import { readDrafts } from '../drafts';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../open';
import { createProject, readProject } from '../projects';
import * as schema from '../schema';
import { createSearch } from '../search';
import { readSettings } from '../settings';

const FORMATS = MIGRATIONS.map((_, index) => index + 1);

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

// Never regenerate a fixture: each stands for the databases on people's phones.
test.each(FORMATS)('a database of format %d opens whole, and its text is found', async (format) => {
  const fixture = join(__dirname, `../../test/fixtures/format-${format}`);
  const expected = JSON.parse(readFileSync(`${fixture}.json`));
  copyFileSync(`${fixture}.db`, path());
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
  expect(await readDrafts(database)).toEqual(expected.drafts ?? []);
});

describe('the upgrade from format 1', () => {
  // The first two now fold alike, and the last two are alike in upper case.
  const NAMES = ['Учёба', 'Учеба', 'ᾳ', 'αι'];
  const PROJECTS = 250;

  async function upgrade() {
    const connection = await openDatabaseAsync('deadlines.db');
    const run = createSqlRunner(connection);
    await migrate(connection, run, MIGRATIONS.slice(0, 1));
    for (const name of NAMES) await run(`insert into categories values (?1, ?1, ?1, '')`, [name]);
    for (let seq = 1; seq <= PROJECTS; seq++) {
      await run(
        `insert into projects values (?1, ?1, 'Ёлка', 'でざいん', ?2, 'normal', ?3, null, null, null,
           null, ?3, ?3, 0, 0, 0, 0, 0, 0, 0, 0, 'ёлка', 'でざいん', ?2, '٢٠٢٧', '٢٠٢٧')`,
        [seq, NAMES[seq % 2], '2027-03-06T15:00:00.000Z'],
      );
    }
    closeConnections();
    return openDatabase();
  }

  test('refolds every field of every project', async () => {
    const database = await upgrade();
    const search = createSearch(database);
    for (const typed of ['елка', 'デザイン', 'учеба', '2027', 'учбеа']) {
      expect((await readFirstPage(search, typed)).counts.all).toBe(PROJECTS);
    }
    await createProject(database, projectInput({ name: 'Balloon' }));
    expect((await readFirstPage(search, 'baloon')).rows).toMatchObject([{ name: 'Balloon' }]);
  });

  test('keeps every category, and each is still the one that its name finds', async () => {
    const database = await upgrade();
    const find = (name) => database.write((session) => findOrCreateCategory(session, name));
    for (const name of NAMES) expect(await find(name)).toMatchObject({ id: name, name });
    expect((await find('УЧЁБА')).id).toBe('Учёба');
    expect(stored('categories')).toHaveLength(NAMES.length);
  });

  test('ends with the columns and indexes that the schema declares', async () => {
    await upgrade();
    const names = (list) => list.map(({ name }) => name);
    for (const { name, columns, indexes } of Object.values(schema).map(getTableConfig)) {
      expect(names(stored(`pragma_table_xinfo('${name}')`))).toEqual(names(columns));
      const created = names(stored(`pragma_index_list('${name}') where not "unique"`));
      expect(created.sort()).toEqual(indexes.map(({ config }) => config.name).sort());
      for (const { config } of indexes) {
        expect(names(stored(`pragma_index_info('${config.name}')`))).toEqual(names(config.columns));
      }
    }
  });
});

// Babel copies the SQL into a module, and its cache misses a change: `npx jest --clearCache`.
test('the migrations under test are the ones on disk', () => {
  const folder = join(__dirname, '../../drizzle');
  const files = readdirSync(folder)
    .filter((file) => file.endsWith('.sql'))
    .sort();
  expect(MIGRATIONS.flat().filter((step) => typeof step === 'string')).toEqual(
    files.map((file) => readFileSync(join(folder, file), 'utf8')),
  );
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

test('a database from the next version is refused and left as it is', async () => {
  const { database } = await openWith([{ name: 'Logo' }]);
  await database.write(({ run }) =>
    run('update settings set schema_version = schema_version + 1', []),
  );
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
