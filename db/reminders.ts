import { sql } from 'drizzle-orm';

import type { Project } from '@/libs/project';
import { decideReminderTime } from '@/libs/reminder-time';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonFields, jsonObject, toJson, type Json } from './connection/json';
import { currentTime, untrashed, type Now } from './filters';
import { projects, settings } from './schema';
import type { Settings } from './settings';
import { categoryName } from './rows';

const LONGEST_MOVE_MS = 86_400_000;

export type StoredReminder = Pick<
  Project,
  'id' | 'name' | 'clientName' | 'categoryName' | 'deadline'
> & { remindAt: number };

/** Unfinished, untrashed and with a reminder, spelt as the indexes of such projects are. */
export const reminded = sql`${projects.completedAt} is null and ${untrashed} and ${projects.remindAt} is not null`;

const exactTime = sql`(unixepoch(${projects.deadline}) - ${projects.reminderOffsetMin} * 60) * 1000`;
const unrung = sql`${projects.remindedAt} is not ${projects.remindAt}`;

const reminderColumn = jsonObject<StoredReminder>({
  id: projects.id,
  name: projects.name,
  clientName: projects.clientName,
  categoryName,
  deadline: projects.deadline,
  remindAt: projects.remindAt,
});

const selectUpcoming = compiled<{ after: number; limit: number }, [Json<StoredReminder>]>(
  (value) => sql`
    select ${reminderColumn} from ${projects}
    where ${reminded} and ${projects.remindAt} > ${value('after')}
    order by ${projects.remindAt}, ${projects.seq} limit ${value('limit')}`,
);

export async function readUpcomingReminders(database: Database, after: number, limit: number) {
  const rows = await database.read(({ run }) => selectUpcoming(run, { after, limit }));
  return rows.map(([row]) => fromJson(row));
}

const selectAtTimes = compiled<{ times: Json<number[]> }, [Json<StoredReminder>]>(
  (value) => sql`
    select ${reminderColumn} from ${projects}
    where ${reminded} and ${projects.remindAt} in (select value from json_each(${value('times')}))`,
);

export async function readRemindersAt(database: Database, times: number[]) {
  const rows = await database.read(({ run }) => selectAtTimes(run, { times: toJson(times) }));
  return rows.map(([row]) => fromJson(row));
}

const selectAnyAhead = compiled<Now, [1]>(
  (value) => sql`
    select 1 from ${projects} where ${reminded} and ${projects.deadline} > ${value('now')} limit 1`,
);

/** Whether a deadline that the person wants to hear of is still ahead. */
export async function hasRemindedDeadline(database: Database): Promise<boolean> {
  return (await database.read(({ run }) => selectAnyAhead(run, currentTime()))).length > 0;
}

const selectLastChance = compiled<{ longestMove: number }, [number | null]>(
  (value) => sql`
    select max(${exactTime}) from ${projects}
    where ${reminded} and ${unrung} and ${projects.remindAt} >=
      (select max(${projects.remindAt}) from ${projects} where ${reminded}) - ${value('longestMove')}`,
);

/** Until when some reminder could still ring. */
export async function readLastChanceToRing(database: Database): Promise<number | null> {
  const values = { longestMove: LONGEST_MOVE_MS };
  const [row] = await database.read(({ run }) => selectLastChance(run, values));
  return row?.[0] ?? null;
}

type Lapsed = { id: string; remindAt: number; deadline: string; reminderOffsetMin: number };
type Decision = Lapsed & { decided: number | null };

const selectLapsed = compiled<{ since: number; now: number }, [Json<Lapsed>]>((value) => {
  const { id, remindAt, deadline, reminderOffsetMin } = projects;
  return sql`
    select ${jsonObject<Lapsed>({ id, remindAt, deadline, reminderOffsetMin })} from ${projects}
    where ${reminded} and ${remindAt} between ${value('since')} and ${value('now')}
      and ${unrung} and ${exactTime} > ${value('now')}`;
});

// An edit that lands between the read and this write has made a decision of its own.
const updateLapsed = compiled<{ decisions: Json<Decision[]> }, []>((value) => {
  const decision = jsonFields<Decision>('decision');
  return sql`
    update ${projects} set remind_at = ${decision('decided')}
    from json_each(${value('decisions')}) as decision
    where ${projects.id} = ${decision('id')} and ${projects.deadline} = ${decision('deadline')}
      and ${projects.reminderOffsetMin} = ${decision('reminderOffsetMin')}`;
});

/**
 * Decides again each reminder whose moved time went by unrung while its exact time is still ahead,
 * unless the device `hasIt`. Returns whether there was any.
 */
export async function decideLapsedReminders(
  database: Database,
  now: number,
  hasIt: (id: string, remindAt: number) => boolean,
): Promise<boolean> {
  const since = now - LONGEST_MOVE_MS;
  const rows = await database.read(({ run }) => selectLapsed(run, { since, now }));
  const decisions = rows
    .map(([row]) => fromJson(row))
    .filter(({ id, remindAt }) => !hasIt(id, remindAt))
    .map((lapsed) => ({ ...lapsed, decided: decideReminderTime(lapsed, now) }));
  if (decisions.length === 0) return false;
  await database.write(({ run }) => updateLapsed(run, { decisions: toJson(decisions) }));
  return true;
}

const selectNotificationIds = compiled<Record<never, never>, [Json<string[]>]>(
  () => sql`
    select json_group_array(${projects.notificationId}) from ${projects}
    where ${projects.notificationId} is not null`,
);

export async function readNotificationIds(database: Database): Promise<string[]> {
  const [row] = await database.read(({ run }) => selectNotificationIds(run, {}));
  return row ? fromJson(row[0]) : [];
}

/** Where a project's reminder stands on the device. */
export type Standing = { id: string; notificationId: string | null; remindedAt: number | null };

const updateStandings = compiled<{ standings: Json<Standing[]> }, []>((value) => {
  const standing = jsonFields<Standing>('standing');
  return sql`
    update ${projects}
    set notification_id = ${standing('notificationId')}, reminded_at = ${standing('remindedAt')}
    from json_each(${value('standings')}) as standing where ${projects.id} = ${standing('id')}`;
});

/** Stores what a pass has changed on the device. `updatedAt` is left alone. */
export function recordPass(
  database: Database,
  standings: Standing[],
  summaryTimes: Settings['summaryTimes'],
): Promise<void> {
  return database.write(async ({ orm, run }) => {
    await updateStandings(run, { standings: toJson(standings) });
    await orm.update(settings).set({ summaryTimes });
  });
}
