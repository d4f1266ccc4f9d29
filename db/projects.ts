import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { difference, isEmpty } from '@/libs/difference';
import type { Project, ProjectInput } from '@/libs/project';
import { Refusal } from '@/libs/refusal';
import { decideReminderTime, type ReminderChoice } from '@/libs/reminder-time';
import { enforce, projectRules } from '@/libs/validation';

import { findOrCreateCategory } from './categories';
import { compiled } from './connection/compiled';
import type { Database, Session } from './connection/database';
import { fromJson, jsonObject, type Json } from './connection/json';
import { removeDraft } from './drafts';
import { currentTime, type Now } from './filters';
import { projects } from './schema';
import { withSearchColumns } from './search/indexing';
import { basicFields } from './rows';

const selectById = compiled<Now & { id: string }, [Json<Project>]>((value) => {
  const project = jsonObject<Project>({
    ...basicFields,
    notes: projects.notes,
    reminderOffsetMin: projects.reminderOffsetMin,
    remindAt: projects.remindAt,
    completedAt: projects.completedAt,
    deletedAt: projects.deletedAt,
    createdAt: projects.createdAt,
    updatedAt: projects.updatedAt,
  });
  return sql`select ${project} as project from ${projects} where ${projects.id} = ${value('id')}`;
});

async function selectProject({ run }: Session, id: string): Promise<Project | null> {
  const [row] = await selectById(run, { ...currentTime(), id });
  return row ? fromJson(row[0]) : null;
}

export function readProject(database: Database, id: string): Promise<Project | null> {
  return database.read((session) => selectProject(session, id));
}

/** The gate of every change to a project: it must exist, and not be in Trash. */
async function requireEditable(session: Session, id: string): Promise<Project> {
  const project = await selectProject(session, id);
  if (!project) throw new Refusal('This project no longer exists');
  if (project.deletedAt) throw new Refusal('This project is in Trash; restore it first');
  return project;
}

/** Never earlier than before, or restoring a backup from a fast clock would undo the change. */
function nextUpdatedAt({ updatedAt }: Project): string {
  return new Date(Math.max(Date.now(), Date.parse(updatedAt))).toISOString();
}

async function toColumns(session: Session, input: ProjectInput) {
  const { categoryName } = input;
  const category = categoryName === null ? null : await findOrCreateCategory(session, categoryName);
  const [columns] = await withSearchColumns(session, [
    { ...input, categoryName: category?.name ?? null },
  ]);
  return { ...columns!, categoryId: category?.id ?? null };
}

/** The draft of the editor that saves goes in the same transaction, so it cannot be saved twice. */
type SaveOptions = { draftId?: number };

export function createProject(
  database: Database,
  typed: ProjectInput,
  { draftId, isFallback }: SaveOptions & Pick<ReminderChoice, 'isFallback'> = {},
): Promise<string> {
  return database.write(async (session) => {
    const id = randomUUID();
    const input = enforce(projectRules, typed);
    const columns = await toColumns(session, input);
    const createdAt = new Date().toISOString();
    const remindAt = decideReminderTime({ ...input, isFallback }, Date.now());
    await session.orm
      .insert(projects)
      .values({ ...columns, id, remindAt, createdAt, updatedAt: createdAt });
    if (draftId !== undefined) await removeDraft(session, draftId);
    return id;
  });
}

/** Lays `changes` over the project as it is stored now. If none differs, nothing is written. */
export function updateProject(
  database: Database,
  id: string,
  changes: Partial<ProjectInput>,
  { draftId }: SaveOptions = {},
): Promise<void> {
  return database.write(async (session) => {
    const stored = await requireEditable(session, id);
    const input = enforce(projectRules, { ...stored, ...changes });
    const changed = difference(input, stored);
    if (draftId !== undefined) await removeDraft(session, draftId);
    if (isEmpty(changed)) return;

    // Deciding at any other edit could move a reminder that has rung to a time still ahead.
    const isRetimed = 'deadline' in changed || 'reminderOffsetMin' in changed;
    const reminder = isRetimed && { remindAt: decideReminderTime(input, Date.now()) };
    const columns = {
      ...(await toColumns(session, input)),
      ...reminder,
      updatedAt: nextUpdatedAt(stored),
    };
    await session.orm.update(projects).set(columns).where(eq(projects.id, id));
  });
}

type Completion = { completedAt: string | null; updatedAt: string };
export type CompletionChange = { id: string; before: Completion; after: Completion };

/** Returns the change for `undoCompletion`, or null if the project was already as asked. */
export function setCompleted(database: Database, id: string, completed: boolean) {
  return database.write(async (session): Promise<CompletionChange | null> => {
    const stored = await requireEditable(session, id);
    const { completedAt, updatedAt } = stored;
    if (completed === (completedAt !== null)) return null;
    const now = new Date().toISOString();
    const after = { completedAt: completed ? now : null, updatedAt: nextUpdatedAt(stored) };
    await session.orm.update(projects).set(after).where(eq(projects.id, id));
    return { id, before: { completedAt, updatedAt }, after };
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
