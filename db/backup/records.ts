import type { Session } from '../connection/database';
import { categories, projects, settings } from '../schema';

/** The columns behind the keys of a backup file's records. */
export const categoryRecordFields = {
  id: categories.id,
  name: categories.name,
  createdAt: categories.createdAt,
};

export const projectRecordFields = {
  id: projects.id,
  name: projects.name,
  clientName: projects.clientName,
  categoryId: projects.categoryId,
  priority: projects.priority,
  deadline: projects.deadline,
  notes: projects.notes,
  reminderOffsetMin: projects.reminderOffsetMin,
  completedAt: projects.completedAt,
  deletedAt: projects.deletedAt,
  createdAt: projects.createdAt,
  updatedAt: projects.updatedAt,
};

export async function readSettingsRecord({ orm }: Session) {
  const { defaultReminderOffsetMin, summaryEnabled, sort } = settings;
  const fields = { defaultReminderOffsetMin, summaryEnabled, sort };
  return (await orm.select(fields).from(settings).get())!;
}
