import { failSql, inMinutes, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const PITCH = { name: 'Pitch', notes: 'Old', deadline: inMinutes(1), reminderOffsetMin: 0 };

const editors = () => app.screen.queryAllByLabelText('Notes', { includeHiddenElements: true });
const notes = () => stored().map((row) => row.notes);
const tapReminderOf = (name) => app.tapNotification(phone.rung[name === 'Pitch' ? 0 : 1]);

let ids;
beforeEach(async () => {
  phone.permission = 'granted';
  ids = await app.launch([PITCH, { ...PITCH, name: 'Call' }], '/projects');
  await app.passMinutes(1);
  await app.openRow('Pitch');
  await app.press('Edit');
  await app.type('Notes', 'FIRST');
});

test('Edit returns to the open editor, with its text', async () => {
  await tapReminderOf('Pitch');
  await app.press('Edit');
  expect(editors()).toHaveLength(1);
  expect(app.field('Notes')).toHaveDisplayValue('FIRST');
  await app.type('Notes', 'FIRST SECOND');
  await app.press('Save');
  await app.press('Back');
  expect([app.pathname(), notes()]).toEqual(['/projects', ['FIRST SECOND', 'Old']]);
});

describe('with another project’s editor on the way,', () => {
  async function editBothInTurn() {
    await tapReminderOf('Call');
    await app.press('Edit');
    await app.type('Notes', 'OTHER');
    await tapReminderOf('Pitch');
    await app.press('Edit');
    expect(editors()).toHaveLength(2);
    expect(app.field('Notes')).toHaveDisplayValue('FIRST');
  }

  test('both keep their text, and the first does not come back', async () => {
    await editBothInTurn();
    await app.type('Notes', 'FIRST SECOND');
    await app.press('Save');
    expect(app.snackbars()).toHaveLength(1);
    await app.press('Back');
    expect(app.field('Notes')).toHaveDisplayValue('OTHER');
    expect(app.snackbars()).toEqual([]);
    await app.press('Save');
    await app.press('Back');
    await app.wait(1000);
    expect([app.pathname(), editors(), app.alerts]).toEqual([`/project/${ids.Pitch}`, [], []]);
    expect([notes(), stored('drafts')]).toEqual([['FIRST SECOND', 'OTHER'], []]);
  });

  test('the text comes along though no draft can be written', async () => {
    failSql(/insert into "drafts"/);
    await editBothInTurn();
  });
});

test('Save takes back nothing that happened to the project meanwhile', async () => {
  await tapReminderOf('Pitch');
  await app.press('Postpone');
  await app.tap('postpone-day');
  await app.press('Back');
  await app.press('Save');
  expect(stored()[0]).toMatchObject({ notes: 'FIRST', deadline: inMinutes(1441) });
});

test('a project that is trashed under its editor can be restored there, with the text', async () => {
  await tapReminderOf('Pitch');
  await app.press('Move to Trash');
  await app.press('Save');
  expect(app.sees('This project is in Trash; restore it first')).toBe(true);
  await app.press('Restore');
  expect(app.sees(/in Trash/)).toBe(false);
  await app.press('Save');
  expect(stored()[0]).toMatchObject({ notes: 'FIRST', deleted_at: null });
});
