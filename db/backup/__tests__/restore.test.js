import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { decodeBackup } from '@/libs/backup/decode';
import { describeNoChange, describePlan, describeResult } from '@/libs/backup/describe';
import { PRIORITIES } from '@/libs/project';
import { projectRules } from '@/libs/validation';
import {
  backUp,
  BROCHURE,
  copies,
  DEFAULT_SETTINGS,
  fileOf,
  FIXTURE,
  LOGO,
  MENU,
  restore,
  toBytes,
  WITH_SETTINGS,
} from '@/test/backups';
import { fixTheClock, inMinutes, openWith, stored } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { renameCategory } from '../../categories';
import { keepDraft } from '../../drafts';
import { openDatabase } from '../../open';
import { readProject, setCompleted } from '../../projects';
import { createSearch } from '../../search';
import { updateSettings } from '../../settings';
import { createBackup } from '../create';
import { previewRestore, restoreBackup } from '../restore';

fixTheClock();

const [DESIGN] = FIXTURE.categories;

const everything = () => ['projects', 'categories', 'settings', 'revisions'].map(stored);
const later = (project, fields) => ({ ...project, updatedAt: inMinutes(0), ...fields });

async function openRestored(content = FIXTURE) {
  const database = await openDatabase();
  await restore(database, content);
  return database;
}

const preview = async (database, content) =>
  previewRestore(database, await decodeBackup(toBytes(content)));

test('a file of version 1 restores, and is what a backup then writes', async () => {
  expect(await backUp(await openRestored())).toEqual({ ...FIXTURE, settings: DEFAULT_SETTINGS });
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
    expect([describePlan(await restoreBackup(target, backup)), everything()]).toEqual([
      null,
      original,
    ]);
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
  const plan = await preview(database, file);
  expect(everything()).toEqual(before);
  expect(await restore(database, file)).toEqual(plan);
  expect((await backUp(database)).projects).toEqual([newer, MENU, BROCHURE, untouched, added]);
});

test('a project that is here never moves into or out of Trash', async () => {
  const database = await openRestored();
  await restore(
    database,
    fileOf(
      later(LOGO, { name: 'New', deletedAt: inMinutes(0) }),
      later(BROCHURE, { name: 'New', deletedAt: null }),
    ),
  );
  expect(stored()).toMatchObject([
    { name: 'New', deleted_at: null },
    {},
    { name: 'New', deleted_at: BROCHURE.deletedAt },
  ]);
});

describe('notes that a later version lacks', () => {
  test.each([
    ['live', LOGO],
    ['in Trash', BROCHURE],
  ])('go to Trash in one whole copy of a project that is %s', async (_, project) => {
    const database = await openRestored(fileOf(project));
    const newer = later(project, { name: 'Newer', priority: 'urgent', notes: 'Other words' });
    await restore(database, fileOf(newer));
    await restore(database, fileOf(newer));
    const name = `${project.name} (before restore)`;
    const copy = { ...project, id: expect.any(String), name, deletedAt: inMinutes(0) };
    expect((await backUp(database)).projects).toEqual([newer, copy]);
  });

  test.each([
    ['', 'Anything', 0],
    [' \n', '', 0],
    ['Call Ann', 'First: Call Ann\nThen Bo', 0],
    ['One\nTwo', 'One\r\nTwo \r\n', 0],
    ['Call Ann', '', 1],
    ['Call Ann\nThen Bo', 'Call Ann', 1],
    ['Call Ann', 'call ann', 1],
    ['Steps\n  indented', 'Steps\nindented', 1],
  ])('%j here and %j in the file make %d copies', async (here, inFile, count) => {
    const database = await openRestored(fileOf({ ...LOGO, notes: here }));
    await restore(database, fileOf(later(LOGO, { notes: inFile })));
    expect(stored()).toHaveLength(1 + count);
  });

  test.each([
    ['that just fits', 'x'.repeat(83), 'x'.repeat(83)],
    ['at its limit', 'x'.repeat(100), `${'x'.repeat(82)}…`],
    ['of emoji', '😀'.repeat(100), `${'😀'.repeat(82)}…`],
    ['of families', '👩‍👩‍👧'.repeat(20), `${'👩‍👩‍👧'.repeat(16)}…`],
    ['of flags', `x${'🇫🇷'.repeat(49)}`, `x${'🇫🇷'.repeat(40)}…`],
    ['of separate accents', 'e\u0301'.repeat(100), `${'e\u0301'.repeat(82)}…`],
  ])(
    'the copy of a name %s is within the limit, and splits no character',
    async (_, name, kept) => {
      const database = await openRestored(fileOf({ ...LOGO, name }));
      await restore(database, fileOf(later(LOGO, { notes: '' })));
      const { projects } = await decodeBackup(await createBackup(database));
      expect(projects[1].name).toBe(`${kept} (before restore)`);
    },
  );

  test('a draft stays with its project', async () => {
    const database = await openRestored(fileOf(LOGO));
    await keepDraft(database, { id: 1, projectId: LOGO.id, changes: { notes: 'Half a thought' } });
    await restore(database, fileOf(later(LOGO, { notes: 'Other words' })));
    expect(stored('drafts')).toMatchObject([
      { project_id: LOGO.id, changes: '{"notes":"Half a thought"}' },
    ]);
  });
});

test('the question names what is replaced, copied and left alone', async () => {
  const [a, b, c, d, e, newer, same, live] = copies(8).map((one, index) => ({
    ...one,
    name: ['A', 'B'.repeat(60), 'C', 'D', 'E', 'Newer', 'Same', 'Live'][index],
  }));
  const database = await openRestored(
    fileOf(a, b, c, d, e, later(newer), later(same), live, BROCHURE),
  );
  const file = fileOf(
    MENU,
    ...[a, b, c, d].map((one) => later(one, { name: 'Renamed' })),
    later(e, { notes: '' }),
    { ...newer, priority: 'normal' },
    same,
    { ...live, deletedAt: inMinutes(0) },
    { ...BROCHURE, deletedAt: null },
  );
  const leftAlone = [
    'Newer here, so left alone: “Newer”.',
    'In Trash only here, and staying there: “Old brochure”.',
    'In Trash only in the file, and not moved there: “Live”.',
  ];
  expect(describePlan(await preview(database, file)).split('\n\n')).toEqual([
    'Add 1 project, replace 5 projects.',
    `Newer in the file, so replaced: “A”, “${'B'.repeat(40)}…”, “C” and 2 more.`,
    'To keep notes that the file lacks, a copy marked “(before restore)” goes to Trash: “E”.',
    ...leftAlone,
  ]);
  expect(describeResult(await restore(database, file))).toBe(
    'Added 1 project, replaced 5 projects, put 1 copy in Trash',
  );
  expect(describeNoChange(await preview(database, file))).toBe(
    ['Nothing to restore.', ...leftAlone].join('\n'),
  );
});

describe('the file’s settings', () => {
  test('are taken by a device with no projects, as the question says', async () => {
    const database = await openDatabase();
    expect(describePlan(await restore(database, WITH_SETTINGS))).toMatch(
      /no projects, so it takes the file’s settings: default reminder, morning summary and sort.$/,
    );
    expect(await backUp(database)).toEqual(WITH_SETTINGS);
  });

  test('are not taken by a device with a project, even one in Trash', async () => {
    const database = await openRestored(fileOf(BROCHURE));
    expect(describePlan(await restore(database, WITH_SETTINGS))).toBe(
      'Add 1 project. Nothing will be deleted.',
    );
    expect((await backUp(database)).settings).toEqual(DEFAULT_SETTINGS);
  });

  test('may be any few, and alone in the file', async () => {
    const database = await openDatabase();
    await updateSettings(database, { defaultReminderOffsetMin: 60 });
    const file = {
      ...WITH_SETTINGS,
      projects: [],
      settings: { sort: 'updated', remindersEnabled: false },
    };
    const [before] = stored('settings');
    expect(describeResult(await restore(database, file))).toBe('Took 1 setting');
    expect(stored('settings')).toEqual([{ ...before, sort: 'updated' }]);
    expect(describePlan(await preview(database, file))).toBeNull();
  });
});

test('categories join by id, then by name, and keep the name that they have here', async () => {
  const { database } = await openWith([{ name: 'Here', category: 'ÉDITION' }]);
  await restore(database, { ...fileOf(), categories: [DESIGN] });
  await renameCategory(database, DESIGN.id, 'Art');
  await restore(database, { ...fileOf(), categories: [{ ...DESIGN, id: 'namesake' }] });

  expect(describeResult(await restore(database, FIXTURE))).toBe(
    'Added 3 projects, added 1 category',
  );
  expect((await preview(database, FIXTURE)).leftAlone.newerHere).toEqual([]);
  expect(stored('categories').map(({ name }) => name)).toEqual([
    'ÉDITION',
    'Art',
    'Design',
    'Unused',
  ]);
  expect(await readProject(database, LOGO.id)).toMatchObject({ categoryName: 'Art' });
  expect(await readProject(database, MENU.id)).toMatchObject({ categoryName: 'ÉDITION' });
  expect((await readFirstPage(createSearch(database), 'art')).counts.all).toBe(1);

  await renameCategory(database, stored('categories')[0].id, 'Print');
  expect((await preview(database, FIXTURE)).leftAlone.newerHere).toEqual([]);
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

test('a project that the file reopens rings, if its moved time went by while it was completed', async () => {
  const database = await openRestored(fileOf(LOGO));
  await setCompleted(database, LOGO.id, true);
  jest.setSystemTime(Date.parse('2027-03-05T10:00-05:00'));
  await restore(database, fileOf({ ...LOGO, updatedAt: inMinutes(1) }));
  expect(stored()[0].remind_at).toBe(Date.parse('2027-03-05T18:00-05:00'));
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
