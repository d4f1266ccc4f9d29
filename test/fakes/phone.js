import { Platform } from 'react-native';

import { AndroidImportance } from '../../node_modules/expo-notifications/build/NotificationChannelManager.types';

const IOS_LIMIT = 64;
const ANDROID_LIMIT = 500;

const isSummary = ({ request }) => request.identifier.startsWith('summary');

/** A phone's notification system, after the source of expo-notifications and reports of each OS. */
class Phone {
  reset() {
    Object.assign(this, {
      /** unasked, granted, provisional or denied */
      permission: 'unasked',
      promptAnswer: 'granted',
      prompts: 0,
      channels: new Map(),
      exactAlarms: true,
      exactAlarmAnswer: true,
      exactAlarmPages: 0,
      uses24Hours: true,
      pending: new Map(),
      tray: new Map(),
      /** Every notification that was shown. */
      rung: [],
      calls: [],
      lastResponse: null,
      /** Runs before each call, and may throw or stall to fail it or kill the app there. */
      beforeCall: () => undefined,
    });
    this.endProcess();
  }

  get isAndroid() {
    return Platform.OS === 'android';
  }

  canShow({ trigger }) {
    const isBlocked = this.channels.get(trigger?.channelId)?.importance === AndroidImportance.NONE;
    return ['granted', 'provisional'].includes(this.permission) && !isBlocked;
  }

  /** A channel that exists keeps its settings. */
  createChannel(id, settings) {
    const defaults = { importance: AndroidImportance.HIGH, sound: 'default', enableVibrate: false };
    if (!this.channels.has(id)) this.channels.set(id, { id, ...defaults, ...settings });
    return this.channels.get(id);
  }

  deleteChannel(id) {
    this.channels.delete(id);
    for (const [identifier, { request }] of this.tray) {
      if (request.trigger?.channelId === id) this.tray.delete(identifier);
    }
  }

  get armedTitles() {
    return this.armed.map(({ request }) => request.content.title);
  }

  /** All that will ring, soonest first. */
  get alarms() {
    return [...this.pending.values()].filter(({ isArmed }) => isArmed).sort((a, b) => a.at - b.at);
  }

  /** The alarms that are not morning summaries. */
  get armed() {
    return this.alarms.filter((alarm) => !isSummary(alarm));
  }

  get summaries() {
    return this.alarms.filter(isSummary);
  }

  /** The title and time of all that has rung, morning summaries aside. */
  get reminderRings() {
    const rings = this.rung.filter((one) => !isSummary(one));
    return rings.map(({ request, date }) => [request.content.title, date]);
  }

  get rungTitles() {
    return this.rung.map(({ request }) => request.content.title);
  }

  failOnce(name) {
    this.beforeCall = (called) => {
      if (called !== name) return;
      this.beforeCall = () => undefined;
      throw new Error(`${name} failed`);
    };
  }

  add(request) {
    const { date } = request.trigger ?? {};
    if (date === undefined) return void this.show(request);
    const at = this.isAndroid ? date : Math.floor(date / 1000) * 1000;
    if (at <= Date.now()) {
      if (this.isAndroid) return void this.pending.delete(request.identifier);
      throw new Error('time interval must be greater than 0');
    }
    const entry = { request, at, isArmed: false, isExact: this.exactAlarms };
    const isNew = !this.pending.has(request.identifier);
    if (!this.isAndroid && isNew && this.pending.size >= IOS_LIMIT) {
      // Which one iOS drops is not dependable, so this drops the worst one to lose.
      this.pending.delete(this.alarms[0].request.identifier);
    }
    this.pending.set(request.identifier, entry);
    if (this.isAndroid && this.alarms.length >= ANDROID_LIMIT) throw new Error('Too many alarms');
    entry.isArmed = true;
  }

  /** Rings what is due. Until a test calls this, due reminders are simply late. */
  async deliverDue() {
    for (const { request, at } of this.alarms) {
      if (at > Date.now()) break;
      if (this.pending.delete(request.identifier)) await this.show(request);
    }
  }

  /** Moves the clock to `time`, ringing each alarm on the way at its own time. */
  async runUntil(time) {
    while (this.alarms[0]?.at <= time) {
      jest.setSystemTime(Math.max(this.alarms[0].at, Date.now()));
      await this.deliverDue();
      await jest.advanceTimersByTimeAsync(0);
    }
    jest.setSystemTime(time);
  }

  async show(request) {
    if (!this.canShow(request)) return;
    const notification = { request, date: Date.now() };
    if (this.isForeground) {
      const behaviour = await this.handler?.handleNotification(notification);
      if (!behaviour?.shouldShowBanner || (this.isAndroid && !behaviour.shouldPlaySound)) return;
    }
    this.tray.set(request.identifier, notification);
    this.rung.push(notification);
    if (this.isForeground) this.receivedListeners.forEach((listener) => listener(notification));
  }

  tap(notification = this.rung.at(-1)) {
    this.tray.delete(notification.request.identifier);
    this.lastResponse = { notification };
    this.responseListeners.forEach((listener) => listener({ notification }));
  }

  endProcess() {
    this.isForeground = true;
    this.handler = null;
    this.receivedListeners = new Set();
    this.responseListeners = new Set();
  }

  /** Android re-arms after a reboot, but drops what fell due while it was off. */
  reboot() {
    this.endProcess();
    if (!this.isAndroid) return;
    this.tray.clear();
    for (const [id, entry] of this.pending) {
      if (entry.at <= Date.now()) this.pending.delete(id);
      else entry.isArmed = true;
    }
  }

  /** Android disarms the alarms and still lists them. From version 15, it is more like a reboot. */
  forceStop() {
    this.endProcess();
    if (this.isAndroid) this.disarm();
  }

  setExactAlarms(isGranted) {
    if (!this.isAndroid) return;
    if (this.exactAlarms && !isGranted) this.disarm();
    this.exactAlarms = isGranted;
  }

  disarm() {
    for (const entry of this.pending.values()) entry.isArmed = false;
  }
}

export const phone = new Phone();
phone.reset();
