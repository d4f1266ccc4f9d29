import { sql } from 'drizzle-orm';

import { difference, isEmpty } from '@/libs/difference';
import type { Project } from '@/libs/project';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonObject, toJson, type Json } from './connection/json';
import { currentTime, untrashed, type Now } from './filters';
import { categoryName } from './rows';
import { projects } from './schema';

export type StoredReminder = Pick<
  Project,
  'id' | 'name' | 'clientName' | 'categoryName' | 'deadline'
> & { remindAt: number };

/** Unfinished, untrashed and with a reminder, spelt as the indexes of such projects are. */
export const reminded = sql`${projects.completedAt} is null and ${untrashed} and ${projects.remindAt} is not null`;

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

type NotificationIds = Record<string, string | null>;

const selectNotificationIds = compiled<Record<never, never>, [Json<NotificationIds>]>(
  () => sql`
    select json_group_object(${projects.id}, ${projects.notificationId}) from ${projects}
    where ${projects.notificationId} is not null`,
);

const updateNotificationIds = compiled<{ changes: Json<Partial<NotificationIds>> }, []>(
  (value) => sql`
    update ${projects} set notification_id = change.value
    from json_each(${value('changes')}) as change where ${projects.id} = change.key`,
);

/** Gives these projects their `notificationId`, and all others none. `updatedAt` is left alone. */
export async function storeNotificationIds(database: Database, byProjectId: NotificationIds) {
  const [row] = await database.read(({ run }) => selectNotificationIds(run, {}));
  const stored = fromJson(row![0]);
  const changes = difference(byProjectId, stored);
  for (const id of Object.keys(stored)) if (!(id in byProjectId)) changes[id] = null;
  if (isEmpty(changes)) return;
  await database.write(({ run }) => updateNotificationIds(run, { changes: toJson(changes) }));
}
