import * as z from 'zod/mini';

import { SORTS, type Sort } from '../project';
import {
  categoryNameRules,
  DEADLINE_OUT_OF_RANGE,
  DEADLINE_YEARS,
  projectRules,
} from '../validation';

export const FORMAT = 'deadlines-backup';
export const VERSION = 1;

export const MOST_MEGABYTES = 100;
export const MOST_BYTES = MOST_MEGABYTES * 1_000_000;

const DAY_MS = 86_400_000;

function instant(field: string) {
  const error = `Its ${field} must be a date and time with a zone, such as 2027-03-06T17:00:00Z`;
  return z.string(error).check(
    // Databases and scripts often write a space for the T.
    z.overwrite((text) => text.replace(' ', 'T')),
    z.iso.datetime({ offset: true, abort: true, error }),
    // One spelling for every instant, since they are compared as text.
    z.overwrite((text) => new Date(text).toISOString()),
    z.regex(/^\d/, error),
  );
}

// The editor counts years in the zone that it is in, which may be a day from this one.
function isWithinYears(deadline: string): boolean {
  const time = Date.parse(deadline);
  const { first, last } = DEADLINE_YEARS;
  return time >= Date.UTC(first, 0) - DAY_MS && time < Date.UTC(last + 1, 0) + DAY_MS;
}

export const categoryRecord = z.object(
  {
    id: z
      .string('Its id must be text')
      .check(z.regex(/^[\w-]{1,64}$/, 'Its id must be 1 to 64 letters, digits or dashes')),
    name: categoryNameRules,
    createdAt: instant('createdAt'),
  },
  'It is not a record',
);

export const projectRecord = z.object(
  {
    id: z.guid('Its id must be a UUID').check(z.toLowerCase()),
    ...z.omit(projectRules, { categoryName: true }).shape,
    categoryId: z.nullable(z.string('Its categoryId must be text or null')),
    deadline: instant('deadline').check(z.refine(isWithinYears, DEADLINE_OUT_OF_RANGE)),
    completedAt: z.nullable(instant('completedAt')),
    deletedAt: z.nullable(instant('deletedAt')),
    createdAt: instant('createdAt'),
    updatedAt: instant('updatedAt'),
  },
  'It is not a record',
);

export const settingsRecord = z.partial(
  z.object(
    {
      defaultReminderOffsetMin: projectRules.shape.reminderOffsetMin,
      summaryEnabled: z.boolean('Their summaryEnabled must be true or false'),
      sort: z.enum(SORTS, 'Sort must be deadline, priority or updated'),
    },
    'They are not a record',
  ),
);

export type SettingsRecord = {
  defaultReminderOffsetMin?: number | null;
  summaryEnabled?: boolean;
  sort?: Sort;
};
export type CategoryRecord = z.infer<typeof categoryRecord>;
export type ProjectRecord = z.infer<typeof projectRecord>;
export type Backup = {
  settings: SettingsRecord;
  categories: CategoryRecord[];
  projects: ProjectRecord[];
};
