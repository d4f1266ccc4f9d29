import { toLocalDate, toLocalTime } from './dates';
import { deadlineAt } from './deadline';
import { difference, isEmpty } from './difference';
import type { Priority, ProjectInput } from './project';
import { projectRules } from './validation';

export const END_OF_DAY = '23:59';

/** Stands for a date or time that is half typed, which a browser reports as empty. */
export const HALF_TYPED = 'half-typed';

/** The editor's fields as typed. */
export type FormFields = {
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

/** The fields that the person has set. */
export type FormChanges = Partial<FormFields>;

/** What the other fields follow: the stored project, or else the defaults. */
export type FormBase = { project?: ProjectInput; defaultOffsetMin: number | null };

export type FormErrors = Partial<Record<keyof ProjectInput, string>>;

function untouchedFields({ project, defaultOffsetMin }: FormBase): FormFields {
  return {
    name: project?.name ?? '',
    clientName: project?.clientName ?? '',
    categoryName: project?.categoryName ?? '',
    priority: project?.priority ?? 'normal',
    date: project ? toLocalDate(project.deadline) : '',
    time: project ? toLocalTime(project.deadline) : END_OF_DAY,
    notes: project?.notes ?? '',
    reminderOffsetMin: project ? project.reminderOffsetMin : defaultOffsetMin,
  };
}

/** The instant that the date and time fields name, or null while they name none. */
export function deadlineOf({ date, time }: Pick<FormFields, 'date' | 'time'>): string | null {
  if (date === '' || date === HALF_TYPED || time === HALF_TYPED) return null;
  return deadlineAt(date, time || END_OF_DAY);
}

export function isTimeSkipped(time: string, deadline: string): boolean {
  return toLocalTime(deadline) !== (time || END_OF_DAY);
}

/** Those of `fields` that differ from `base`. Date and time go together, as one zone read them. */
export function changesTo(base: FormBase, fields: FormChanges): FormChanges {
  const untouched = untouchedFields(base);
  const changes = difference(fields, untouched);
  const isMoved = 'date' in changes || 'time' in changes;
  return isMoved ? { date: untouched.date, time: untouched.time, ...changes } : changes;
}

export type FilledForm = FormFields & { deadline: string | null; hasChanges: boolean };

/** An untouched deadline keeps its instant, whatever the zone does. */
export function fillForm(base: FormBase, changes: FormChanges): FilledForm {
  const untouched = untouchedFields(base);
  const fields = { ...untouched, ...changes };
  return {
    ...fields,
    deadline: 'date' in changes ? deadlineOf(fields) : (base.project?.deadline ?? null),
    hasChanges: !isEmpty(difference(changes, untouched)),
  };
}

export function checkForm(form: FilledForm): { input: ProjectInput | null; errors: FormErrors } {
  // A date that is filled in but names no instant is out of range, not missing.
  const deadline = form.deadline ?? (form.date ? '' : null);
  const result = projectRules.safeParse({ ...form, deadline });
  if (result.success) return { input: result.data, errors: {} };
  const errors: FormErrors = {};
  for (const { path, message } of result.error.issues) {
    errors[path[0] as keyof ProjectInput] ??= message;
  }
  if (form.time === HALF_TYPED) errors.deadline = 'Enter a complete time, or none';
  if (form.date === HALF_TYPED) errors.deadline = 'Enter a complete date that exists';
  return { input: null, errors };
}

/** The fields of `input` that the person has set. */
export function changedFields(input: ProjectInput, changes: FormChanges): Partial<ProjectInput> {
  const isChanged = (field: string) => (field === 'deadline' ? 'date' : field) in changes;
  return Object.fromEntries(Object.entries(input).filter(([field]) => isChanged(field)));
}
