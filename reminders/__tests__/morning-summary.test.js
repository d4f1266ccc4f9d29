import { readDashboard } from '@/db/dashboard';
import { setCompleted } from '@/db/projects';
import { updateSettings } from '@/db/settings';
import { fixTheClock, inDays, numbered, openWith } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { travelTo } from '@/test/time-zone';

import { due, launch, march } from './harness';

fixTheClock();
beforeEach(() => void (phone.permission = 'granted'));

async function launchWith(projects) {
  const { database, ids } = await openWith(projects);
  return { database, ids, reminders: await launch(database) };
}

const summaries = () =>
  phone.summaries.map(({ at, request: { content } }) => [at, content.title, content.body]);
const rungSummaries = () => phone.rungTitles.filter((title) => /^\d/.test(title));

test('a deadline is told on its morning and on the three after it, and no other', async () => {
  await launchWith([due('5 23:59', { name: 'Invoice' })]);
  expect(summaries()).toEqual([
    [march('5 08:00'), '1 due today', 'Invoice'],
    [march('6 08:00'), '1 overdue', 'Invoice (overdue)'],
    [march('7 08:00'), '1 overdue', 'Invoice (overdue)'],
    [march('8 08:00'), '1 overdue', 'Invoice (overdue)'],
  ]);
});

test('it gives real times, says what is due after midnight, and counts every unfinished project', async () => {
  await launchWith([
    due('4 23:59', { name: 'Invoice' }),
    due('4 08:00', { name: 'Call' }),
    due('5 08:00', { name: 'Deploy' }),
    due('5 08:01', { name: 'Too far' }),
    due('1 08:00', { name: 'Pitch' }),
    due('1 07:59', { name: 'Too old' }),
    due('4 12:00', { name: 'None', reminderOffsetMin: null }),
    due('5 02:00', { name: 'None at night', reminderOffsetMin: null }),
    due('3 18:00', { name: 'None missed', reminderOffsetMin: null }),
    due('2 12:00', { name: 'Done late', completed: true }),
    due('2 12:00', { name: 'Binned late', trashed: true }),
    due('4 12:00', { name: 'Done', completed: true }),
    due('4 12:00', { name: 'Binned', trashed: true }),
  ]);
  expect(summaries()[0]).toEqual([
    march('4 08:00'),
    '3 due today, 2 due after midnight, 3 overdue',
    'Call (08:00) · Invoice · Deploy (tomorrow, 08:00) · Pitch (overdue) · 4 more',
  ]);
});

test('its overdue count is the Dashboard’s at that hour, though only a reminder brings one', async () => {
  const none = (day) => due(`${day} 08:00`, { name: 'None', reminderOffsetMin: null });
  const { database } = await launchWith([
    due('5 23:59'),
    due('20 12:00'),
    ...[1, 6, 12, 13].map(none),
  ]);
  const set = summaries();
  expect(set.map(([at]) => new Date(at).getDate())).toEqual([5, 6, 7, 8, 20, 21, 22, 23]);
  for (const [at, title, body] of set) {
    jest.setSystemTime(at);
    const { counts } = await readDashboard(database, at);
    expect(title.split(', ').at(-1)).toBe(`${counts.overdue} overdue`);
    expect(body).not.toContain('None');
  }
});

test('a miss that it only counts takes no name’s place', async () => {
  await launchWith([...[...'ABCD'].map((name) => due('4 23:59', { name })), due('1 07:00')]);
  expect(summaries()[0][2]).toBe('A · B · C · D · 1 more');
});

test('a busy day names the first few and the latest miss, and counts the rest', async () => {
  await launchWith([
    ...[...'ABCDE'].map((name) => due('4 23:59', { name })),
    due('2 09:00', { name: 'Older' }),
    due('3 09:00', { name: 'Newer' }),
  ]);
  expect(summaries()[0][2]).toBe('A · B · C · Newer (overdue) · 3 more');
});

test.each([
  ['every few hours', (index) => inDays(index / 7 - 5)],
  ['months apart', (index) => inDays(40 * (index + 1))],
])('with deadlines %s, the soonest ten are set, all at 08:00', async (_, deadlineOf) => {
  await launchWith(
    numbered(150, (index) => ({ deadline: deadlineOf(index), reminderOffsetMin: 0 })),
  );
  const times = phone.summaries.map(({ at }) => new Date(at).toTimeString().slice(0, 5));
  expect(times).toEqual(Array(10).fill('08:00'));
});

test('its switch takes the summaries away, and leaves the reminders', async () => {
  const { database, reminders } = await launchWith([due('5 23:59')]);
  await updateSettings(database, { summaryEnabled: false });
  await reminders.afterWrite();
  expect([summaries(), phone.armedTitles]).toEqual([[], ['Logo']]);
});

test('after a trip west it comes at the new 08:00, even on a date that has had one', async () => {
  const { database } = await launchWith([due('4 23:59')]);
  await phone.runUntil(march('4 08:30'));
  travelTo('America/Los_Angeles');
  await launch(database);
  expect([rungSummaries(), summaries()[0][0]]).toEqual([['1 due today'], march('4 08:00')]);
});

test('an open app follows a change of zone by itself', async () => {
  await launchWith([due('5 12:00')]);
  travelTo('Europe/Berlin');
  await jest.advanceTimersByTimeAsync(5000);
  expect(summaries()[0]).toEqual([march('5 08:00'), '1 due today', 'Logo (18:00)']);
});

test('one that the phone is slow to deliver never names work finished meanwhile', async () => {
  const { database, ids, reminders } = await launchWith(
    ['A', 'B'].map((name) => due('4 23:59', { name })),
  );
  await phone.runUntil(march('4 07:00'));
  jest.setSystemTime(march('4 08:20'));
  await setCompleted(database, ids.A, true);
  await reminders.afterWrite();
  await phone.deliverDue();
  expect(rungSummaries()).toEqual(['1 due today']);
});

test('after days of being unable to ring, only today’s is made up for, as things then stand', async () => {
  const { database } = await launchWith([due('4 23:59'), due('6 09:00')]);
  phone.forceStop();
  jest.setSystemTime(march('6 12:00'));
  await launch(database);
  await launch(database);
  expect(rungSummaries()).toEqual(['2 overdue']);
});

test('a late one that arrives just as the launch pass cancels is not made up for', async () => {
  const { database } = await launchWith([due('4 23:59')]);
  jest.setSystemTime(march('4 08:20'));
  phone.beforeCall = (name) =>
    name === 'cancelAllScheduledNotificationsAsync' && phone.deliverDue();
  await launch(database);
  expect(rungSummaries()).toEqual(['1 due today']);
});
