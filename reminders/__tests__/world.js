// A person, the app and a phone, beside a plain account of what should be pending and ring.
import assert from 'node:assert/strict';

import { openDatabase } from '@/db/open';
import {
  createProject,
  postponeProject,
  setCompleted,
  undoChange,
  updateProject,
} from '@/db/projects';
import { readSettings, updateSettings } from '@/db/settings';
import { deleteForever, moveToTrash, takeOutOfTrash } from '@/db/trash';
import { failSql, NOW, projectInput, stored } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';
import { travelTo } from '@/test/time-zone';

import { installVersion1 } from './format-1';
import { startApp } from './harness';
import { exactTimeOf, MINUTE, ringTime, summariesOf } from './reference';

// Small, so that short sequences run into it.
const CAPACITY = 6;
const PLANNING_READS = /"remind_at" is not null/;
const ZONES = ['America/New_York', 'Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo'];

const slotOf = ({ identifier }) => identifier.split('_').slice(0, 2).join('_');
const ownSlot = ({ id, fireAt }) => `${id}_${fireAt}`;
const timeOf = (slot) => Number(slot.split('_')[1]);
const isSummary = (slot) => slot.startsWith('summary');

const toInput = ({ name, deadline, offset }) =>
  projectInput({ name, deadline: new Date(deadline).toISOString(), reminderOffsetMin: offset });

export class World {
  projects = [];
  names = 0;
  wantsReminders = true;
  /** Slots that fell due while they were set, and so must ring unless the person calls them off. */
  promised = new Set();
  /** What was set when the last step had settled. */
  set = [];
  rungSlots = new Set();
  seen = {
    reminders: 0,
    moved: 0,
    summaries: 0,
    decidedAgain: 0,
    rungEarly: 0,
    overflows: 0,
    late: 0,
  };

  static async begin(version1Steps) {
    closeConnections();
    phone.reset();
    travelTo(ZONES[0]);
    jest.setSystemTime(NOW);
    const world = new World();
    if (version1Steps) {
      world.projects = version1Steps.map((step) => world.invent(step));
      const ids = installVersion1(world.projects.map(toInput));
      for (const [index, one] of world.projects.entries()) {
        one.id = ids[index];
        // Version 1.0 has rung these, so the upgrade leaves them alone.
        if (one.offset !== null && exactTimeOf(one) <= NOW) one.fireAt = exactTimeOf(one);
      }
    }
    world.database = await openDatabase(version1Steps ? undefined : ':memory:');
    sqliteHost.connections.forEach((connection) => connection.exec('pragma synchronous = off'));
    await world.perform({ kind: 'relaunch', fault: version1Steps?.[0].fault });
    return world;
  }

  get open() {
    return this.projects.filter((one) => !one.doneAt && !one.trashedAt);
  }

  get live() {
    return this.isOn ? this.open.filter(({ fireAt }) => fireAt !== null) : [];
  }

  async perform(step) {
    const { fault } = step;
    const kill = Promise.withResolvers();
    const mendReads = fault?.kind === 'failedReads' && failSql(PLANNING_READS);
    let calls = 0;
    phone.beforeCall = (_, takeEffect) => {
      if (mendReads || calls++ !== fault?.atCall) return undefined;
      if (fault.kind === 'failure') throw new Error('The call failed');
      if (fault.kind === 'killAfter') void Promise.resolve(takeEffect()).then(kill.resolve);
      else kill.resolve();
      return new Promise(() => {});
    };
    const wasKilled = await Promise.race([
      this[step.kind](step)
        .then(() => this.reminders.reconcile())
        .then(() => false),
      kill.promise.then(() => true),
    ]);
    phone.beforeCall = () => undefined;
    if (mendReads) mendReads();
    if (wasKilled) {
      // These take a late reminder off the phone before they show it.
      if (['relaunch', 'reboot', 'forceStop', 'exactAlarms', 'rename', 'trip'].includes(step.kind))
        this.promised.clear();
      await this.relaunch();
    }
    await this.reminders.reconcile();
    await this.check();
  }

  invent({ minutes, isOnlyADate, ...step }) {
    const offset = isOnlyADate ? 1440 : step.offset;
    const time = Date.now() + (minutes + (offset ?? 0)) * MINUTE;
    const deadline = isOnlyADate ? new Date(time).setHours(23, 59) : time;
    const fireAt = ringTime({ deadline, offset });
    return {
      name: `Project ${++this.names}`,
      deadline,
      offset,
      fireAt,
      doneAt: null,
      trashedAt: null,
    };
  }

  async create(step) {
    const project = this.invent(step);
    project.id = await createProject(this.database, toInput(project));
    this.projects.push(project);
    await this.reminders.afterWrite();
  }

  async change(target, isTrashed, write) {
    const candidates = this.projects.filter((one) => Boolean(one.trashedAt) === isTrashed);
    if (candidates.length === 0) return;
    await write(candidates[target % candidates.length]);
    await this.reminders.afterWrite();
  }

  move = (step) =>
    this.change(step.target, false, (one) => {
      const { deadline, offset, fireAt } = this.invent(step);
      if (deadline !== one.deadline || offset !== one.offset)
        Object.assign(one, { deadline, offset, fireAt });
      return updateProject(this.database, one.id, toInput(one));
    });

  rename = ({ target }) =>
    this.change(target, false, (one) => {
      one.name = `Project ${++this.names}`;
      return updateProject(this.database, one.id, toInput(one));
    });

  /** With `flag` off, it is undone at once. */
  postpone = ({ target, flag, isOnlyADate }) =>
    this.change(target, false, async (one) => {
      if (one.doneAt) return;
      const change = await postponeProject(this.database, one.id, isOnlyADate ? 1 : 7);
      if (!flag) return undoChange(this.database, change);
      one.deadline = Date.parse(change.after.deadline);
      one.fireAt = ringTime(one);
    });

  /** Clears `doneAt` or `trashedAt`, and decides again a time that went by meanwhile. */
  bringBack(one, closedAt) {
    const wentBy = one.fireAt > one[closedAt] && one.fireAt <= Date.now();
    one[closedAt] = null;
    if (!wentBy || exactTimeOf(one) <= Date.now()) return;
    one.fireAt = ringTime(one);
    this.seen.decidedAgain++;
  }

  completeOrReopen = ({ target }) =>
    this.change(target, false, (one) => {
      if (one.doneAt) this.bringBack(one, 'doneAt');
      else one.doneAt = Date.now();
      return setCompleted(this.database, one.id, one.doneAt !== null);
    });

  trash = ({ target }) =>
    this.change(target, false, (one) => {
      one.trashedAt = Date.now();
      return moveToTrash(this.database, one.id);
    });

  takeOutOfTrash = ({ target }) =>
    this.change(target, true, (one) => {
      this.bringBack(one, 'trashedAt');
      return takeOutOfTrash(this.database, one.id);
    });

  delete = ({ target }) =>
    this.change(target, true, (one) => {
      this.projects.splice(this.projects.indexOf(one), 1);
      return deleteForever(this.database, one.id);
    });

  toggle = ({ flag }) => this.reminders.setEnabled((this.wantsReminders = flag));

  toggleSummary = ({ flag }) => updateSettings(this.database, { summaryEnabled: flag });

  async permission({ flag }) {
    const answer = flag ? 'granted' : 'denied';
    if (phone.permission === 'unasked') phone.promptAnswer = answer;
    else phone.permission = answer;
  }

  async exactAlarms({ flag }) {
    phone.setExactAlarms(flag);
  }

  passTime(minutes) {
    jest.setSystemTime(Date.now() + Math.abs(minutes) * MINUTE);
    for (const one of this.set) if (one.fireAt <= Date.now()) this.promised.add(ownSlot(one));
  }

  /** With `flag` off the phone is slow, and what falls due stays pending. */
  async wait({ minutes, flag, target }) {
    this.passTime(minutes);
    phone.isForeground = target % 2 === 0;
    if (flag) await phone.deliverDue();
    phone.isForeground = true;
  }

  /** To just past the next reminder's time, be its project open or not. */
  waitForNext(step) {
    const ahead = this.projects
      .map(({ fireAt }) => (fireAt - Date.now()) / MINUTE)
      .filter((minutes) => minutes > 0);
    return this.wait({ ...step, minutes: Math.min(...ahead, 2000) + 1 });
  }

  async setClockBack({ minutes }) {
    jest.setSystemTime(Date.now() - Math.abs(minutes) * MINUTE);
    for (const slot of [...this.rungSlots, ...this.promised]) {
      if (timeOf(slot) <= Date.now()) continue;
      this.seen.rungEarly += this.rungSlots.delete(slot);
      this.promised.delete(slot);
    }
  }

  async trip({ target }) {
    const before = new Date().getTimezoneOffset();
    travelTo(ZONES[target % ZONES.length]);
    // A flight west can bring one date's summary twice.
    if (new Date().getTimezoneOffset() <= before) return;
    for (const slot of this.rungSlots) if (isSummary(slot)) this.rungSlots.delete(slot);
  }

  async relaunch() {
    this.reminders = startApp(this.database, { capacity: CAPACITY });
  }

  async forceStop({ minutes }) {
    phone.forceStop();
    this.passTime(minutes);
    await this.relaunch();
  }

  async reboot({ minutes }) {
    this.passTime(minutes);
    phone.reboot();
    if (phone.isAndroid) this.promised.clear();
    await this.relaunch();
  }

  async swipeTrayAway() {
    phone.tray.clear();
  }

  async check() {
    const { remindersEnabled, summaryEnabled } = await readSettings(this.database);
    if (phone.permission === 'denied')
      assert(!remindersEnabled, 'A refusal switches reminders off');
    this.isOn = this.wantsReminders && phone.permission === 'granted';
    const rows = stored();
    this.checkStoredTimes(rows);
    this.checkWhatRang();
    const late = this.checkWhatIsLate();
    this.checkWhatIsAhead(late, summaryEnabled);
    this.checkRecords(rows);
  }

  isWanted(slot) {
    if (isSummary(slot)) return this.live.length > 0;
    return this.live.some((one) => slot === ownSlot(one) || slot === `overflow_${one.fireAt}`);
  }

  checkStoredTimes(rows) {
    assert.equal(
      rows.map((row) => row.remind_at).join(),
      this.projects.map(({ fireAt }) => fireAt).join(),
      'Only writes decide',
    );
  }

  checkWhatRang() {
    for (const { request, date } of phone.rung.splice(0)) {
      const slot = slotOf(request);
      const [subject] = slot.split('_');
      const repeats = (other) => (isSummary(slot) ? other.startsWith(subject) : other === slot);
      assert(![...this.rungSlots].some(repeats), 'Nothing rings twice');
      assert(this.isWanted(slot), 'Nothing rings for finished work');
      assert(date >= timeOf(slot), 'Nothing rings early');
      this.rungSlots.add(slot);
      this.seen[isSummary(slot) ? 'summaries' : 'reminders']++;
      this.seen.moved += this.live.some(
        (one) => ownSlot(one) === slot && one.fireAt < exactTimeOf(one),
      );
    }
  }

  checkWhatIsLate() {
    assert.equal(phone.alarms.length, phone.pending.size, 'All that is listed is armed');
    const late = phone.alarms
      .filter(({ at }) => at <= Date.now())
      .map(({ request }) => slotOf(request));
    assert(
      late.every((slot) => this.isWanted(slot)),
      'A late reminder is still wanted',
    );
    for (const slot of this.promised) {
      if (!this.isWanted(slot) || this.rungSlots.has(slot)) this.promised.delete(slot);
      else assert(late.includes(slot), 'Nothing is lost');
    }
    return late;
  }

  checkWhatIsAhead(late, summaryEnabled) {
    const summaries = this.isOn && summaryEnabled ? summariesOf(this.open).slice(0, 10) : [];
    const upcoming = this.live
      .filter(({ fireAt }) => fireAt > Date.now())
      .sort((a, b) => a.fireAt - b.fireAt);
    const room = Math.max(0, CAPACITY - late.length - summaries.length);
    this.set = upcoming.slice(0, room);
    const expected = [
      ...this.set.map(({ name, fireAt }) => `${fireAt} ${name}`),
      ...summaries.map(({ at, title }) => `${at} ${title}`),
    ];
    this.seen.overflows += upcoming.length > room;
    this.seen.late += late.length;
    if (upcoming[room]) expected.push(`${upcoming[room].fireAt} More reminders are due`);
    const actual = phone.alarms
      .filter(({ at }) => at > Date.now())
      .map(({ at, request }) => `${at} ${request.content.title}`);
    assert.deepEqual(
      actual.sort(),
      expected.sort(),
      'What is pending is what the database calls for',
    );
  }

  checkRecords(rows) {
    const recorded = rows.flatMap((row) => row.notification_id ?? []);
    const pending = [...phone.pending.keys()].filter((id) => !/^(overflow|summary)/.test(id));
    assert.equal(recorded.sort().join(), pending.sort().join(), 'notificationId is true');

    const { open } = this;
    for (const [id, { request }] of phone.tray) {
      const isOpen = isSummary(id)
        ? request.content.body
            .match(/Project \d+/g)
            .every((name) => open.some((one) => one.name === name))
        : id.startsWith('overflow') || open.some((one) => id.startsWith(one.id));
      assert(isOpen, 'The tray holds no finished work');
    }
  }
}
