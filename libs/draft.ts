import { lightFormat } from 'date-fns/lightFormat';

import type { Priority, Project, ProjectInput } from './project';
import { projectRules } from './validation';

const END_OF_DAY = '23:59';

/** Stands for a date or time that is half typed, which a browser reports as empty. */
export const UNFINISHED = 'unfinished';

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

export type DraftErrors = Partial<Record<keyof ProjectInput, string>>;

export const toDateField = (instant: Date) => lightFormat(instant, 'yyyy-MM-dd');
export const toTimeField = (instant: Date) => lightFormat(instant, 'HH:mm');

export function fromFields(date: string, time: string): Date {
  return new Date(`${date}T${time || END_OF_DAY}:00`);
}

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

export function draftOf(project: Project): Draft {
  const deadline = new Date(project.deadline);
  return {
    name: project.name,
    clientName: project.clientName ?? '',
    categoryName: project.categoryName ?? '',
    priority: project.priority,
    date: toDateField(deadline),
    time: toTimeField(deadline),
    notes: project.notes,
    reminderOffsetMin: project.reminderOffsetMin,
  };
}

export function hasChanges(draft: Draft, initial: Draft): boolean {
  return (Object.keys(draft) as (keyof Draft)[]).some((field) => draft[field] !== initial[field]);
}

/** The instant that the date and time fields name, or null while they name none. */
export function deadlineOf({ date, time }: Draft, stored?: string): string | null {
  if (stored) {
    // When the clocks go back, one hour happens twice: untouched fields keep the stored one.
    const instant = new Date(stored);
    if (toDateField(instant) === date && toTimeField(instant) === time) return stored;
  }
  const isComplete = date !== '' && date !== UNFINISHED && time !== UNFINISHED;
  return isComplete ? fromFields(date, time).toJSON() : null;
}

export function checkDraft(
  draft: Draft,
  storedDeadline?: string,
): { input: ProjectInput | null; errors: DraftErrors } {
  // A date that is filled in but names no instant is out of range, not missing.
  const deadline = deadlineOf(draft, storedDeadline) ?? (draft.date ? '' : null);
  const result = projectRules.safeParse({ ...draft, deadline });
  if (result.success) return { input: result.data, errors: {} };
  const errors: DraftErrors = {};
  for (const { path, message } of result.error.issues) {
    errors[path[0] as keyof ProjectInput] ??= message;
  }
  if (draft.time === UNFINISHED) errors.deadline = 'Enter a complete time, or none';
  if (draft.date === UNFINISHED) errors.deadline = 'Enter a complete date that exists';
  return { input: null, errors };
}
