import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import {
  BROCHURE,
  fileOf,
  FIXTURE,
  fromBytes,
  LOGO,
  MENU,
  toBytes,
  WITH_SETTINGS,
} from '../backups';
import { failSql, holdSql, inMinutes, stored, watchSql } from '../data';
import { choice, filesIn, folder, resetFiles } from '../fakes/files';
import { phone } from '../fakes/phone';
import { shareSheet } from '../fakes/share-sheet';
import { reports } from '../reports';
import * as app from './driver';

jest.mock('expo-document-picker', () => require('../fakes/files'));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: require('../fakes/share-sheet').shareSheet,
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

const isAwake = () =>
  activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;
const progressLabel = () => app.screen.queryByRole('progressbar')?.props['aria-label'];

beforeEach(() => {
  resetFiles();
  shareSheet.close();
});

async function after(event) {
  await app.act(event);
  await app.settle();
}

async function choose(content, size) {
  choice.file = { bytes: toBytes(content), size };
  await app.press('Restore from a file');
}

/** Android's folder has been picked by now. iOS's sheet waits. */
const finishSaving = () => isIos && after(() => shareSheet.saveToFiles());

test('a backup is one dated file where the person chose, and no copy stays', async () => {
  await app.launch([{ name: 'Logo' }, { name: 'Flyer', trashed: true }], '/settings');
  expect([app.sees(/not encrypted/), app.sees(/To move to a new phone/)]).toEqual([true, true]);
  expect(app.sees(/a folder such as Documents/)).toBe(!isIos);
  await app.press('Back up to a file');
  await finishSaving();
  expect(filesIn(folder)).toEqual(['deadlines-backup-2027-03-03.json']);
  expect(fromBytes(folder.list()[0].bytesSync()).projects).toMatchObject([
    { name: 'Logo' },
    { name: 'Flyer' },
  ]);
  expect([filesIn(Paths.cache), app.snackbars()]).toEqual([[], ['Backup saved']]);
});

test('a backup that cannot be written says so, and leaves no half of a file', async () => {
  await app.launch([{ name: 'Logo' }], '/settings');
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space left'));
  await app.press('Back up to a file');
  expect(app.sees(/^Could not back up/)).toBe(true);
  expect([filesIn(folder), filesIn(Paths.cache), isAwake()]).toEqual([[], [], false]);
  expect(reports).toEqual([expect.stringContaining('No space left')]);
});

if (isIos) {
  test('the file stays while the share sheet is up, and no later than the next launch', async () => {
    await app.launch([{ name: 'Logo' }], '/settings');
    await app.press('Back up to a file');
    await app.passMinutes(2);
    expect([new File(shareSheet.shown.url).exists, app.snackbars()]).toEqual([true, []]);
    await app.quit();
    await app.launch();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('neither a share that fails nor Copy can pass for a saved backup', async () => {
    await app.launch([{ name: 'Logo' }], '/settings');
    await app.press('Back up to a file');
    expect(shareSheet.shown.excludedActivityTypes).toEqual([expect.stringMatching(/Pasteboard$/)]);
    await after(() => shareSheet.fail());
    expect(app.sees(/^Could not back up/)).toBe(true);
    expect([app.snackbars(), filesIn(Paths.cache)]).toEqual([[], []]);
  });
}

test('cancelling a picker or the share sheet says nothing, and leaves the rows working', async () => {
  await app.launch([], '/settings');
  choice.folder = null;
  await app.press('Back up to a file');
  if (isIos) await after(() => shareSheet.dismiss());
  await app.press('Restore from a file');
  expect([app.snackbars(), app.alerts, reports, filesIn(Paths.cache)]).toEqual([[], [], [], []]);
  await choose(FIXTURE);
  expect(app.alerts).toHaveLength(1);
});

describe('with the app in the background', () => {
  test('a question waits until the app is back', async () => {
    await app.launch([], '/settings');
    const release = holdSql(/from "categories"/);
    await choose(FIXTURE);
    await app.setAppState('background');
    await after(release);
    await app.setAppState('active');
    await app.answer('Restore');
    expect(stored()).toHaveLength(3);
  });

  test('a question that a tapped reminder cancels meanwhile is never shown', async () => {
    phone.permission = 'granted';
    const pitch = { name: 'Pitch', deadline: inMinutes(1), reminderOffsetMin: 0 };
    const ids = await app.launch([pitch], '/settings');
    const release = holdSql(/from "categories"/);
    await choose(FIXTURE);
    await app.setAppState('background');
    await after(release);
    await app.passMinutes(1);
    await app.tapNotification();
    expect([app.pathname(), app.alerts]).toEqual([`/project/${ids.Pitch}`, []]);
  });

  test('a restore runs to its end', async () => {
    await app.launch([], '/settings');
    await choose(FIXTURE);
    const release = holdSql(/insert into "projects"/);
    await app.answer('Restore');
    const commits = watchSql(/^commit/i);
    await app.setAppState('background');
    await after(release);
    expect(commits).not.toEqual([]);
  });

  test('a backup that was waiting to draw reads on, and asks where to save once the app is back', async () => {
    await app.launch([{ name: 'Logo' }], '/settings');
    const batches = watchSql(/select rowid/);
    await app.fireEvent.press(app.button('Back up to a file'));
    await app.setAppState('background');
    expect([batches.length, progressLabel(), shareSheet.shown]).toEqual([1, undefined, null]);
    await app.setAppState('active');
    await finishSaving();
    expect(app.snackbars()).toEqual(['Backup saved']);
  });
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

test('notes typed here outlast a later change of priority elsewhere', async () => {
  const ids = await app.launch([{ name: 'Logo', notes: 'Brief. Added here.' }], '/settings');
  await choose({
    ...fileOf({
      ...BROCHURE,
      id: ids.Logo,
      name: 'Logo',
      notes: 'Brief.',
      priority: 'urgent',
      deletedAt: null,
      updatedAt: inMinutes(1),
    }),
    categories: [],
  });
  expect(app.alerts[0].message).toMatch(/replaced: “Logo”.*goes to Trash: “Logo”/s);
  await app.answer('Restore');
  expect(app.snackbars()).toEqual(['Replaced 1 project, put 1 copy in Trash']);
  await app.press('Back');
  expect(await app.tileCounts()).toMatchObject({ total: 1, urgent: 1 });
  await app.tap('tab-trash');
  await app.press(/^Logo \(before restore\)/);
  expect(app.sees('Brief. Added here.')).toBe(true);
});

test('a restore after trashing a project says where that project is', async () => {
  await app.launch([], '/settings');
  await choose(fileOf(BROCHURE));
  await app.answer('Restore');
  await choose(fileOf({ ...BROCHURE, deletedAt: null }));
  expect(app.sees(/^Nothing to restore. In Trash only here.*“Old brochure”/)).toBe(true);
});

test('a new phone shows the file’s settings at once', async () => {
  await app.launch([], '/settings');
  await choose(WITH_SETTINGS);
  await app.answer('Restore');
  expect(app.button(/^Default reminder/)).toHaveTextContent(/None/);
  await app.press('Back');
  await app.tap('tab-projects');
  expect(app.button('Sort: Priority')).toBeVisible();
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
    await after(release);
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
  await after(release);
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
