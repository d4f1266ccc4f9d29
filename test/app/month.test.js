// A month in which a person enters ordinary deadlines, finishes some, and touches no setting.
import { faker } from '@faker-js/faker/locale/en';

import { stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const HOUR = 3_600_000;
const DAYS = 31; // New York's clocks go forward on the 14th.
const TIMES_DUE = [null, null, null, null, 0.5, 6, 7.5, 9, 12, 17, 17, 22.5];

const pick = faker.helpers.arrayElement;
const at = (day, hours) => new Date(2027, 2, 4 + day, 0, hours * 60).getTime();
const hourOf = (time) => new Date(time).getHours();

/** The app is closed between visits, so all that rings was set by the visit before. */
async function visit(time, doThings) {
  phone.isForeground = false;
  await phone.runUntil(time);
  phone.isForeground = true;
  await doThings();
  await app.quit();
}

async function playMonth() {
  const entries = [];
  for (let day = 0; day < DAYS; day++) {
    const visits = faker.helpers.arrayElements([7.25, 10, 14.5, 17.75, 20, 23], { min: 0, max: 3 });
    for (const hours of visits.sort((a, b) => a - b)) {
      const [dueDay, dueHours] = [day + pick([0, 0, 1, 1, 1, 2, 3, 5, 9]), pick(TIMES_DUE)];
      const name = `Job ${entries.length}.`;
      await visit(at(day, hours), async () => {
        await app.launch();
        await app.create({ name, date: at(dueDay, 12), time: dueHours && at(dueDay, dueHours) });
        const { id, deadline } = stored().at(-1);
        entries.push({ id, name, enteredAt: Date.now(), deadline: Date.parse(deadline) });
      });
    }
    const finished = entries.filter((one) => !one.doneAt).at(-faker.number.int({ min: 1, max: 4 }));
    if (!finished || faker.datatype.boolean()) continue;
    await visit(at(day, 23.5), async () => {
      await app.launch([], `/project/${finished.id}`);
      await app.press('Mark complete');
      finished.doneAt = Date.now();
    });
  }
  await visit(at(DAYS + 4, 12), () => app.launch());
  await visit(at(DAYS + 14, 12), () => undefined);
  return entries;
}

test('under default settings, no deadline of a month passes unnoticed', async () => {
  faker.seed(27);
  const entries = await playMonth();
  const faults = [];
  const checked = { warned: 0, missed: 0, atNight: 0 };

  for (const { name, enteredAt, deadline, doneAt = Infinity } of entries) {
    const check = (holds, fault) => holds || faults.push(`${name} ${fault}`);
    const rings = phone.rung.filter(({ request }) => request.content.title === name);
    const mentions = phone.rung.filter(({ request }) => request.content.body.includes(name));
    check(rings.length <= 1, 'rang twice');
    check(
      [...rings, ...mentions].every(({ date }) => date <= doneAt),
      'was told of when finished',
    );

    if (doneAt > deadline && deadline - enteredAt >= 2 * HOUR) {
      checked.warned++;
      check(rings[0]?.date < deadline, 'had no reminder before its deadline');
    }
    if (doneAt > deadline + 24 * HOUR) {
      checked.missed++;
      const isToldMissed = ({ date, request: { content } }) =>
        date > deadline &&
        date <= deadline + 24 * HOUR &&
        /overdue/.test(content.title) &&
        (content.body.includes(`${name} (overdue)`) || / more$/.test(content.body));
      check(phone.rung.some(isToldMissed), 'was in no summary after it was missed');
    }
    for (const { date } of rings.filter((one) => hourOf(one.date) >= 22 || hourOf(one.date) < 7)) {
      checked.atNight++;
      const eveningBefore = new Date(date - 8 * HOUR).setHours(18, 0, 0, 0);
      check(eveningBefore <= enteredAt, 'rang at night, though 18:00 was still ahead');
    }
  }

  expect(faults).toEqual([]);
  expect(checked.warned).toBeGreaterThan(20);
  expect(checked.missed).toBeGreaterThan(15);
  expect(checked.atNight).toBeGreaterThan(0);
}, 300_000);
