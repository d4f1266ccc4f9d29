import { eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import type { FormChanges } from '@/libs/form';

import type { Database, Session } from './connection/database';
import { untrashed } from './filters';
import { drafts, projects } from './schema';

/** A project's unsaved changes. `projectId` is null for a new project. */
export type Draft = { id: number; projectId: string | null; changes: FormChanges };

/** The drafts that an editor can open, in the order that their editors stack. */
export async function readDrafts(database: Database): Promise<Draft[]> {
  const { id, projectId, changes } = drafts;
  const rows = await database.read(({ orm }) =>
    orm
      .select({ id, projectId, changes })
      .from(drafts)
      .leftJoin(projects, eq(projects.id, projectId))
      .where(or(isNull(projectId), sql`${projects.id} is not null and ${untrashed}`))
      .orderBy(isNotNull(projectId), id),
  );
  return rows as Draft[];
}

export function keepDraft(database: Database, draft: Draft): Promise<void> {
  return database.write(async ({ orm }) => {
    // An editor can outlive its project, whose text must then stay out of the file.
    if (draft.projectId && !(await orm.$count(projects, eq(projects.id, draft.projectId)))) return;
    await orm.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.id, set: draft });
  });
}

/**
 * Deleting one row can leave copies of it in pages that it once moved out of. Emptying the table
 * zeroes every page, so the other drafts are taken out and put back.
 */
export async function removeDraft({ orm }: Session, id: number): Promise<void> {
  const all = await orm.select().from(drafts);
  const others = all.filter((draft) => draft.id !== id);
  if (others.length === all.length) return;
  await orm.delete(drafts);
  if (others.length > 0) await orm.insert(drafts).values(others);
}

export function discardDraft(database: Database, id: number): Promise<void> {
  return database.write((session) => removeDraft(session, id));
}
