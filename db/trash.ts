import { and, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { Refusal } from '@/libs/refusal';

import type { Database } from './connection/database';
import { untrashed } from './filters';
import { projects } from './schema';
import type { Page } from './summaries';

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

export function restoreProject(database: Database, id: string): Promise<void> {
  return database.write(async ({ orm }) => {
    const restored = await orm
      .update(projects)
      .set({ deletedAt: null })
      .where(eq(projects.id, id))
      .returning({ id: projects.id });
    if (restored.length === 0) throw new Refusal('This project no longer exists');
  });
}

async function erase(database: Database, condition: SQL | undefined): Promise<void> {
  await database.write(({ orm }) => orm.delete(projects).where(condition).run());
  // `secure_delete` wipes the rows, but not copies left in pages that they once moved out of.
  // The delete stands even if the disk has no room for this rewrite; the next one covers it.
  await database.read(({ run }) => run('vacuum', [])).catch(() => undefined);
}

export function deleteForever(database: Database, id: string): Promise<void> {
  return erase(database, and(eq(projects.id, id), trashed));
}

export function emptyTrash(database: Database): Promise<void> {
  return erase(database, trashed);
}
