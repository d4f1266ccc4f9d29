import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { discardDraft, keepDraft } from '@/db/drafts';

import { failSql, inDays, inMinutes, openWith, stored } from '../data';
import { phone } from '../fakes/phone';
import { closeConnections, sqliteHost } from '../node/sqlite';
import { travelTo } from '../time-zone';
import * as app from './driver';

const PITCH = { name: 'Pitch', notes: 'Old', deadline: inMinutes(1), reminderOffsetMin: 0 };

const kept = () => stored('drafts').map(({ changes }) => JSON.parse(changes));
const onDisk = () =>
  readdirSync(sqliteHost.directory)
    .map((file) => readFileSync(join(sqliteHost.directory, file), 'latin1'))
    .join();

async function pause() {
  await app.wait(1000);
  await app.settle();
}

/** The system gives no warning, so nothing that unmounting does reaches the file. */
async function endProcess() {
  closeConnections();
  await app.quit();
}

async function editPitch(notes) {
  phone.permission = 'granted';
  const ids = await app.launch([PITCH], '/projects');
  await app.openRow('Pitch');
  await app.press('Edit');
  await app.type('Notes', notes);
  return ids.Pitch;
}

test.each([
  ['a pause in typing', pause],
  ['going to the background', () => app.setAppState('background')],
])('after %s, the next launch reopens the editor with what was changed', async (_, keep) => {
  const id = await editPitch('Long notes');
  expect(kept()).toEqual([]);
  await keep();
  expect(kept()).toEqual([{ notes: 'Long notes' }]);
  await endProcess();
  await app.launch();
  expect(app.field('Name')).toHaveDisplayValue('Pitch');
  expect(app.field('Notes')).toHaveDisplayValue('Long notes');
  await app.press('Save');
  await pause();
  expect([app.pathname(), stored()[0].notes, kept()]).toEqual([`/project/${id}`, 'Long notes', []]);
});

test('every open editor comes back, in order, beneath a tapped reminder’s Detail', async () => {
  phone.permission = 'granted';
  const ids = await app.launch([PITCH, { ...PITCH, name: 'Call' }]);
  await app.press('New project');
  await app.fillEditor({ name: 'Fresh', date: inDays(3) });
  await app.passMinutes(1);
  await app.tapNotification(phone.rung[0]);
  await app.press('Edit');
  await app.type('Client', 'Acme');
  await pause();
  await endProcess();

  phone.tap(phone.rung[1]);
  await app.launch();
  expect(app.pathname()).toBe(`/project/${ids.Call}`);
  await app.press('Back');
  expect(app.field('Client')).toHaveDisplayValue('Acme');
  await app.press('Save');
  await app.press('Back');
  await app.press('Save');
  expect([app.rowNames(), kept()]).toEqual([['Pitch', 'Call', 'Fresh'], []]);
});

test('a tap on the morning summary closes no editor that holds a draft', async () => {
  await editPitch('Long notes');
  await pause();
  await endProcess();
  phone.isForeground = false;
  await phone.runUntil(Date.parse(inDays(1)));
  phone.tap();
  await app.launch();
  expect(app.field('Notes')).toHaveDisplayValue('Long notes');
  expect([app.alerts, app.snackbars()]).toEqual([[], [expect.stringMatching(/^Save or discard/)]]);
});

test('typing that never pauses is kept too', async () => {
  await editPitch('');
  for (const notes of ['a', 'ab', 'abc', 'abcd']) {
    await app.wait(300);
    await app.type('Notes', notes);
  }
  expect(kept()).toEqual([{ notes: 'ab' }]);
});

test('a drafted deadline keeps its day and time through a trip', async () => {
  await app.launch(
    [{ name: 'Pitch', deadline: '2027-03-08T04:59:00Z' }],
    (ids) => `/editor?id=${ids.Pitch}`,
  );
  await app.pick('Deadline date', inDays(5));
  await pause();
  await endProcess();
  travelTo('Europe/Berlin');
  await app.launch();
  await app.press('Save');
  expect(stored()[0].deadline).toBe('2027-03-08T22:59:00.000Z');
});

test('a launch at the editor’s own address opens one editor', async () => {
  const id = await editPitch('Long notes');
  await pause();
  await endProcess();
  await app.launch([], `/editor?id=${id}`);
  await app.press('Cancel');
  await app.answer('Discard');
  expect(app.pathname()).toBe('/');
});

test.each([
  ['Discard', () => app.press('Cancel').then(() => app.answer('Discard'))],
  ['a Save of other text', () => app.type('Notes', 'Plain').then(() => app.press('Save'))],
  ['a Save of the old text', () => app.type('Notes', 'Old').then(() => app.press('Save'))],
  ['typing the old text back', () => app.type('Notes', 'Old')],
])('%s removes a draft, from the files too', async (_, remove) => {
  await editPitch('Secret words');
  await pause();
  expect(onDisk().includes('Secret words')).toBe(true);
  await remove();
  await pause();
  expect([kept(), onDisk().includes('Secret words')]).toEqual([[], false]);
});

test('a removed draft leaves no copy in pages that it shared with others', async () => {
  const { database } = await openWith();
  // Under these sizes the first draft moves out of a page, which keeps a copy of it.
  const sizes = [10, 6, 3, 11, 1, 12, 8, 11, 1, 2, 11];
  for (const [step, id] of [2, 4, 3, 6, 1, 5, 4, 2, 2, 5, 3].entries()) {
    const notes = `Secret${id} `.repeat(100 * sizes[step]);
    await keepDraft(database, { id, projectId: null, changes: { notes } });
  }
  await discardDraft(database, 1);
  expect([kept().length, onDisk().includes('Secret1')]).toEqual([5, false]);
});

test('an editor that outlives its project keeps no draft of it', async () => {
  const { database } = await openWith();
  await keepDraft(database, { id: 1, projectId: 'deleted', changes: { notes: 'Secret' } });
  expect(kept()).toEqual([]);
});

test('a failed Save keeps the draft', async () => {
  await editPitch('Long notes');
  failSql(/update "projects"/);
  await app.press('Save');
  await pause();
  expect(kept()).toEqual([{ notes: 'Long notes' }]);
});

describe('the draft of a trashed project', () => {
  beforeEach(async () => {
    await editPitch('Secret words');
    await app.passMinutes(1);
    await app.tapNotification();
    await app.press('Move to Trash');
    await endProcess();
    await app.launch([], '/trash');
  });

  test('waits until it is restored', async () => {
    expect(app.pathname()).toBe('/trash');
    await app.press('Restore');
    await app.tap('tab-projects');
    await app.openRow('Pitch');
    await app.press('Edit');
    expect(app.field('Notes')).toHaveDisplayValue('Secret words');
  });

  test('goes when it is deleted forever', async () => {
    await app.press('Delete forever');
    await app.answer('Delete forever');
    expect([kept(), onDisk().includes('Secret words')]).toEqual([[], false]);
  });
});
