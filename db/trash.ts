import { and, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from './connection/database';
import { untrashed } from './filters';
import { overwrite, requireProject } from './projects';
import { drafts, projects } from './schema';
import type { Page } from './rows';
import { markWipePending, wipeIfPending } from './wipe';

export type TrashedProject = {
  id: string;
  name: string;
  clientName: string | null;
  deletedAt: string;
};

const trashed = isNotNull(projects.deletedAt);

export function readTrash(database: Database, { offset, limit }: Page) {
  return database.read(async ({ orm }) => {
    const { id, name, clientName } = projects;
    const rows: TrashedProject[] = await orm
      .select({ id, name, clientName, deletedAt: sql<string>`${projects.deletedAt}` })
      .from(projects)
      .where(trashed)
      .orderBy(desc(projects.deletedAt), desc(projects.seq))
      .limit(limit)
      .offset(offset);
    const counted = await orm.select({ total: count() }).from(projects).where(trashed).get();
    return { rows, total: counted?.total ?? 0 };
  });
}

export function moveToTrash(database: Database, id: string): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm
      .update(projects)
      .set({ deletedAt: new Date().toISOString() })
      .where(and(eq(projects.id, id), untrashed));
  });
}

export function takeOutOfTrash(database: Database, id: string): Promise<void> {
  return database.write(async (session) =>
    overwrite(session, await requireProject(session, id), { deletedAt: null }),
  );
}

/** Returns the ids of what it erased. */
async function erase(database: Database, condition: SQL | undefined): Promise<string[]> {
  const erased = await database.write(async (session) => {
    const { orm } = session;
    const erasedIds = orm.select({ id: projects.id }).from(projects).where(condition);
    await orm.delete(drafts).where(inArray(drafts.projectId, erasedIds));
    await markWipePending(session);
    return orm.delete(projects).where(condition).returning({ id: projects.id });
  });
  await wipeIfPending(database);
  return erased.map(({ id }) => id);
}

export function deleteForever(database: Database, id: string): Promise<string[]> {
  return erase(database, and(eq(projects.id, id), trashed));
}

export function emptyTrash(database: Database): Promise<string[]> {
  return erase(database, trashed);
}
