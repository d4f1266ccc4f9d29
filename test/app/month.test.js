// A month in which a person enters, moves, finishes and trashes jobs, and touches no setting.
import { faker } from '@faker-js/faker/locale/en';

import { stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const DAYS = 31; // New York's clocks go forward on the 14th.
const JOBS = 24;
const VISIT_HOURS = [7.25, 10, 14.5, 17.75, 20, 23];
const HOURS_DUE = [null, null, null, null, 0.5, 6, 7.5, 9, 12, 17, 17, 22.5];

const pick = faker.helpers.arrayElement;
const at = (day, hours) => new Date(2027, 2, 4 + day, 0, hours * 60).getTime();
const isNight = (time) => new Date(time).getHours() >= 22 || new Date(time).getHours() < 7;

/** What the person does to one project, with an account of it. */
class Job {
  /** Each deadline that it has had, and `from` when `until` when. */
  deadlines = [];
  /** Each stretch that it spent completed or in Trash. */
  closures = [];

  constructor(name) {
    this.name = name;
  }

  async setDeadline(day) {
    const hours = pick(HOURS_DUE);
    await app.launch([], this.id ? `/editor?id=${this.id}` : '/editor');
    await app.fillEditor({ name: this.name, date: at(day, 12), time: hours && at(day, hours) });
    await app.press('Save');
    this.noteDeadline();
  }

  async postpone() {
    await this.pressInDetail('Postpone');
    await app.tap(pick(['postpone-day', 'postpone-week']));
    this.noteDeadline();
  }

  noteDeadline() {
    const { id, deadline, ...row } = stored().find(({ name }) => name === this.name);
    expect(row.reminder_offset_min).toBe(1440);
    expect(Date.parse(deadline)).not.toBe(this.deadlines.at(-1)?.deadline);
    if (this.id) this.deadlines.at(-1).until = Date.now();
    this.id = id;
    this.deadlines.push({ deadline: Date.parse(deadline), from: Date.now(), until: Infinity });
  }

  async close(button) {
    await this.pressInDetail(button);
    this.closures.push({ from: Date.now(), until: Infinity });
  }

  async bringBack(button) {
    await this.pressInDetail(button);
    this.closures.at(-1).until = Date.now();
  }

  async pressInDetail(button) {
    await app.launch([], `/project/${this.id}`);
    await app.press(button);
  }

  staysOpen(from, until) {
    return !this.closures.some((closure) => closure.from < until && closure.until > from);
  }
}

const dueIn = (days) => (job, firstDay) => job.setDeadline(firstDay + pick(days));
const close = (button) => (job) => job.close(button);
const bringBack = (button) => (job) => job.bringBack(button);

const LEFT_ALONE = { 0: dueIn([0, 0, 1, 1, 1, 2, 3, 5, 9]) };
const PUT_OFF = { 0: dueIn([0, 1, 2]), 1: dueIn([3, 5, 9]) };
const POSTPONED = { 0: dueIn([0, 1, 2]), 1: (job) => job.postpone() };
const PULLED_IN = { 0: dueIn([5, 9]), 1: dueIn([1, 2, 2]) };

/** What happens to a job, by the day of its life. The jobs take these in turn. */
const LIVES = [
  ...[LEFT_ALONE, PUT_OFF, { 0: dueIn([1, 2, 3, 5]), 2: close('Mark complete') }],
  ...[LEFT_ALONE, PULLED_IN, { 0: dueIn([3]), 1: close('Mark complete'), 2: bringBack('Reopen') }],
  ...[LEFT_ALONE, POSTPONED, { 0: dueIn([2, 3, 5]), 1: close('Move to Trash') }],
  ...[LEFT_ALONE, PULLED_IN, { 0: dueIn([3]), 1: close('Move to Trash'), 2: bringBack('Restore') }],
];

/** The app is closed between visits, so all that rings was set by the visit before. */
async function visit(time, doThings) {
  phone.isForeground = false;
  await phone.runUntil(Math.max(time, Date.now()));
  phone.isForeground = true;
  await doThings();
  await app.quit();
}

async function playMonth() {
  const jobs = Array.from({ length: JOBS }, (_, index) => new Job(`Job ${index}.`));
  const visits = jobs.flatMap((job, index) => {
    const firstDay = faker.number.int(DAYS - 1);
    return Object.entries(LIVES[index % LIVES.length]).map(([day, act]) => ({
      time: at(firstDay + Number(day), pick(VISIT_HOURS)),
      doThings: () => act(job, firstDay),
    }));
  });
  for (const { time, doThings } of visits.sort((a, b) => a.time - b.time)) {
    await visit(time, doThings);
  }
  await visit(at(DAYS + 4, 12), () => app.launch());
  await visit(at(DAYS + 14, 12), () => undefined);
  return jobs;
}

test('under default settings, each deadline of a month rings once, and in time', async () => {
  faker.seed(phone.isAndroid ? 28 : 27);
  const jobs = await playMonth();
  const faults = [];
  const checked = { rung: 0, moved: 0, broughtBack: 0, missed: 0, atNight: 0 };

  for (const job of jobs) {
    const { name } = job;
    const check = (holds, fault) => holds || faults.push(`${name} ${fault}`);
    const reminders = phone.rung.filter(({ request }) => request.content.title === name);
    const mentions = phone.rung.filter(({ request }) => request.content.body.includes(name));
    check(
      [...reminders, ...mentions].every(({ date }) => job.staysOpen(date, date)),
      'was told of while completed or in Trash',
    );

    for (const [moves, { deadline, from, until }] of job.deadlines.entries()) {
      const rings = reminders.map(({ date }) => date).filter((date) => date > from && date < until);
      check(rings.length <= 1, 'rang twice');

      // To be back by the reminder's exact time is as good as never to have left.
      const exactTime = deadline - DAY;
      if (from < deadline && deadline < until && job.staysOpen(exactTime, deadline)) {
        checked.rung++;
        checked.moved += moves;
        checked.broughtBack += !job.staysOpen(from, deadline);
        check(rings[0] <= deadline, 'had no reminder by its deadline');
        check(rings[0] < deadline || deadline - from < 2 * HOUR, 'gave no warning');
      }
      if (deadline + DAY < until && job.staysOpen(deadline, deadline + DAY)) {
        checked.missed++;
        const isToldMissed = ({ date, request: { content } }) =>
          date > deadline &&
          date <= Math.max(deadline, from) + DAY &&
          /overdue/.test(content.title) &&
          (content.body.includes(`${name} (overdue)`) || content.body.split(' · ').length > 4);
        check(phone.rung.some(isToldMissed), 'was in no summary after it was missed');
      }
      for (const date of rings.filter(isNight)) {
        checked.atNight++;
        const eveningBefore = new Date(date - 8 * HOUR).setHours(18, 0, 0, 0);
        check(eveningBefore <= from, 'rang at night, though 18:00 was still ahead');
      }
    }
  }

  expect(faults).toEqual([]);
  expect(checked.rung).toBeGreaterThan(15);
  expect(checked.moved).toBeGreaterThan(5);
  expect(checked.broughtBack).toBeGreaterThan(1);
  expect(checked.missed).toBeGreaterThan(15);
  expect(checked.atNight).toBeGreaterThan(0);
}, 300_000);
