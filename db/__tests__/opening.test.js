import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { openDatabaseAsync } from 'expo-sqlite';

import { NewerDatabaseError } from '@/libs/storage-problem';
import { openWith, projectInput, stored } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { findOrCreateCategory, readCategories } from '../categories';
import { migrate } from '../connection/migrate';
import { createSqlRunner } from '../connection/statements';
import { discardDraft, readDrafts } from '../drafts';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../open';
import { createProject, readProject } from '../projects';
import * as schema from '../schema';
import { createSearch } from '../search';
import { readSettings } from '../settings';

const FORMATS = MIGRATIONS.map((_, index) => index + 1);
const FIXTURES = join(__dirname, '../../test/fixtures');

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
  const fixture = join(FIXTURES, `format-${format}`);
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
  // Format 2's `summaryTimes` was the app's own record, and none of the person's settings.
  const { summaryTimes, ...chosen } = expected.settings;
  expect(await readSettings(database)).toMatchObject(chosen);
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

describe('the upgrade from format 2', () => {
  async function upgradeWith(drafts) {
    copyFileSync(join(FIXTURES, 'format-2.db'), path());
    const run = createSqlRunner(await openDatabaseAsync('deadlines.db'));
    await run('delete from drafts', []);
    for (const { id, projectId, changes } of drafts) {
      await run('insert into drafts values (?, ?, ?)', [id, projectId, JSON.stringify(changes)]);
    }
    closeConnections();
    return openDatabase();
  }

  const [logo, menu] = require('@/test/fixtures/format-2.json').projects.map(({ id }) => id);
  // A draft's id is a time in microseconds.
  const draft = (order, projectId, changes) => ({
    id: 1799290000000000 + order,
    projectId,
    changes,
  });

  test('merges the drafts of each project, the later winning, and keeps those of new ones', async () => {
    const database = await upgradeWith([
      draft(5, logo, { name: 'Third', reminderOffsetMin: null }),
      draft(1, logo, { name: 'First', notes: 'Kept', reminderOffsetMin: 60 }),
      draft(3, logo, { name: 'Second', date: '2027-03-08', time: '' }),
      draft(4, menu, { name: 'Alone' }),
      draft(2, null, { name: 'New' }),
      draft(6, null, { notes: 'Also new' }),
    ]);
    const merged = {
      name: 'Third',
      notes: 'Kept',
      date: '2027-03-08',
      time: '',
      reminderOffsetMin: null,
    };
    expect((await readDrafts(database)).sort((a, b) => a.id - b.id)).toEqual([
      draft(2, null, { name: 'New' }),
      draft(4, menu, { name: 'Alone' }),
      draft(5, logo, merged),
      draft(6, null, { notes: 'Also new' }),
    ]);
    const another = ({ run }) => run(`insert into drafts values (7, ?, '{}')`, [logo]);
    await expect(database.write(another)).rejects.toThrow('UNIQUE');
  });

  test('leaves in the file no copy of a merged draft that is then discarded', async () => {
    const long = (word) => ({ notes: `${word} 😀 `.repeat(1500) });
    const drafts = [draft(1, logo, long('secret')), draft(2, logo, long('private'))];
    const database = await upgradeWith([...drafts, draft(3, logo, { notes: 'short' })]);
    await discardDraft(database, draft(3).id);
    expect(readFileSync(path(), 'latin1').match(/secret|private|short/)?.[0]).toBeUndefined();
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
