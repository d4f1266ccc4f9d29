import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileOf, FIXTURE, fromBytes, LOGO, MENU, toBytes } from '../backups';
import { failSql, holdSql, inMinutes, stored, watchSql } from '../data';
import { phone } from '../fakes/phone';
import { reports } from '../reports';
import * as app from './driver';

// Files are kept by expo-file-system's own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const folder = new Directory(Paths.document, 'chosen');

const filesIn = (directory) => directory.list().map(({ name }) => name);
const isAwake = () =>
  activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;
const progressLabel = () => app.screen.queryByRole('progressbar')?.props['aria-label'];

beforeEach(() => {
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  shareAsync.mockImplementation(async (uri) => {
    const shared = new File(uri);
    await shared.copy(new File(folder, shared.name));
  });
});
afterEach(() => folder.delete());

/** Chooses a file in the system's picker, which on iOS hands the app a copy. */
async function choose(content, size = 1000) {
  const file = new File(isIos ? Paths.cache : folder, 'picked.json');
  file.writeSync(toBytes(content));
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    if (copyToCacheDirectory) await file.copy(new File(Paths.cache, 'copy.json'));
    return { canceled: false, assets: [{ uri: file.uri, size }] };
  });
  await app.press('Restore from a file');
}

test('a backup is one dated file where the person chose, and no copy stays', async () => {
  await app.launch([{ name: 'Logo' }, { name: 'Flyer', trashed: true }], '/settings');
  expect([app.sees(/not encrypted/), app.sees(/To move to a new phone/)]).toEqual([true, true]);
  await app.press('Back up to a file');
  expect(filesIn(folder)).toEqual(['deadlines-backup-2027-03-03.json']);
  expect(fromBytes(folder.list()[0].bytesSync()).projects).toMatchObject([
    { name: 'Logo' },
    { name: 'Flyer' },
  ]);
  expect([filesIn(Paths.cache), app.snackbars()]).toEqual([[], isIos ? [] : ['Backup saved']]);
});

test('a backup that cannot be written says so, and leaves no half of a file', async () => {
  await app.launch([{ name: 'Logo' }], '/settings');
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space left'));
  await app.press('Back up to a file');
  expect(app.sees(/^Could not back up/)).toBe(true);
  expect([filesIn(folder), filesIn(Paths.cache), isAwake()]).toEqual([[], [], false]);
  expect(reports).toEqual([expect.stringContaining('No space left')]);
});

test('a launch removes a copy that the share sheet was still holding', async () => {
  await app.launch([{ name: 'Logo' }], '/settings');
  shareAsync.mockReturnValue(new Promise(() => undefined));
  await app.press('Back up to a file');
  expect(filesIn(Paths.cache)).toHaveLength(isIos ? 1 : 0);
  await app.quit();
  await app.launch();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('cancelling a picker or the share sheet says nothing', async () => {
  await app.launch([], '/settings');
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
  shareAsync.mockResolvedValue();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await app.press('Back up to a file');
  await app.press('Restore from a file');
  expect(getDocumentAsync).toHaveBeenCalled();
  expect([app.snackbars(), app.alerts, reports, progressLabel()]).toEqual([[], [], [], undefined]);
});

test('a restore says what it will do, and does it only when told to', async () => {
  await app.launch([], '/settings');
  await choose(FIXTURE);
  expect(app.alerts).toMatchObject([
    { message: 'Add 3 projects, add 3 categories. Nothing will be deleted.' },
  ]);
  await app.answer('Cancel');
  expect(stored()).toEqual([]);
  expect([filesIn(Paths.cache), filesIn(folder)]).toEqual([[], isIos ? [] : ['picked.json']]);

  await choose(FIXTURE);
  await app.answer('Restore');
  expect(app.snackbars()).toEqual(['Added 3 projects, added 3 categories']);
  expect(app.button('Rename Édition')).toBeVisible();

  await choose(FIXTURE);
  expect([app.alerts, app.sees(/^Nothing to restore/)]).toEqual([[], true]);
  await app.press('Back');
  expect(await app.tileCounts()).toMatchObject({ total: 2, completed: 1 });
  await app.tap('tab-projects');
  await app.search('muller');
  expect(app.rowNames()).toEqual([MENU.name]);
});

test('restored reminders ask for permission, and ring once however often they are restored', async () => {
  await app.launch([], '/settings');
  const project = { ...LOGO, deadline: inMinutes(62), reminderOffsetMin: 60 };
  for (const minute of [0, 3]) {
    await choose(fileOf({ ...project, updatedAt: inMinutes(minute) }));
    await app.answer('Restore');
    await app.passMinutes(3);
  }
  expect([phone.prompts, phone.reminderRings.length, phone.armed]).toEqual([1, 1, []]);
});

test.each([
  ['cut short', JSON.stringify(FIXTURE).slice(0, -9), 1000],
  ['over 100 MB', FIXTURE, 100_000_001],
])('a file that is %s is refused, and no copy stays', async (cause, content, size) => {
  await app.launch([], '/settings');
  await choose(content, size);
  expect(app.sees(new RegExp(`^This file is ${cause}`))).toBe(true);
  expect([app.alerts, stored(), filesIn(Paths.cache)]).toEqual([[], [], []]);
  expect(reports).toEqual(cause === 'cut short' ? [expect.stringMatching(/^SyntaxError\n/)] : []);
});

test('a restore that fails says so, and the next try works', async () => {
  await app.launch([], '/settings');
  await choose(FIXTURE);
  const mend = failSql(/insert into "projects"/);
  await app.answer('Restore');
  expect([app.sees(/^Could not restore/), stored('categories')]).toEqual([true, []]);
  mend();
  await choose(FIXTURE);
  await app.answer('Restore');
  expect([app.sees(/^Could not restore/), stored().length]).toEqual([false, 3]);
});

test('both show their progress, and keep the screen awake meanwhile', async () => {
  await app.launch([], '/settings');
  await choose(FIXTURE);
  for (const [label, statement, start] of [
    ['Restoring', /insert into "projects"/, () => app.answer('Restore')],
    ['Backing up', /select rowid/, () => app.press('Back up to a file')],
  ]) {
    const release = holdSql(statement);
    await start();
    expect([progressLabel(), isAwake()]).toEqual([label, true]);
    await app.act(release);
    await app.settle();
    expect([progressLabel(), isAwake()]).toEqual([undefined, false]);
  }
});

test('the work waits for its progress to be drawn, and a second press starts no more', async () => {
  await app.launch([{ name: 'Logo' }], '/settings');
  const batches = watchSql(/select rowid/);
  await app.fireEvent.press(app.button('Back up to a file'));
  await app.fireEvent.press(app.button('Back up to a file'));
  expect([progressLabel(), batches.length]).toEqual(['Backing up', 0]);
  await app.settle();
  expect(batches).toHaveLength(1);
});

test('a restore takes away the Undos from before it', async () => {
  await app.launch([{ name: 'Flyer' }], '/projects');
  await app.tick('Flyer');
  await app.tap('tab-dashboard');
  await app.press('Settings');
  await choose(FIXTURE);
  expect(app.sees('Undo')).toBe(true);
  await app.answer('Restore');
  expect(app.sees('Undo')).toBe(false);
});

test('Android’s Back on the question restores nothing, and leaves the rows working', async () => {
  await app.launch([], '/settings');
  await choose(FIXTURE);
  await app.act(() => app.alerts.pop().onDismiss());
  await choose(FIXTURE);
  expect([stored(), app.alerts.length]).toEqual([[], 1]);
});

test('a restore shows its progress and its failure after Settings was left', async () => {
  await app.launch();
  await app.press('Settings');
  await choose(FIXTURE);
  failSql(/insert into "projects"/);
  const release = holdSql(/insert into "projects"/);
  await app.answer('Restore');
  await app.press('Back');
  expect([app.pathname(), progressLabel()]).toEqual(['/', 'Restoring']);
  await app.act(release);
  await app.settle();
  expect(app.snackbars()).toEqual([expect.stringMatching(/^Could not restore/)]);
});

test('an edit outlasts a second restore of a file from a fast clock', async () => {
  const file = fileOf({ ...LOGO, updatedAt: inMinutes(600) });
  await app.launch([], '/settings');
  await choose(file);
  await app.answer('Restore');
  await app.quit();
  await app.launch([], `/editor?id=${LOGO.id}`);
  await app.type('Notes', 'Later words');
  await app.press('Save');
  await app.quit();
  await app.launch([], '/settings');
  await choose(file);
  expect([app.alerts, stored()[0].notes]).toEqual([[], 'Later words']);
});
