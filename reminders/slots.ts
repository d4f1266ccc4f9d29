import hash from '@emotion/hash';

/** The subject of the notification that more reminders are waiting than fit. */
export const OVERFLOW = 'overflow';
const SUMMARY = 'summary-';
// iOS is given a wait, to a time cut to whole seconds, so it can ring a moment early.
const EARLY_MS = 1500;

/** One ring, whatever its wording. Its subject is a project's id, a date's summary or `OVERFLOW`. */
export type Slot = { subject: string; fireAt: number };

/** Names a slot. */
export type SlotKey = string & { readonly kind: 'slot' };

/** Names a slot and its text, so comparing ids finds everything that an edit has outdated. */
export type NotificationId = string & { readonly kind: 'notification' };

export type LocalNotification = Slot & {
  id: NotificationId;
  key: SlotKey;
  title: string;
  body: string;
};

export const hasCome = ({ fireAt }: Slot) => fireAt <= Date.now() + EARLY_MS;

export const summarySubject = (date: string) => SUMMARY + date;

export const summaryDateOf = ({ subject }: Slot) =>
  subject.startsWith(SUMMARY) ? subject.slice(SUMMARY.length) : null;

/** The device should have delivered it over a minute ago. */
export const isHeldUp = ({ fireAt }: Slot) => fireAt < Date.now() - 60_000;

/** A summary speaks as of its time. Once a minute has turned, a pass must word it afresh. */
export const isStaleSummary = (slot: Slot) => summaryDateOf(slot) !== null && isHeldUp(slot);

export const projectIdOf = (slot: Slot) =>
  slot.subject === OVERFLOW || summaryDateOf(slot) ? null : slot.subject;

export function slotKey(slot: Slot): SlotKey {
  // A late summary is worded afresh for a later time, and is still the same ring.
  return (summaryDateOf(slot) ? slot.subject : `${slot.subject}_${slot.fireAt}`) as SlotKey;
}

export function slotOf(id: NotificationId): Slot {
  const [subject = '', fireAt] = id.split('_');
  return { subject, fireAt: Number(fireAt) };
}

export const keyOf = (id: NotificationId) => slotKey(slotOf(id));

/** Those of `ids` that are a project's reminder. */
export function byProjectId(ids: NotificationId[]): Record<string, NotificationId> {
  const entries = ids.map((id) => [projectIdOf(slotOf(id)), id]);
  return Object.fromEntries(entries.filter(([projectId]) => projectId !== null));
}

export function createNotification(slot: Slot, title: string, body: string): LocalNotification {
  const id = `${slot.subject}_${slot.fireAt}_${hash(`${title}\n${body}`)}` as NotificationId;
  return { ...slot, id, key: slotKey(slot), title, body };
}
