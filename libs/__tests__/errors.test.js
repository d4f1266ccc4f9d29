import { createProject } from '@/db/projects';
import { failSql, openWith, projectInput } from '@/test/data';
import { reports } from '@/test/reports';

import { describeError } from '../errors';
import { describeWriteFailure, Refusal } from '../refusal';

const SECRET = 'Merger\n    at Merger (plan:1:2)';

const thrownBy = (job) =>
  Promise.resolve()
    .then(job)
    .catch((error) => error);

test.each([
  ['bad JSON', () => JSON.parse(SECRET), 'SyntaxError'],
  ['a bad pattern', () => new RegExp(`(${SECRET}`), 'SyntaxError'],
  ['a missing property', () => undefined[SECRET], 'TypeError: Cannot read properties of undefined'],
  ['a refusal', () => Promise.reject(new Refusal(`${SECRET} exists`)), 'Refusal'],
  ['a thrown string', () => Promise.reject(SECRET), 'A thrown string'],
  [
    'a native error',
    () => Promise.reject(new Error(`Can't cast 'Bob's ${SECRET}' to a record`)),
    "Error: Can't cast “…” to a record",
  ],
])('%s is described without the text that it quotes', async (_, job, summary) => {
  const description = describeError(await thrownBy(job));
  expect(description).toContain(summary);
  expect(description).not.toContain('Merger');
});

test('a failed query keeps its cause and its place, and loses its values', async () => {
  const { database } = await openWith();
  failSql(/^insert into "projects"/);
  const error = await thrownBy(() => createProject(database, projectInput({ notes: SECRET })));
  expect(error.message).toContain('Merger');
  expect(describeError(error)).toMatch(/^Error: Failed query\nCaused by Error: disk I\/O.*\n +at /);
  expect(describeError(error)).not.toMatch(/merger/i);
});

test('a native error keeps its function, its field and its cause', () => {
  const error = new Error(
    "Call to function 'Scheduler.schedule' has been rejected.\n→ Caused by: Cannot cast 'Merger' for field 'sound'",
  );
  expect(describeError(error)).toContain(
    'Call to function Scheduler.schedule has been rejected.\n→ Caused by: Cannot cast “…” for field sound',
  );
});

test('SQLite’s own words are kept', async () => {
  const { database } = await openWith();
  const error = await thrownBy(() => database.read(({ run }) => run('select * from gone', [])));
  expect(describeError(error)).toContain('no such table: gone');
});

test('an error that is its own cause is still described', () => {
  const error = new Error('Loop');
  error.cause = error;
  expect(describeError(error).match(/Loop/g)).toHaveLength(5);
});

test('a failed write is reported; of a refusal, only what caused it', () => {
  const errors = [
    new Refusal('In Trash'),
    new TypeError('No'),
    new Refusal('Damaged', { cause: new RangeError('Memory') }),
  ];
  expect(errors.map(describeWriteFailure)).toEqual([
    'In Trash',
    'Could not save; try again',
    'Damaged',
  ]);
  expect(reports.map((report) => report.split('\n')[0])).toEqual([
    'TypeError: No',
    'RangeError: Memory',
  ]);
});
