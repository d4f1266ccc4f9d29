import { eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from './connection/database';
import { projects } from './schema';
import { compiled } from './connection/compiled';

/** What a reminder says about its project. */
export type ReminderSubject = { name: string; clientName: string | null; deadline: string };
export type StoredReminder = ReminderSubject & { projectId: string; fireAt: number };

const reminderColumn = sql`json_object(
  'projectId', ${projects.id},
  'fireAt', ${projects.remindAt},
  'name', ${projects.name},
  'clientName', ${projects.clientName},
  'deadline', ${projects.deadline})`;

const toReminders = (rows: [string][]) => rows.map(([json]) => JSON.parse(json) as StoredReminder);

const selectUpcoming = compiled<Record<string, unknown>, [string], []>(
  () => sql`
    select ${reminderColumn} from ${projects} where ${projects.completedAt} is null and ${projects.deletedAt} is null and ${projects.remindAt} > ${sql.placeholder('after')}
    order by ${projects.remindAt}, ${projects.seq} limit ${sql.placeholder('limit')}`,
);

const selectAtTimes = compiled<Record<string, unknown>, [projectId: string, fireAt: number], []>(
  () => sql`
    select ${projects.id}, ${projects.remindAt} from ${projects}
    where ${projects.completedAt} is null and ${projects.deletedAt} is null and ${projects.remindAt} in (select value from json_each(${sql.placeholder('times')}))`,
);

const selectOne = compiled<Record<string, unknown>, [string], []>(
  () =>
    sql`select ${reminderColumn} from ${projects} where ${projects.id} = ${sql.placeholder('id')}`,
);

/** The soonest reminders of unfinished, untrashed projects. */
export async function readUpcomingReminders(database: Database, after: number, limit: number) {
  return toReminders(await database.read(({ run }) => selectUpcoming(run, { after, limit })));
}

/** Which unfinished, untrashed projects have a reminder at any of `times`. */
export async function readRemindersAt(database: Database, times: number[]) {
  const values = { times: JSON.stringify(times) };
  const rows = await database.read(({ run }) => selectAtTimes(run, values));
  return rows.map(([projectId, fireAt]) => ({ projectId, fireAt }));
}

export async function readReminderSubject(database: Database, id: string) {
  const rows = await database.read(({ run }) => selectOne(run, { id }));
  const subject: ReminderSubject | undefined = toReminders(rows)[0];
  return subject;
}

/** Makes `notificationId` match `wanted`, a map from project id. `updatedAt` is left alone. */
export async function recordNotificationIds(database: Database, wanted: Map<string, string>) {
  const recorded = await database.read(({ orm }) =>
    orm
      .select({ id: projects.id, notificationId: projects.notificationId })
      .from(projects)
      .where(isNotNull(projects.notificationId))
      .values(),
  );
  const changes = new Map<string, string | null>(wanted);
  for (const [id, notificationId] of recorded as [string, string][]) {
    if (wanted.get(id) === notificationId) changes.delete(id);
    else if (!wanted.has(id)) changes.set(id, null);
  }
  if (changes.size === 0) return;
  const json = JSON.stringify(Object.fromEntries(changes));
  await database.write(({ orm }) =>
    orm
      .update(projects)
      .set({ notificationId: sql`change.value` })
      .from(sql`json_each(${json}) as change`)
      .where(eq(projects.id, sql`change.key`))
      .run(),
  );
}
