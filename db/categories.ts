import { count, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { Refusal } from '@/libs/refusal';
import { fold } from '@/libs/search/fold';
import { signatureOf } from '@/libs/search/signature';
import { pluralize } from '@/libs/text';
import { categoryNameRules, enforce } from '@/libs/validation';

import type { Database, Session } from './connection/database';
import { bySignaturePart, categories, projects } from './schema';

export type Category = typeof categories.$inferSelect;

export function readCategories(database: Database): Promise<Category[]> {
  return database.read(({ orm }) => orm.select().from(categories).orderBy(categories.foldedName));
}

function findByFoldedName({ orm }: Session, foldedName: string) {
  return orm.select().from(categories).where(eq(categories.foldedName, foldedName)).get();
}

export async function findOrCreateCategory(session: Session, name: string): Promise<Category> {
  const foldedName = fold(name);
  const existing = await findByFoldedName(session, foldedName);
  if (existing) return existing;
  const category = { id: randomUUID(), name, foldedName, createdAt: new Date().toISOString() };
  await session.orm.insert(categories).values(category);
  return category;
}

export function renameCategory(database: Database, id: string, typedName: string): Promise<void> {
  return database.write(async (session) => {
    const name = enforce(categoryNameRules, typedName);
    const foldedName = fold(name);
    const namesake = await findByFoldedName(session, foldedName);
    if (namesake && namesake.id !== id) {
      throw new Refusal(`A category named “${namesake.name}” already exists`);
    }
    await session.orm.update(categories).set({ name, foldedName }).where(eq(categories.id, id));
    // The old name's bits may stay: a spare bit only makes a search read that project's text.
    const added = signatureOf([foldedName]);
    const signature = bySignaturePart(
      (part) => sql`${projects[`signature${part}`]} | ${added[part]}`,
    );
    await session.orm
      .update(projects)
      .set({ foldedCategory: foldedName, ...signature })
      .where(eq(projects.categoryId, id));
  });
}

export function deleteCategory(database: Database, id: string): Promise<void> {
  return database.write(async ({ orm }) => {
    const use = await orm
      .select({ total: count(), trashed: count(projects.deletedAt) })
      .from(projects)
      .where(eq(projects.categoryId, id))
      .get();
    if (use && use.total > 0) {
      const inTrash = use.trashed > 0 ? ` (${use.trashed} in Trash)` : '';
      const users = pluralize(use.total, 'project uses', 'projects use');
      throw new Refusal(`Can't delete: ${users} it${inTrash}`);
    }
    await orm.delete(categories).where(eq(categories.id, id));
  });
}
