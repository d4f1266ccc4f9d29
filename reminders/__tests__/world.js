// A person, the app and a phone, beside a plain account of what should be pending and ring.
import assert from 'node:assert/strict';

import { openDatabase } from '@/db/connection/database';
import { createProject, setCompleted, updateProject } from '@/db/projects';
import { readSettings } from '@/db/settings';
import { deleteForever, moveToTrash, restoreProject } from '@/db/trash';
import { NOW, projectInput, stored } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { closeConnections } from '@/test/node/sqlite';

import { startApp } from './harness';

// Small, so that short sequences run into it.
const CAPACITY = 3;
const MINUTE = 60_000;

const slotOf = ({ identifier }) => identifier.split('_').slice(0, 2).join('_');
const ownSlot = ({ id, fireAt }) => `${id}_${fireAt}`;

export class World {
  projects = [];
  /** Slots that fell due while they were set, and so must ring unless the person calls them off. */
  promised = new Set();
  /** What was set when the last step had settled. */
  set = [];
  rungSlots = new Set();
  ringsChecked = 0;

  static async begin() {
    closeConnections();
    phone.reset();
    jest.setSystemTime(NOW);
    const world = new World();
    world.database = await openDatabase(':memory:');
    await world.perform({ kind: 'relaunch' });
    return world;
  }

  get live() {
    const isLive = (one) => !one.isDone && !one.isTrashed && one.fireAt !== null;
    return this.isOn ? this.projects.filter(isLive) : [];
  }

  async perform(step) {
    const { fault } = step;
    const kill = Promise.withResolvers();
    let calls = 0;
    phone.beforeCall = (_, takeEffect) => {
      if (calls++ !== fault?.atCall) return undefined;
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
    if (wasKilled) {
      if (['relaunch', 'reboot', 'forceStop', 'exactAlarms'].includes(step.kind))
        this.promised.clear();
      await this.relaunch();
    }
    await this.reminders.reconcile();
    await this.check();
  }

  async create({ minutes, offset }) {
    const project = { isDone: false, isTrashed: false };
    project.id = await createProject(this.database, this.describe(project, minutes, offset));
    this.projects.push(project);
    await this.reminders.afterWrite();
  }

  describe(project, minutes, offset) {
    const deadline = Date.now() + (minutes + (offset ?? 0)) * MINUTE;
    const name = `Project ${(this.names = (this.names ?? 0) + 1)}`;
    Object.assign(project, {
      name,
      offset,
      fireAt: offset === null ? null : Date.now() + minutes * MINUTE,
    });
    return projectInput({
      name,
      deadline: new Date(deadline).toISOString(),
      reminderOffsetMin: offset,
    });
  }

  async change(target, isTrashed, write) {
    const candidates = this.projects.filter((one) => one.isTrashed === isTrashed);
    if (candidates.length === 0) return;
    await write(candidates[target % candidates.length]);
    await this.reminders.afterWrite();
  }

  move = ({ target, minutes, offset }) =>
    this.change(target, false, (one) =>
      updateProject(this.database, one.id, this.describe(one, minutes, offset)),
    );

  rename = ({ target }) =>
    this.change(target, false, (one) => {
      const minutes = ((one.fireAt ?? Date.now()) - Date.now()) / MINUTE;
      return updateProject(this.database, one.id, this.describe(one, minutes, one.offset));
    });

  completeOrReopen = ({ target }) =>
    this.change(target, false, (one) =>
      setCompleted(this.database, one.id, (one.isDone = !one.isDone)),
    );

  trash = ({ target }) =>
    this.change(target, false, (one) =>
      moveToTrash(this.database, Object.assign(one, { isTrashed: true }).id),
    );

  restore = ({ target }) =>
    this.change(target, true, (one) =>
      restoreProject(this.database, Object.assign(one, { isTrashed: false }).id),
    );

  delete = ({ target }) =>
    this.change(target, true, (one) => {
      this.projects.splice(this.projects.indexOf(one), 1);
      return deleteForever(this.database, one.id);
    });

  toggle = ({ flag }) => this.reminders.setEnabled(flag).catch(() => undefined);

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
    const { remindersEnabled, permissionAsked } = await readSettings(this.database);
    if (permissionAsked && !phone.canShow)
      assert(!remindersEnabled, 'A refusal switches reminders off');
    this.isOn = remindersEnabled && phone.canShow;
    const live = new Set(this.live.map(ownSlot));
    const isWanted = (slot) =>
      live.has(slot) || this.live.some(({ fireAt }) => slot === `overflow_${fireAt}`);

    for (const { request, date } of phone.rung.splice(0)) {
      const slot = slotOf(request);
      assert(!this.rungSlots.has(slot), 'Nothing rings twice');
      assert(isWanted(slot), 'Nothing rings for finished work');
      assert(date >= Number(slot.split('_')[1]), 'Nothing rings early');
      this.rungSlots.add(slot);
      this.ringsChecked++;
    }

    assert.equal(phone.armed.length, phone.pending.size, 'All that is listed is armed');
    const late = phone.armed
      .filter(({ at }) => at <= Date.now())
      .map(({ request }) => slotOf(request));
    assert(late.every(isWanted), 'A late reminder is still wanted');
    for (const slot of this.promised) {
      if (!live.has(slot) || this.rungSlots.has(slot)) this.promised.delete(slot);
      else assert(late.includes(slot), 'Nothing is lost');
    }

    const upcoming = this.live
      .filter(({ fireAt }) => fireAt > Date.now())
      .sort((a, b) => a.fireAt - b.fireAt);
    const room = Math.max(0, CAPACITY - late.length);
    this.set = upcoming.slice(0, room);
    const expected = this.set.map(({ name, fireAt }) => `${fireAt} ${name}`);
    if (upcoming[room]) expected.push(`${upcoming[room].fireAt} More reminders are due`);
    const actual = phone.armed
      .filter(({ at }) => at > Date.now())
      .map(({ at, request }) => `${at} ${request.content.title}`);
    assert.deepEqual(
      actual.sort(),
      expected.sort(),
      'What is pending is what the database calls for',
    );

    const recorded = stored()
      .map((row) => row.notification_id)
      .filter(Boolean);
    const pendingIds = [...phone.pending.keys()].filter((id) => !id.startsWith('overflow'));
    assert.equal(recorded.sort().join(), pendingIds.sort().join(), 'notificationId is true');
    for (const { request } of phone.tray.values()) {
      const project = this.projects.find(({ id }) => request.identifier.startsWith(id));
      const isOpen = project
        ? !project.isDone && !project.isTrashed
        : request.identifier.startsWith('overflow');
      assert(isOpen, 'The tray holds no finished work');
    }
  }
}
