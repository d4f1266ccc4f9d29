import { failSql, holdSql, inDays, inMinutes, stored, watchSql } from '../data';
import { phone } from '../fakes/phone';
import { travelTo } from '../time-zone';
import * as app from './driver';

const PITCH = { name: 'Pitch', notes: 'Old', deadline: inMinutes(1), reminderOffsetMin: 0 };

async function openDetail(project = PITCH) {
  phone.permission = 'granted';
  const ids = await app.launch([project], '/projects');
  await app.openRow('Pitch');
  return `/project/${ids.Pitch}`;
}

async function edit(project) {
  const detail = await openDetail(project);
  await app.press('Edit');
  return detail;
}

test('a change of zone while the editor is open leaves an untouched deadline alone', async () => {
  await edit({ name: 'Pitch', deadline: '2027-03-06T14:00:00.000Z' });
  travelTo('Europe/Berlin');
  await app.type('Notes', 'From Berlin');
  await app.press('Save');
  expect(stored()).toMatchObject([{ notes: 'From Berlin', deadline: '2027-03-06T14:00:00.000Z' }]);
});

test.each([
  ['no change', {}],
  ['only stray spaces', { name: ' Pitch ' }],
])('a Save with %s writes nothing', async (_, fields) => {
  const detail = await edit();
  await app.fillEditor(fields);
  const writes = watchSql(/^\s*(insert|update|delete)/);
  await app.press('Save');
  expect([writes, app.pathname()]).toEqual([[], detail]);
});

test('a time that the clocks skip is said, with the time that will be used', async () => {
  await edit({ name: 'Pitch', deadline: '2027-03-06T07:30:00.000Z' });
  await app.pick('Deadline date', inDays(11));
  expect(app.sees('The clocks skip that time, so the deadline will be 03:30')).toBe(true);
  await app.press('Save');
  expect(app.sees('Sun, Mar 14, 03:30')).toBe(true);
});

test('a reminder tap cancels “Discard changes?”, and the editor asks again later', async () => {
  const detail = await edit();
  await app.type('Notes', 'Typed');
  await app.press('Cancel');
  await app.passMinutes(1);
  await app.tapNotification();
  await app.answer('Discard');
  expect(app.pathname()).toBe(detail);
  await app.press('Back');
  await app.press('Cancel');
  await app.answer('Keep editing');
  expect(app.field('Notes')).toHaveDisplayValue('Typed');
});

test('a reminder tap stacks no second copy of the Detail in view', async () => {
  await openDetail();
  await app.passMinutes(1);
  await app.tapNotification();
  await app.press('Back');
  expect(app.pathname()).toBe('/projects');
});

describe('during a slow write', () => {
  async function saveSlowly() {
    const detail = await edit();
    await app.passMinutes(1);
    await app.type('Notes', 'Typed');
    const release = holdSql(/update "projects"/);
    await app.press('Save');
    return {
      detail,
      async finish() {
        await app.act(release);
        await app.settle();
      },
    };
  }

  test('the editor offers no Discard', async () => {
    const { detail, finish } = await saveSlowly();
    await app.press('Cancel');
    await finish();
    expect([app.alerts, app.pathname(), stored()[0].notes]).toEqual([[], detail, 'Typed']);
  });

  test('the editor stays, in case the write fails', async () => {
    const { finish } = await saveSlowly();
    await app.press('Cancel');
    failSql(/commit/i);
    await finish();
    expect(app.sees('Could not save; try again')).toBe(true);
  });

  test('a tapped reminder stays in view, and the editor closes once it is uncovered', async () => {
    const detail = await openDetail();
    await app.passMinutes(1);
    await app.press('Back');
    const release = holdSql(/insert into "projects"/);
    await app.create({ name: 'Fresh', date: inDays(3) });
    await app.tapNotification();
    await app.act(release);
    await app.settle();
    expect(app.pathname()).toBe(detail);
    await app.press('Back');
    expect(app.pathname()).toBe('/projects');
  });

  test('Move to Trash followed by Back goes back once', async () => {
    await openDetail();
    const release = holdSql(/update "projects"/);
    await app.press('Move to Trash');
    await app.press('Back');
    await app.act(release);
    await app.settle();
    expect([app.pathname(), app.rowNames()]).toEqual(['/projects', []]);
  });
});
