import { pluralize, quoteBriefly } from '../text';
import type { SettingsRecord } from './format';
import { wouldLoseNotes, type MergePlan } from './merge';
import { COPY_MARK } from './names';

const MOST_NAMED = 3;

const VERBS = {
  planned: { add: 'add', replace: 'replace', take: 'take' },
  done: { add: 'added', replace: 'replaced', take: 'took' },
};

const SETTING_LABELS: Record<keyof SettingsRecord, string> = {
  defaultReminderOffsetMin: 'default reminder',
  summaryEnabled: 'morning summary',
  sort: 'sort',
};

/** "a, b and c" */
function listOf(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

function naming(heading: string, names: string[]): string | null {
  if (names.length === 0) return null;
  const items = names.slice(0, MOST_NAMED).map(quoteBriefly);
  if (names.length > MOST_NAMED) items.push(`${names.length - MOST_NAMED} more`);
  return `${heading}: ${listOf(items)}.`;
}

function settingLabels({ changedSettings }: MergePlan): string[] {
  return Object.entries(SETTING_LABELS).flatMap(([key, label]) =>
    key in changedSettings ? label : [],
  );
}

/** "Add 40 projects, replace 2 projects"; empty if nothing changes. */
function countChanges(plan: MergePlan, tense: keyof typeof VERBS): string {
  const { add, replace, take } = VERBS[tense];
  const part = (verb: string, { length }: unknown[], one: string, many?: string) =>
    length > 0 ? [`${verb} ${pluralize(length, one, many)}`] : [];
  return [
    ...part(add, plan.added, 'project'),
    ...part(replace, plan.replaced, 'project'),
    ...part(add, plan.addedCategories, 'category', 'categories'),
    ...part(take, settingLabels(plan), 'setting'),
  ]
    .join(', ')
    .replace(/^./, (first) => first.toUpperCase());
}

function describeLeftAlone({ leftAlone }: MergePlan) {
  return [
    naming('Newer here, so left alone', leftAlone.newerHere),
    naming('In Trash only here, and staying there', leftAlone.inTrashHere),
    naming('In Trash only in the file, and not moved there', leftAlone.inTrashInFile),
  ].filter(Boolean);
}

/** What a person is asked to accept, or null if the restore would change nothing. */
export function describePlan(plan: MergePlan): string | null {
  const changes = countChanges(plan, 'planned');
  if (!changes) return null;
  const replaced = plan.replaced.map(({ before }) => before.name);
  const copied = plan.replaced.filter(wouldLoseNotes).map(({ before }) => before.name);
  const settings = listOf(settingLabels(plan));
  return [
    replaced.length > 0 ? `${changes}.` : `${changes}. Nothing will be deleted.`,
    naming('Newer in the file, so replaced', replaced),
    naming(`To keep notes that the file lacks, a copy marked “${COPY_MARK}” goes to Trash`, copied),
    ...describeLeftAlone(plan),
    settings && `This device has no projects, so it takes the file’s settings: ${settings}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function describeNoChange(plan: MergePlan): string {
  const reasons = describeLeftAlone(plan).join('\n');
  return `Nothing to restore.\n${reasons || 'Every project in the file is already here.'}`;
}

export function describeResult(plan: MergePlan): string {
  const changes = countChanges(plan, 'done') || describeNoChange(plan);
  const { length } = plan.replaced.filter(wouldLoseNotes);
  return length > 0 ? `${changes}, put ${pluralize(length, 'copy', 'copies')} in Trash` : changes;
}
