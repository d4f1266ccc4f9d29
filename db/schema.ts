import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PRIORITIES, SORTS } from '@/libs/project';
import { SIGNATURE_PARTS, type SignaturePart } from '@/libs/search/signature';

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  foldedName: text('folded_name').notNull().unique(),
  createdAt: text('created_at').notNull(),
});

/** One value for each part of a search signature, under the name of that part's column. */
export function bySignaturePart<Value>(valueOf: (part: SignaturePart) => Value) {
  const entries = SIGNATURE_PARTS.map((part) => [`signature${part}`, valueOf(part)]);
  return Object.fromEntries(entries) as Record<`signature${SignaturePart}`, Value>;
}

const untrashed = sql`deleted_at is null`;
const reminded = sql`completed_at is null and deleted_at is null and remind_at is not null`;

export const projects = sqliteTable(
  'projects',
  {
    /** Creation order: the tie-break of every list, and a short key for search hits. */
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    name: text('name').notNull(),
    clientName: text('client_name'),
    categoryId: text('category_id').references(() => categories.id),
    priority: text('priority', { enum: PRIORITIES }).notNull(),
    deadline: text('deadline').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    /** When the reminder rings, in epoch milliseconds: decided when the deadline or offset changes. */
    remindAt: integer('remind_at'),
    /** The last `remindAt` that came while the reminder was set on the device. */
    remindedAt: integer('reminded_at'),
    notificationId: text('notification_id'),
    completedAt: text('completed_at'),
    deletedAt: text('deleted_at'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),

    ...bySignaturePart((part) => integer(`signature_${part}`).notNull()),
    /** The folded name, with the start of each word marked. */
    markedName: text('marked_name').notNull(),
    foldedClient: text('folded_client').notNull(),
    foldedCategory: text('folded_category').notNull(),
    // Long text comes last, so that reading any other column never passes over it.
    notes: text('notes').notNull(),
    foldedNotes: text('folded_notes').notNull(),

    done: integer('done').generatedAlwaysAs(sql`completed_at is not null`),
    priorityOrder: integer('priority_order').generatedAlwaysAs(
      sql`case priority when 'urgent' then 0 when 'high' then 1 else 2 end`,
    ),
    /** All four fields. A query never holds a line break, so no match spans two. */
    searchText: text('search_text').generatedAlwaysAs(
      sql`replace(marked_name, char(1), '') || char(10) || folded_client || char(10) || folded_category || char(10) || folded_notes`,
    ),
  },
  (table) => {
    const listOrder = [table.done, table.deadline, table.seq, table.priority] as const;
    const signature = SIGNATURE_PARTS.map((part) => table[`signature${part}`]);
    const { markedName, foldedClient, foldedCategory, searchText } = table;
    return [
      index('projects_by_deadline')
        .on(...listOrder)
        .where(untrashed),
      index('projects_by_priority')
        .on(table.done, table.priorityOrder, table.deadline)
        .where(untrashed),
      index('projects_by_update').on(table.updatedAt).where(untrashed),
      // Holds all that a search reads, in tie-break order: one pass, with no sort and no look-ups.
      index('projects_search')
        .on(...listOrder, ...signature, markedName, foldedClient, foldedCategory, searchText)
        .where(untrashed),
      index('projects_in_trash')
        .on(table.deletedAt)
        .where(sql`deleted_at is not null`),
      index('projects_by_category').on(table.categoryId),
      index('projects_by_reminder').on(table.remindAt).where(reminded),
      index('projects_in_summary').on(table.deadline).where(reminded),
      index('projects_by_client')
        .on(table.clientName, table.updatedAt)
        .where(sql`deleted_at is null and client_name is not null`),
      index('projects_by_notification')
        .on(table.notificationId)
        .where(sql`notification_id is not null`),
    ];
  },
);

export const settings = sqliteTable('settings', {
  /** Always 1: the table has a single row. */
  id: integer('id').primaryKey(),
  schemaVersion: integer('schema_version').notNull(),
  remindersEnabled: integer('reminders_enabled', { mode: 'boolean' }).notNull().default(true),
  defaultReminderOffsetMin: integer('default_reminder_offset_min').default(1440),
  permissionAsked: integer('permission_asked', { mode: 'boolean' }).notNull().default(false),
  exactAlarmsOffered: integer('exact_alarms_offered', { mode: 'boolean' }).notNull().default(false),
  /** A refusal, not the person, switched reminders off. So permission brings them back. */
  offByRefusal: integer('off_by_refusal', { mode: 'boolean' }).notNull().default(false),
  summaryEnabled: integer('summary_enabled', { mode: 'boolean' }).notNull().default(true),
  /** When the summary of each local date was set to ring, so that a trip repeats no date. */
  summaryTimes: text('summary_times', { mode: 'json' })
    .$type<Record<string, number>>()
    .notNull()
    .default({}),
  sort: text('sort', { enum: SORTS }).notNull().default('deadline'),
  /** Text that was deleted forever may still lie in the file. */
  wipePending: integer('wipe_pending', { mode: 'boolean' }).notNull().default(false),
});

/** What each open editor has changed. No foreign key: with one, SQLite cannot clear it by the page. */
export const drafts = sqliteTable('drafts', {
  /** In the order that the editors were opened. */
  id: integer('id').primaryKey(),
  projectId: text('project_id'),
  changes: text('changes', { mode: 'json' }).notNull(),
});
