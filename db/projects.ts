import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Project, ProjectInput } from '@/libs/project';
import { Refusal } from '@/libs/refusal';
import { exactTime } from '@/libs/reminder-time';
import { enforce, projectRules } from '@/libs/validation';

import { findOrCreateCategory } from './categories';
import type { Database, Session } from './connection/database';
import { currentTime, status } from './filters';
import { categories, projects } from './schema';
import { withSearchColumns } from './search/indexing';

export async function readProject(database: Database, id: string): Promise<Project | null> {
  const project = await database.read(({ orm }) =>
    orm
      .select({
        id: projects.id,
        name: projects.name,
        clientName: projects.clientName,
        categoryName: categories.name,
        priority: projects.priority,
        deadline: projects.deadline,
        notes: projects.notes,
        reminderOffsetMin: projects.reminderOffsetMin,
        remindAt: projects.remindAt,
        status,
        completedAt: projects.completedAt,
        deletedAt: projects.deletedAt,
        createdAt: projects.createdAt,
        updatedAt: projects.updatedAt,
      })
      .from(projects)
      .leftJoin(categories, eq(categories.id, projects.categoryId))
      .where(eq(projects.id, id))
      .get(currentTime()),
  );
  return project ?? null;
}

async function toColumns(session: Session, input: ProjectInput) {
  const { categoryName, ...fields } = enforce(projectRules, input);
  const category = categoryName === null ? null : await findOrCreateCategory(session, categoryName);
  const [columns] = await withSearchColumns(session, [
    { ...fields, categoryName: category?.name ?? null },
  ]);
  const { deadline, reminderOffsetMin } = fields;
  return {
    ...columns!,
    categoryId: category?.id ?? null,
    remindAt: reminderOffsetMin === null ? null : exactTime(deadline, reminderOffsetMin),
    updatedAt: new Date().toISOString(),
  };
}

/** The gate of every change to a project: it must exist, and not be in Trash. */
async function requireEditable({ orm }: Session, id: string) {
  const { completedAt, updatedAt, deletedAt } = projects;
  const found = await orm
    .select({ completedAt, updatedAt, deletedAt })
    .from(projects)
    .where(eq(projects.id, id))
    .get();
  if (!found) throw new Refusal('This project no longer exists');
  if (found.deletedAt) throw new Refusal('This project is in Trash; restore it first');
  return { completedAt: found.completedAt, updatedAt: found.updatedAt };
}

export function createProject(database: Database, input: ProjectInput): Promise<string> {
  return database.write(async (session) => {
    const id = randomUUID();
    const columns = await toColumns(session, input);
    await session.orm.insert(projects).values({ ...columns, id, createdAt: columns.updatedAt });
    return id;
  });
}

export function updateProject(database: Database, id: string, input: ProjectInput): Promise<void> {
  return database.write(async (session) => {
    await requireEditable(session, id);
    const columns = await toColumns(session, input);
    await session.orm.update(projects).set(columns).where(eq(projects.id, id));
  });
}

type Completion = { completedAt: string | null; updatedAt: string };
export type CompletionChange = { id: string; before: Completion; after: Completion };

/** Returns the change for `undoCompletion`, or null if the project was already as asked. */
export function setCompleted(database: Database, id: string, completed: boolean) {
  return database.write(async (session): Promise<CompletionChange | null> => {
    const before = await requireEditable(session, id);
    if (completed === (before.completedAt !== null)) return null;
    const now = new Date().toISOString();
    const after = { completedAt: completed ? now : null, updatedAt: now };
    await session.orm.update(projects).set(after).where(eq(projects.id, id));
    return { id, before, after };
  });
}

/** Takes back one `setCompleted`, and nothing that happened since. */
export function undoCompletion(database: Database, { id, before, after }: CompletionChange) {
  return database.write(async (session) => {
    const current = await requireEditable(session, id);
    const updatedAt = current.updatedAt === after.updatedAt ? before.updatedAt : current.updatedAt;
    await session.orm
      .update(projects)
      .set({ completedAt: before.completedAt, updatedAt })
      .where(and(eq(projects.id, id), sql`${projects.completedAt} is ${after.completedAt}`));
  });
}
