import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PRIORITIES, SORTS } from '@/libs/project';
import {
  bySearchColumn,
  PROMINENT_FIELDS,
  SEARCHED_FIELDS,
  searchColumn,
  type SearchedField,
} from '@/libs/search/fields';

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** What makes two names one category. */
  key: text('key').notNull().unique(),
  /** What categories are found by. */
  foldedName: text('folded_name').notNull(),
  createdAt: text('created_at').notNull(),
});

const searchColumnName = (field: SearchedField) =>
  searchColumn(field).replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

const untrashed = sql`deleted_at is null`;
const reminded = sql`completed_at is null and deleted_at is null and remind_at is not null`;

export const projects = sqliteTable(
  'projects',
  {
    /** Creation order: the tie-break of every list. */
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    name: text('name').notNull(),
    clientName: text('client_name'),
    categoryId: text('category_id').references(() => categories.id),
    priority: text('priority', { enum: PRIORITIES }).notNull(),
    deadline: text('deadline').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    /** When the reminder rings, in epoch milliseconds. Null means None, and nothing else. */
    remindAt: integer('remind_at'),
    notificationId: text('notification_id'),
    completedAt: text('completed_at'),
    deletedAt: text('deleted_at'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),

    /** A number that no project has had before, taken each time the searched text changes. */
    revision: integer('revision').notNull(),
    // Long text comes last, so that reading any other column never passes over it.
    ...bySearchColumn((field) => text(searchColumnName(field)).notNull()),
    notes: text('notes').notNull(),

    done: integer('done').generatedAlwaysAs(sql`completed_at is not null`),
    priorityOrder: integer('priority_order').generatedAlwaysAs(
      sql`case priority when 'urgent' then 0 when 'high' then 1 else 2 end`,
    ),
    /** Every searched field. A query never holds a line break, so no match spans two. */
    searchText: text('search_text').generatedAlwaysAs(
      sql.raw(SEARCHED_FIELDS.map(searchColumnName).join(' || char(10) || ')),
    ),
  },
  (table) => {
    const listOrder = [table.done, table.deadline, table.seq, table.priority] as const;
    const prominentText = PROMINENT_FIELDS.map((field) => table[searchColumn(field)]);
    return [
      index('projects_by_deadline')
        .on(...listOrder)
        .where(untrashed),
      index('projects_by_priority')
        .on(table.done, table.priorityOrder, table.deadline)
        .where(untrashed),
      index('projects_by_update').on(table.updatedAt).where(untrashed),
      // Holds all that a search tests, counts and sorts by, so only the rows of a page are visited.
      index('projects_search').on(
        table.revision,
        table.deletedAt,
        ...listOrder,
        table.priorityOrder,
        table.updatedAt,
        table.categoryId,
        ...prominentText,
        table.searchText,
      ),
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
  sort: text('sort', { enum: SORTS }).notNull().default('deadline'),
  /** Text that was deleted forever may still lie in the file. */
  wipePending: integer('wipe_pending', { mode: 'boolean' }).notNull().default(false),
});

/** What each open editor has changed. No foreign key: with one, SQLite cannot clear it by the page. */
export const drafts = sqliteTable('drafts', {
  /** In the order that the editors were opened. */
  id: integer('id').primaryKey(),
  /** Null for a new project, of which there can be several drafts. */
  projectId: text('project_id').unique(),
  changes: text('changes', { mode: 'json' }).notNull(),
});

/** A single row that counts revisions. The projects cannot: a deleted one would free its number. */
export const revisions = sqliteTable('revisions', {
  last: integer('last').notNull(),
});
