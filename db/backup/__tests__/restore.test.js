import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { decodeBackup } from '@/libs/backup/decode';
import { PRIORITIES } from '@/libs/project';
import { projectRules } from '@/libs/validation';
import {
  backUp,
  BROCHURE,
  copies,
  fileOf,
  FIXTURE,
  LOGO,
  MENU,
  restore,
  toBytes,
} from '@/test/backups';
import { fixTheClock, inMinutes, openWith, stored } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { renameCategory } from '../../categories';
import { openDatabase } from '../../open';
import { readProject } from '../../projects';
import { createSearch } from '../../search';
import { createBackup } from '../create';
import { previewRestore, restoreBackup } from '../restore';

fixTheClock();

const NOTHING = { added: 0, updated: 0, addedCategories: 0 };
const [DESIGN] = FIXTURE.categories;

const everything = () => ['projects', 'categories', 'settings', 'revisions'].map(stored);
const later = (project, fields) => ({ ...project, updatedAt: inMinutes(0), ...fields });

async function openRestored(content = FIXTURE) {
  const database = await openDatabase();
  await restore(database, content);
  return database;
}

test('a file of version 1 restores, and is what a backup then writes', async () => {
  expect(await backUp(await openRestored())).toEqual(FIXTURE);
});

test('more records than fit a batch keep their order, and progress climbs to 1', async () => {
  const categories = copies(300, DESIGN).map((one, index) => ({ ...one, name: `C${index}` }));
  const file = { ...fileOf(...copies(620, BROCHURE).reverse()), categories };
  const [decoding, restoring, backingUp] = [jest.fn(), jest.fn(), jest.fn()];
  const database = await openDatabase();
  await restoreBackup(database, await decodeBackup(toBytes(file), decoding), restoring);
  await createBackup(database, backingUp);
  expect(await backUp(database)).toEqual(file);
  for (const onProgress of [decoding, restoring, backingUp]) {
    const fractions = onProgress.mock.calls.flat();
    expect(fractions.length).toBeGreaterThan(2);
    expect([fractions, fractions.at(-1)]).toEqual([fractions.toSorted(), 1]);
  }
});

test('any data that the app stores comes back equal, and a second restore changes nothing', async () => {
  const awkward = fc.constantFrom(...'"\\\0\r\n\t \uFEFF\uFFFF\u2028\u0301\u0640İıßᾳ😀', '\uD83D');
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: awkward }), fc.string());
  const range = {
    min: new Date(1970, 0),
    max: new Date(2999, 11, 31, 23, 59),
    noInvalidDate: true,
  };
  const project = fc
    .record({
      name: text,
      clientName: fc.option(text),
      category: fc.option(fc.oneof(text, fc.constantFrom('Design', 'DESIGN', 'Désign'))),
      priority: fc.constantFrom(...PRIORITIES),
      deadline: fc.date(range).map((date) => date.toISOString()),
      notes: text,
      reminderOffsetMin: fc.constantFrom(null, 0, 60, 1440, 4320),
      completed: fc.boolean(),
      trashed: fc.boolean(),
    })
    .filter((one) => projectRules.safeParse({ ...one, categoryName: one.category }).success);

  let files = 0;
  const property = fc.asyncProperty(fc.array(project), async (projects) => {
    const source = await openWith(projects, `${files++}.db`);
    const original = everything();
    const backup = await decodeBackup(await createBackup(source.database));
    const target = await openDatabase(`${files++}.db`);
    await restoreBackup(target, backup);
    expect(everything()).toEqual(original);
    expect([await restoreBackup(target, backup), everything()]).toEqual([NOTHING, original]);
    closeConnections();
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
});

test('a database of format 1 backs up and restores', async () => {
  const fixture = join(__dirname, '../../../test/fixtures/format-1.db');
  copyFileSync(fixture, join(sqliteHost.directory, 'old.db'));
  const file = await backUp(await openDatabase('old.db'));
  expect(file.projects.length).toBeGreaterThan(3);
  expect(await backUp(await openRestored(file))).toEqual(file);
});

test('the later copy wins, a tie keeps this one, and nothing is deleted', async () => {
  const [untouched, added] = copies(2);
  const database = await openRestored(fileOf(LOGO, MENU, BROCHURE, untouched));
  const newer = later(LOGO, { name: 'Newer', categoryId: null, completedAt: inMinutes(0) });
  const file = fileOf(
    newer,
    { ...MENU, name: 'Tied' },
    { ...BROCHURE, name: 'Older', updatedAt: '2027-01-25T11:59:00+01:00' },
    added,
  );
  const before = everything();
  const counts = { added: 1, updated: 1, addedCategories: 0 };
  expect(await previewRestore(database, await decodeBackup(toBytes(file)))).toEqual(counts);
  expect(everything()).toEqual(before);
  expect(await restore(database, file)).toEqual(counts);
  expect((await backUp(database)).projects).toEqual([newer, MENU, BROCHURE, untouched, added]);
});

test('a project that is here never moves into or out of Trash', async () => {
  const database = await openRestored();
  await restore(
    database,
    fileOf(
      later(LOGO, { notes: 'New', deletedAt: inMinutes(0) }),
      later(BROCHURE, { notes: 'New', deletedAt: null }),
    ),
  );
  expect(stored()).toMatchObject([
    { notes: 'New', deleted_at: null },
    {},
    { notes: 'New', deleted_at: BROCHURE.deletedAt },
  ]);
});

test('categories join by id, then by name, and keep the name that they have here', async () => {
  const { database } = await openWith([{ name: 'Here', category: 'ÉDITION' }]);
  await restore(database, { ...fileOf(), categories: [DESIGN] });
  await renameCategory(database, DESIGN.id, 'Art');
  await restore(database, { ...fileOf(), categories: [{ ...DESIGN, id: 'namesake' }] });

  expect(await restore(database, FIXTURE)).toEqual({ added: 3, updated: 0, addedCategories: 1 });
  expect(stored('categories').map(({ name }) => name)).toEqual([
    'ÉDITION',
    'Art',
    'Design',
    'Unused',
  ]);
  expect(await readProject(database, LOGO.id)).toMatchObject({ categoryName: 'Art' });
  expect(await readProject(database, MENU.id)).toMatchObject({ categoryName: 'ÉDITION' });
  expect((await readFirstPage(createSearch(database), 'art')).counts.all).toBe(1);
});

test('two names that are alike only in upper case stay two categories', async () => {
  const categories = [
    { ...DESIGN, id: 'first', name: 'ᾳ' },
    { ...DESIGN, name: 'αι' },
  ];
  const database = await openRestored({ ...fileOf(LOGO), categories });
  expect(await readProject(database, LOGO.id)).toMatchObject({ categoryName: 'αι' });
});

test('a search that is already prepared finds restored text, and not what it replaced', async () => {
  const database = await openRestored(fileOf(LOGO));
  const search = createSearch(database);
  await search.prepare();
  await restore(database, fileOf(later(LOGO, { notes: 'Zebra' }), MENU));
  const count = async (text) => (await readFirstPage(search, text)).counts.all;
  expect([await count('zebra'), await count('lumiere'), await count('concepts')]).toEqual([
    1, 1, 0,
  ]);
});

test('a reminder’s time is decided again only when its deadline or offset changes', async () => {
  const database = await openRestored(fileOf(LOGO));
  const remindAt = () => new Date(stored()[0].remind_at).toISOString();
  const update = (minute, fields) =>
    restore(database, fileOf({ ...LOGO, updatedAt: inMinutes(minute), ...fields }));
  const morning = '2027-03-05T14:00:00.000Z';
  expect(remindAt()).toBe(morning);

  jest.setSystemTime(Date.parse(morning) + 60_000);
  await update(1, { notes: 'New' });
  expect(remindAt()).toBe(morning);
  await update(2, { reminderOffsetMin: 0 });
  expect(remindAt()).toBe(LOGO.deadline);
  await update(3, { reminderOffsetMin: 0, deadline: BROCHURE.deadline });
  expect(remindAt()).toBe(BROCHURE.deadline);
});

test('a failure at any statement of a restore leaves all of it or none', async () => {
  const database = await openRestored({ ...fileOf(LOGO), categories: [DESIGN] });
  const file = fileOf(later(LOGO, { name: 'Newer' }), ...copies(250));
  const before = everything();

  let failures = 0;
  for (; ; failures++) {
    let statement = 0;
    sqliteHost.around = (_, execute) => {
      if (statement++ === failures) throw new Error('disk I/O error');
      return execute();
    };
    if (await restore(database, file).catch(() => null)) break;
    expect(everything()).toEqual(before);
  }
  sqliteHost.around = (_, execute) => execute();
  expect(failures).toBeGreaterThanOrEqual(8);
  expect(await backUp(database)).toEqual(file);
});
