import { toLocalDate, toLocalTime } from './dates';
import { deadlineAt } from './deadline';
import { difference } from './difference';
import type { Priority, ProjectInput } from './project';
import { projectRules } from './validation';

export const END_OF_DAY = '23:59';

/** Stands for a date or time that is half typed, which a browser reports as empty. */
export const HALF_TYPED = 'half-typed';

/** The editor's fields as typed. */
export type Draft = {
  name: string;
  clientName: string;
  categoryName: string;
  priority: Priority;
  /** Local yyyy-MM-dd, or empty until chosen. */
  date: string;
  /** Local HH:mm; empty means the end of the day. */
  time: string;
  notes: string;
  reminderOffsetMin: number | null;
};

/** The fields that the person has set. The others follow the stored project, or the defaults. */
export type DraftChanges = Partial<Draft>;

export type DraftErrors = Partial<Record<keyof ProjectInput, string>>;

export function blankDraft(reminderOffsetMin: number | null): Draft {
  return {
    name: '',
    clientName: '',
    categoryName: '',
    priority: 'normal',
    date: '',
    time: END_OF_DAY,
    notes: '',
    reminderOffsetMin,
  };
}

export function draftOf(project: ProjectInput): Draft {
  return {
    name: project.name,
    clientName: project.clientName ?? '',
    categoryName: project.categoryName ?? '',
    priority: project.priority,
    date: toLocalDate(project.deadline),
    time: toLocalTime(project.deadline),
    notes: project.notes,
    reminderOffsetMin: project.reminderOffsetMin,
  };
}

/** The instant that the date and time fields name, or null while they name none. */
export function deadlineOf({ date, time }: Pick<Draft, 'date' | 'time'>): string | null {
  if (date === '' || date === HALF_TYPED || time === HALF_TYPED) return null;
  return deadlineAt(date, time || END_OF_DAY);
}

export function isTimeSkipped({ time }: Draft, deadline: string): boolean {
  return toLocalTime(deadline) !== (time || END_OF_DAY);
}

export function newDraft(changes: DraftChanges, defaultOffsetMin: number | null) {
  const draft = { ...blankDraft(defaultOffsetMin), ...changes };
  return { draft, deadline: deadlineOf(draft) };
}

/** Those of `fields` that differ from `base`. Date and time go together, as one zone read them. */
export function changesTo(base: Draft, fields: DraftChanges): DraftChanges {
  const changes = difference(fields, base);
  const isMoved = 'date' in changes || 'time' in changes;
  return isMoved ? { date: base.date, time: base.time, ...changes } : changes;
}

/** A stored project's draft. An untouched deadline keeps its instant, whatever the zone does. */
export function editedDraft(changes: DraftChanges, project: ProjectInput) {
  const draft = { ...draftOf(project), ...changes };
  const deadline = 'date' in changes ? deadlineOf(draft) : project.deadline;
  return { draft, deadline };
}

export function checkDraft(
  draft: Draft,
  deadline: string | null,
): { input: ProjectInput | null; errors: DraftErrors } {
  // A date that is filled in but names no instant is out of range, not missing.
  const result = projectRules.safeParse({
    ...draft,
    deadline: deadline ?? (draft.date ? '' : null),
  });
  if (result.success) return { input: result.data, errors: {} };
  const errors: DraftErrors = {};
  for (const { path, message } of result.error.issues) {
    errors[path[0] as keyof ProjectInput] ??= message;
  }
  if (draft.time === HALF_TYPED) errors.deadline = 'Enter a complete time, or none';
  if (draft.date === HALF_TYPED) errors.deadline = 'Enter a complete date that exists';
  return { input: null, errors };
}

/** The fields of `input` that the person has set. */
export function changedFields(input: ProjectInput, changes: DraftChanges): Partial<ProjectInput> {
  const isChanged = (field: string) => (field === 'deadline' ? 'date' : field) in changes;
  return Object.fromEntries(Object.entries(input).filter(([field]) => isChanged(field)));
}
