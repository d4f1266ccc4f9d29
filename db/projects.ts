import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { postponed } from '@/libs/deadline';
import { difference, isEmpty } from '@/libs/difference';
import type { Project, ProjectInput } from '@/libs/project';
import { IN_TRASH, Refusal } from '@/libs/refusal';
import { reminderTimeAfterWrite } from '@/libs/reminder-time';
import { SEARCHED_FIELDS } from '@/libs/search/fields';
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

export async function requireProject(session: Session, id: string): Promise<Project> {
  const project = await selectProject(session, id);
  if (!project) throw new Refusal('This project no longer exists');
  return project;
}

async function requireEditable(session: Session, id: string): Promise<Project> {
  const project = await requireProject(session, id);
  if (project.deletedAt) throw new Refusal(IN_TRASH);
  return project;
}

type Columns = Partial<typeof projects.$inferInsert>;

/** Writes `columns` over a stored project, with the reminder time that follows from them. */
export async function overwrite({ orm }: Session, stored: Project, columns: Columns) {
  const remindAt = reminderTimeAfterWrite(stored, { ...stored, ...columns }, Date.now());
  await orm
    .update(projects)
    .set({ remindAt, ...columns })
    .where(eq(projects.id, stored.id));
}

/** Later even than a time from a fast clock, or a restore would take the change for the older. */
function nextUpdatedAt({ updatedAt }: Project): string {
  const [stored, now] = [Date.parse(updatedAt), Date.now()];
  return new Date(stored > now ? stored + 1 : now).toISOString();
}

async function withTextColumns(session: Session, input: ProjectInput) {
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
  { draftId }: SaveOptions = {},
): Promise<string> {
  return database.write(async (session) => {
    const id = randomUUID();
    const input = enforce(projectRules, typed);
    const columns = await withTextColumns(session, input);
    const createdAt = new Date().toISOString();
    const remindAt = reminderTimeAfterWrite(null, input, Date.now());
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
    const changed = difference<ProjectInput>(input, stored);
    if (draftId !== undefined) await removeDraft(session, draftId);
    if (isEmpty(changed)) return;

    const hasNewText = SEARCHED_FIELDS.some((field) => field in changed);
    const columns = hasNewText ? await withTextColumns(session, input) : changed;
    await overwrite(session, stored, { ...columns, updatedAt: nextUpdatedAt(stored) });
  });
}

type Stamped = Partial<Project> & Pick<Project, 'updatedAt'>;
/** What `undoChange` takes back. */
export type Change = { id: string; before: Stamped; after: Stamped };

/** Returns null if the project was already as asked. */
export function setCompleted(database: Database, id: string, completed: boolean) {
  return database.write(async (session): Promise<Change | null> => {
    const stored = await requireEditable(session, id);
    const { completedAt, updatedAt } = stored;
    if (completed === (completedAt !== null)) return null;
    const now = new Date().toISOString();
    const after = { completedAt: completed ? now : null, updatedAt: nextUpdatedAt(stored) };
    await overwrite(session, stored, after);
    return { id, before: { completedAt, updatedAt }, after };
  });
}

export function postponeProject(database: Database, id: string, days: number) {
  return database.write(async (session): Promise<Change> => {
    const stored = await requireEditable(session, id);
    const { deadline, reminderOffsetMin, remindAt, updatedAt } = stored;
    const later = enforce(projectRules.shape.deadline, postponed(deadline, days, Date.now()));
    // With the offset, since the old stored time would be wrong for any other.
    const after = { deadline: later, reminderOffsetMin, updatedAt: nextUpdatedAt(stored) };
    await overwrite(session, stored, after);
    return { id, before: { deadline, remindAt, updatedAt }, after };
  });
}

/** Takes back one change, and nothing that happened since. */
export function undoChange(database: Database, { id, before, after }: Change): Promise<void> {
  return database.write(async (session) => {
    const current = await requireEditable(session, id);
    const { updatedAt, ...written } = after;
    if (!isEmpty(difference<Project>(written, current))) return;
    const latest = current.updatedAt === updatedAt ? before : current;
    await overwrite(session, current, { ...before, updatedAt: latest.updatedAt });
  });
}
