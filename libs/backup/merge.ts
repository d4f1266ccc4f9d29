import { categoryKey } from '../category';
import { pluralize } from '../text';
import type { Backup, CategoryRecord, ProjectRecord } from './format';

type Category = Pick<CategoryRecord, 'id' | 'name'>;

/** As much of what is on this device as a merge depends on. */
export type Holdings = { categories: Category[]; updatedAtById: Map<string, string> };

/** A project from the file, in the category that it has on this device. */
export type MergedProject = ProjectRecord & { categoryName: string | null };

export type MergeCounts = { added: number; updated: number; addedCategories: number };

/** Finds each of the file's categories a home here: by id, else by name, else as a new one. */
function joinCategories(fromFile: CategoryRecord[], held: Category[]) {
  const byId = new Map(held.map((category) => [category.id, category]));
  const byKey = new Map(held.map((category) => [categoryKey(category.name), category]));
  const homes = new Map<string | null, Category>();
  const missing: CategoryRecord[] = [];
  for (const category of fromFile) {
    const key = categoryKey(category.name);
    const home = byId.get(category.id) ?? byKey.get(key);
    homes.set(category.id, home ?? category);
    if (home) continue;
    byKey.set(key, category);
    missing.push(category);
  }
  return { homes, missing };
}

/** What restoring `backup` must write. */
export function planMerge(backup: Backup, { categories, updatedAtById }: Holdings) {
  const { homes, missing } = joinCategories(backup.categories, categories);
  const projects = backup.projects.filter(
    ({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? ''),
  );
  const updated = projects.filter(({ id }) => updatedAtById.has(id)).length;
  const counts: MergeCounts = {
    added: projects.length - updated,
    updated,
    addedCategories: missing.length,
  };

  function rehome(project: ProjectRecord): MergedProject {
    const home = homes.get(project.categoryId);
    return { ...project, categoryId: home?.id ?? null, categoryName: home?.name ?? null };
  }
  return { categories: missing, projects, rehome, counts };
}

const VERBS = {
  planned: { add: 'add', update: 'update' },
  done: { add: 'added', update: 'updated' },
};

/** "Add 40 projects, update 2"; or null if nothing changes. */
export function describeMerge(counts: MergeCounts, tense: keyof typeof VERBS): string | null {
  const { added, updated, addedCategories } = counts;
  const { add, update } = VERBS[tense];
  const parts: string[] = [];
  if (added > 0) parts.push(`${add} ${pluralize(added, 'project')}`);
  if (updated > 0) parts.push(`${update} ${added > 0 ? updated : pluralize(updated, 'project')}`);
  if (addedCategories > 0)
    parts.push(`${add} ${pluralize(addedCategories, 'category', 'categories')}`);
  return parts.join(', ').replace(/^./, (first) => first.toUpperCase()) || null;
}
