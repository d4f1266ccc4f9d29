import { seed } from './sample/seed';
import { openDatabase } from '@/db/open';

import { sqliteHost } from './node/sqlite';

/** Wednesday 3 March 2027, 10:00 in New York. */
export const NOW = Date.parse('2027-03-03T15:00:00Z');

export const inMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();
export const inDays = (days) => inMinutes(days * 1440);

export const DATE_STYLE = { locale: 'en-US', uses24Hours: true };

export function fixTheClock() {
  beforeEach(() =>
    jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'performance'] }),
  );
  afterEach(() => jest.useRealTimers());
}

export const projectInput = (fields) => ({
  name: 'Logo redesign',
  clientName: null,
  categoryName: null,
  priority: 'normal',
  deadline: inDays(3),
  notes: '',
  reminderOffsetMin: null,
  ...fields,
});

/** Opens the app's database with `projects` added, and returns it with all ids by name. */
export async function openWith(projects = [], name = undefined) {
  const database = await openDatabase(name);
  await seed(
    database,
    projects.map((project) => ({ deadline: inDays(3), ...project })),
  );
  const rows = await database.read(({ run }) => run('select name, id from projects', []));
  return { database, ids: Object.fromEntries(rows) };
}

/** Rows as they are stored, read past the app's own code. */
export function stored(table = 'projects') {
  return [...sqliteHost.connections]
    .at(-1)
    .prepare(`select * from ${table}`)
    .all()
    .map((row) => ({ ...row }));
}

/** Fails statements that match `pattern` until the returned function is called. */
export function failSql(pattern) {
  const { around } = sqliteHost;
  sqliteHost.around = (source, execute) => {
    if (pattern.test(source)) throw new Error('disk I/O error');
    return around(source, execute);
  };
  return () => void (sqliteHost.around = around);
}

/** Holds up statements that match `pattern` until the returned function is called. */
export function holdSql(pattern) {
  const { around } = sqliteHost;
  const { promise, resolve } = Promise.withResolvers();
  sqliteHost.around = (source, execute) =>
    pattern.test(source) ? promise.then(() => around(source, execute)) : around(source, execute);
  return () => resolve();
}

/** Returns a list that grows with every statement that matches `pattern`. */
export function watchSql(pattern) {
  const seen = [];
  const { around } = sqliteHost;
  sqliteHost.around = (source, execute) => {
    if (pattern.test(source)) seen.push(source);
    return around(source, execute);
  };
  return seen;
}

export const numbered = (count, fields = () => ({})) =>
  Array.from({ length: count }, (_, index) => ({ name: `Project ${index}`, ...fields(index) }));

/** One project in each state. */
export const MIXED = [
  { name: 'Done early', deadline: inDays(-9), completed: true, priority: 'urgent' },
  { name: 'Late', deadline: inDays(-1), priority: 'high' },
  { name: 'Rush', deadline: inDays(2), priority: 'urgent' },
  { name: 'Soon', deadline: inMinutes(60) },
  { name: 'Binned', deadline: inDays(-2), priority: 'urgent', trashed: true },
];
