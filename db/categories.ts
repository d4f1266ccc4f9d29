import { count, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { categoryKey } from '@/libs/category';
import { Refusal } from '@/libs/refusal';
import { fold } from '@/libs/search/fold';
import { pluralize } from '@/libs/text';
import { categoryNameRules, enforce } from '@/libs/validation';

import { compiled } from './connection/compiled';
import type { Database, Session } from './connection/database';
import { fromJson, jsonArray, jsonObject, type Json } from './connection/json';
import { categories, projects } from './schema';
import { reindexCategory } from './search/indexing';

type StoredCategory = typeof categories.$inferSelect;
export type Category = Pick<StoredCategory, 'id' | 'name' | 'foldedName'>;

const categoryFields = {
  id: categories.id,
  name: categories.name,
  foldedName: categories.foldedName,
};

const selectAll = compiled<Record<never, never>, [Json<Category[]>]>(() => {
  const order = sql`${categories.foldedName}, ${categories.key}`;
  return sql`select ${jsonArray(jsonObject<Category>(categoryFields), order)} from ${categories}`;
});

export async function readCategories(database: Database): Promise<Category[]> {
  const [row] = await database.read(({ run }) => selectAll(run, {}));
  return fromJson(row![0]);
}

export async function readCategoryName(database: Database, id: string): Promise<string | null> {
  const category = await database.read(({ orm }) =>
    orm.select(categoryFields).from(categories).where(eq(categories.id, id)).get(),
  );
  return category?.name ?? null;
}

/** A name with the columns that follow from it. */
export function categoryColumns(name: string) {
  return { name, key: categoryKey(name), foldedName: fold(name) };
}

function findByName({ orm }: Session, name: string) {
  return orm
    .select(categoryFields)
    .from(categories)
    .where(eq(categories.key, categoryKey(name)))
    .get();
}

export async function findOrCreateCategory(session: Session, name: string): Promise<Category> {
  const existing = await findByName(session, name);
  if (existing) return existing;
  const category = {
    id: randomUUID(),
    ...categoryColumns(name),
    createdAt: new Date().toISOString(),
  };
  await session.orm.insert(categories).values(category);
  return category;
}

export function renameCategory(database: Database, id: string, typedName: string): Promise<void> {
  return database.write(async (session) => {
    const name = enforce(categoryNameRules, typedName);
    const namesake = await findByName(session, name);
    if (namesake && namesake.id !== id) {
      throw new Refusal(`A category named “${namesake.name}” already exists`);
    }
    await session.orm.update(categories).set(categoryColumns(name)).where(eq(categories.id, id));
    await reindexCategory(session, id, name);
  });
}

/** Returns what `putCategoryBack` takes, unless the category was gone already. */
export function deleteCategory(
  database: Database,
  id: string,
): Promise<StoredCategory | undefined> {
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
    const [deleted] = await orm.delete(categories).where(eq(categories.id, id)).returning();
    return deleted;
  });
}

/** A category that has been given the same name since stands in for it. */
export function putCategoryBack(database: Database, deleted: StoredCategory): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm.insert(categories).values(deleted).onConflictDoNothing();
  });
}
