import { createBackup } from '@/db/backup/create';
import { restoreBackup } from '@/db/backup/restore';
import { decodeBackup } from '@/libs/backup/decode';

// Never regenerate the fixtures: they stand for the files that people have kept.
import WITH_SETTINGS from './fixtures/backup-1-settings.json';
import FIXTURE from './fixtures/backup-1.json';

export { FIXTURE, WITH_SETTINGS };
export const [LOGO, MENU, BROCHURE] = FIXTURE.projects;

export const toBytes = (content) =>
  new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
export const fromBytes = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

export const DEFAULT_SETTINGS = {
  defaultReminderOffsetMin: 1440,
  summaryEnabled: true,
  sort: 'deadline',
};

/** The fixture with only these projects, as the app would write it now. */
export const fileOf = (...projects) => ({ ...FIXTURE, settings: DEFAULT_SETTINGS, projects });

/** `count` copies of one project, each with an id of its own. */
export const copies = (count, project = LOGO) =>
  Array.from({ length: count }, (_, index) => ({
    ...project,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  }));

export const backUp = async (database) => fromBytes(await createBackup(database));
export const restore = async (database, content) =>
  restoreBackup(database, await decodeBackup(toBytes(content)));
