import { categoryKey } from '../category';
import { difference } from '../difference';
import { inBatches, type OnProgress } from '../progress';
import type { Backup, CategoryRecord, ProjectRecord, SettingsRecord } from './format';

const BATCH_SIZE = 250;

/** What a person would see as a difference between two versions of a project. */
const CONTENT = [
  'name',
  'clientName',
  'categoryId',
  'priority',
  'deadline',
  'notes',
  'reminderOffsetMin',
  'completedAt',
] as const;

type Category = Pick<CategoryRecord, 'id' | 'name'>;

export type StoredProject = ProjectRecord & { remindAt: number | null };

/** As much of this device as a merge depends on. */
export type Holdings = {
  categories: Category[];
  settings: Required<SettingsRecord>;
  /** Trash counts. */
  hasProjects: boolean;
  findProjects(ids: string[]): Promise<StoredProject[]>;
};

type Replacement = { before: StoredProject; after: ProjectRecord };

export type MergePlan = {
  addedCategories: CategoryRecord[];
  added: ProjectRecord[];
  replaced: Replacement[];
  changedSettings: SettingsRecord;
  /** The names of projects that will still differ from the file, by the reason. */
  leftAlone: Record<'newerHere' | 'inTrashHere' | 'inTrashInFile', string[]>;
};

/** If so, the version here is first copied to Trash. */
export const wouldLoseNotes = ({ before, after }: Replacement) =>
  !after.notes.includes(before.notes);

/** Finds each of the file's categories a home here: by id, else by name, else as a new one. */
function joinCategories(fromFile: CategoryRecord[], held: Category[]) {
  const heldIds = new Set(held.map(({ id }) => id));
  const heldIdByKey = new Map(held.map(({ id, name }) => [categoryKey(name), id]));
  const namesakeIds = new Map<string | null, string>();
  const addedCategories: CategoryRecord[] = [];
  for (const category of fromFile.filter(({ id }) => !heldIds.has(id))) {
    const namesakeId = heldIdByKey.get(categoryKey(category.name));
    if (namesakeId) namesakeIds.set(category.id, namesakeId);
    else addedCategories.push(category);
  }

  function rehome(project: ProjectRecord): ProjectRecord {
    const categoryId = namesakeIds.get(project.categoryId);
    return categoryId ? { ...project, categoryId } : project;
  }
  return { addedCategories, rehome };
}

function planProject(plan: MergePlan, fromFile: ProjectRecord, here: StoredProject | undefined) {
  if (!here) return void plan.added.push(fromFile);

  const differs = (field: keyof ProjectRecord) => fromFile[field] !== here[field];
  if (fromFile.updatedAt > here.updatedAt) {
    plan.replaced.push({ before: here, after: { ...fromFile, deletedAt: here.deletedAt } });
  } else if (here.updatedAt > fromFile.updatedAt && CONTENT.some(differs)) {
    plan.leftAlone.newerHere.push(here.name);
  }
  if (here.deletedAt && !fromFile.deletedAt) plan.leftAlone.inTrashHere.push(here.name);
  if (fromFile.deletedAt && !here.deletedAt) plan.leftAlone.inTrashInFile.push(here.name);
}

/** What restoring `backup` must write, and what it must leave alone. */
export async function planMerge(backup: Backup, holdings: Holdings, onProgress?: OnProgress) {
  const { addedCategories, rehome } = joinCategories(backup.categories, holdings.categories);
  const plan: MergePlan = {
    addedCategories,
    added: [],
    replaced: [],
    changedSettings: holdings.hasProjects ? {} : difference(backup.settings, holdings.settings),
    leftAlone: { newerHere: [], inTrashHere: [], inTrashInFile: [] },
  };
  await inBatches(backup.projects, BATCH_SIZE, onProgress, async (batch) => {
    const held = await holdings.findProjects(batch.map(({ id }) => id));
    const heldById = new Map(held.map((project) => [project.id, project]));
    for (const project of batch) planProject(plan, rehome(project), heldById.get(project.id));
  });
  return plan;
}
