import { createProject } from '@/db/projects';
import { failSql, openWith, projectInput } from '@/test/data';

import { describeError, REPORT_TAG } from '../errors';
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

test('a failed write is reported, unless a rule refused it', () => {
  const { warn } = console;
  const logged = [];
  console.warn = (...parts) => logged.push(parts);
  const shown = [new Refusal('In Trash'), new TypeError('No')].map(describeWriteFailure);
  console.warn = warn;
  expect(shown).toEqual(['In Trash', 'Could not save; try again']);
  expect(logged).toEqual([[REPORT_TAG, expect.stringContaining('TypeError: No')]]);
});
