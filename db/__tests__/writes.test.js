import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { numbered, openWith, projectInput, stored, fixTheClock } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { deleteCategory, renameCategory } from '../categories';
import { createProject, readProject, setCompleted, undoChange, updateProject } from '../projects';
import { createSearch } from '../search';
import { updateSettings } from '../settings';
import { deleteForever, emptyTrash, moveToTrash, takeOutOfTrash } from '../trash';

fixTheClock();

const everything = () =>
  ['projects', 'categories', 'settings', 'revisions'].map((table) => stored(table));
const categoryId = (name) => stored('categories').find((category) => category.name === name).id;

describe('a failure at any statement leaves all of the write or none of it', () => {
  const WRITES = {
    create: ({ database }) => createProject(database, projectInput({ categoryName: 'New' })),
    update: ({ database, ids }) =>
      updateProject(database, ids.Open, projectInput({ categoryName: 'New' })),
    complete: ({ database, ids }) => setCompleted(database, ids.Open, true),
    undo: ({ database, change }) => undoChange(database, change),
    trash: ({ database, ids }) => moveToTrash(database, ids.Open),
    takeOutOfTrash: ({ database, ids }) => takeOutOfTrash(database, ids.Binned),
    deleteForever: ({ database, ids }) => deleteForever(database, ids.Binned),
    emptyTrash: ({ database }) => emptyTrash(database),
    renameCategory: ({ database }) => renameCategory(database, categoryId('Design'), 'Art'),
    deleteCategory: ({ database }) => deleteCategory(database, categoryId('Unused')),
    settings: ({ database }) => updateSettings(database, { remindersEnabled: false }),
  };

  test.each(Object.keys(WRITES))('%s', async (name) => {
    const { database, ids } = await openWith([
      { name: 'Open', category: 'Design' },
      { name: 'Done', category: 'Unused' },
      { name: 'Binned', category: 'Design', trashed: true },
    ]);
    await updateProject(database, ids.Done, projectInput({ name: 'Done' }));
    const change = await setCompleted(database, ids.Done, true);
    const before = everything();

    const { around } = sqliteHost;
    let failures = 0;
    for (; ; failures++) {
      let statement = 0;
      sqliteHost.around = (_, execute) => {
        if (statement++ === failures) throw new Error('disk I/O error');
        return execute();
      };
      const hasFailed = await WRITES[name]({ database, ids, change }).then(
        () => false,
        () => true,
      );
      if (!hasFailed) break;
      expect(everything()).toEqual(before);
    }
    expect(failures).toBeGreaterThanOrEqual(3); // Begin, the write itself, and commit.
    const after = everything();
    expect(after).not.toEqual(before);

    sqliteHost.around = around;
    closeConnections();
    await openWith();
    expect(everything()).toEqual(after);
  });
});

test('a full disk fails the save, and the next one works', async () => {
  const { database } = await openWith();
  const limitPages = (pages) =>
    database.read(({ run }) => run(`pragma max_page_count = ${pages}`, []));
  const long = projectInput({ notes: '😀'.repeat(5000), categoryName: 'New' });
  await limitPages(1);
  await expect(createProject(database, long)).rejects.toThrow();
  expect([stored(), stored('categories')]).toEqual([[], []]);
  await limitPages(1000);
  await createProject(database, long);
  expect(stored()).toHaveLength(1);
});

test('overlapping writes and reads take turns', async () => {
  const { database } = await openWith();
  const save = () => createProject(database, projectInput({ categoryName: 'Design' }));
  const count = () => readFirstPage(createSearch(database), '');
  const [, first, , second] = await Promise.all([save(), count(), save(), count()]);
  expect([first.counts.all, second.counts.all, stored('categories').length]).toEqual([1, 2, 1]);
});

test('a typed category reuses one that differs only in case or spaces, but not in accents', async () => {
  await openWith(
    ['Design', ' design ', 'Édition', 'ÉDITION', 'edition'].map((category) => ({
      name: 'A',
      category,
    })),
  );
  expect(stored('categories').map(({ name }) => name)).toEqual(['Design', 'Édition', 'edition']);
});

test('a project in Trash cannot be edited or completed, and only such a project can be deleted', async () => {
  const { database, ids } = await openWith([{ name: 'Binned', trashed: true }, { name: 'Open' }]);
  const before = everything();
  await expect(
    updateProject(database, ids.Binned, projectInput({ categoryName: 'New' })),
  ).rejects.toThrow('in Trash');
  await expect(setCompleted(database, ids.Binned, true)).rejects.toThrow('in Trash');
  await deleteForever(database, ids.Open);
  expect(everything()).toEqual(before);
});

test('undo takes back its own change and no later one', async () => {
  const { database, ids } = await openWith([{ name: 'Logo', completed: true }]);
  const { completedAt } = await readProject(database, ids.Logo);
  jest.advanceTimersByTime(1000);
  const reopening = await setCompleted(database, ids.Logo, false);
  jest.advanceTimersByTime(1000);
  await updateProject(database, ids.Logo, projectInput({ name: 'Logo v2' }));
  const { updatedAt } = await readProject(database, ids.Logo);
  await undoChange(database, reopening);
  expect(await readProject(database, ids.Logo)).toMatchObject({
    name: 'Logo v2',
    updatedAt,
    completedAt,
  });
});

test('undo leaves alone a completion that was made after its own', async () => {
  const { database, ids } = await openWith([{ name: 'Logo' }]);
  const first = await setCompleted(database, ids.Logo, true);
  await setCompleted(database, ids.Logo, false);
  jest.advanceTimersByTime(1000);
  await setCompleted(database, ids.Logo, true);
  const before = everything();
  await undoChange(database, first);
  expect(everything()).toEqual(before);
});

test('text deleted forever is gone from every file, even after pages have been reshuffled', async () => {
  const secret = (index) => ({
    name: `Secret${index}x`,
    notes: `Hidden${index}x ${'y'.repeat((index * 31) % 900)}`,
  });
  const { database, ids } = await openWith(numbered(600));
  for (let step = 0; step < 600; step++) {
    const index = (step * 7919) % 600;
    await updateProject(database, ids[`Project ${index}`], projectInput(secret(index)));
  }
  for (let index = 1; index < 600; index += 2) await moveToTrash(database, ids[`Project ${index}`]);
  const numbersOnDisk = () =>
    readdirSync(sqliteHost.directory)
      .flatMap((file) => [
        ...readFileSync(join(sqliteHost.directory, file), 'latin1').matchAll(
          /(?:secret|hidden)(\d+)x/gi,
        ),
      ])
      .map((match) => Number(match[1]));

  await deleteForever(database, ids['Project 1']);
  expect(numbersOnDisk()).not.toContain(1);
  expect(numbersOnDisk()).toContain(3);
  await emptyTrash(database);
  expect(numbersOnDisk().filter((number) => number % 2 === 1)).toEqual([]);
  const pragma = (name) => database.read(({ run }) => run(`pragma ${name}`, []));
  expect([
    await pragma('secure_delete'),
    await pragma('journal_mode'),
    await pragma('foreign_keys'),
  ]).toEqual([[[1]], [['delete']], [[1]]]);
});

test.each([
  ['emoji', '👨‍👩‍👧 Launch 🚀'],
  ['right-to-left text', 'مشروع التصميم עיצוב'],
  ['quotes', `Bob's "big" \`one\` \\ $1`],
  ['markup', '<b onclick="x()">&amp;</b> {{a}}'],
  ['the longest text', `${'é'.repeat(39)}z`],
])('%s is saved and found as text', async (_, text) => {
  const { database } = await openWith();
  const input = projectInput({
    name: text,
    clientName: text,
    categoryName: text,
    notes: `${text}\n${text}`,
  });
  const id = await createProject(database, input);
  expect(await readProject(database, id)).toMatchObject(input);
  expect((await readFirstPage(createSearch(database), text)).rows).toMatchObject([
    { name: text, clientName: text, categoryName: text },
  ]);
});

test('pasted line breaks and control characters lose no text, and find their project', async () => {
  const pasted = 'one\r\ntwo\0three\u001b\u0001four';
  const { database, ids } = await openWith([{ name: pasted, notes: pasted }]);
  expect(await readProject(database, ids['one two three four'])).toMatchObject({
    notes: 'one\ntwo three  four',
  });
  expect((await readFirstPage(createSearch(database), pasted)).counts.all).toBe(1);
});
