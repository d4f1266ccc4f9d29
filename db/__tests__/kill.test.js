import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { backUp, copies, fileOf, FIXTURE, LOGO, restore } from '@/test/backups';
import { fixTheClock, inMinutes, stored } from '@/test/data';
import { closeConnections, sqliteHost } from '@/test/node/sqlite';

import { openDatabase } from '../open';

fixTheClock();

/**
 * Runs a job of `killed-writer.ts` on a fresh directory for each statement that it can be killed
 * after. Returns each state that `describe` then finds, and how many runs left a write half done.
 */
async function killAtEachStatement({ job, input, prepare, describe }) {
  const root = sqliteHost.directory;
  const bundling = `import { bundle } from './test/node/bundle.mjs'; await bundle('test/node/killed-writer.ts', process.argv[1])`;
  execFileSync(process.execPath, ['--input-type=module', '--eval', bundling, root]);

  const states = new Set();
  let interruptedWrites = 0;
  for (let statement = 1, wasKilled = true; wasKilled; statement++) {
    const directory = (sqliteHost.directory = mkdtempSync(join(root, 'run-')));
    await prepare?.(await openDatabase());
    closeConnections();

    const command = [join(root, 'killed-writer.mjs'), job, directory, statement];
    const { signal, status } = spawnSync(process.execPath, command, { input });
    wasKilled = signal === 'SIGKILL';
    expect(wasKilled || status === 0).toBe(true);
    if (existsSync(join(directory, 'deadlines.db-journal'))) interruptedWrites++;

    const database = await openDatabase();
    expect(await database.read(({ run }) => run('pragma integrity_check', []))).toEqual([['ok']]);
    states.add(JSON.stringify(await describe(database)));
  }
  sqliteHost.directory = root;
  return { states: [...states].map((state) => JSON.parse(state)), interruptedWrites };
}

test('killed after any statement of a migration or a save, the file reopens whole', async () => {
  const names = (table) => stored(table).map(({ name }) => name);
  const { states, interruptedWrites } = await killAtEachStatement({
    job: 'migrateAndSave',
    describe: () => ({ projects: names('projects'), categories: names('categories') }),
  });
  expect(states).toEqual(
    [[], ['First'], ['First', 'Second']].map((saved) => ({ projects: saved, categories: saved })),
  );
  expect(interruptedWrites).toBeGreaterThanOrEqual(6);
});

test('killed after any statement of a restore, the file holds all of it or none', async () => {
  const before = { ...fileOf(LOGO), categories: FIXTURE.categories.slice(0, 1) };
  const after = fileOf({ ...LOGO, name: 'Newer', updatedAt: inMinutes(0) }, ...copies(250));
  const { states, interruptedWrites } = await killAtEachStatement({
    job: 'restoreFromInput',
    input: JSON.stringify(after),
    prepare: (database) => restore(database, before),
    describe: backUp,
  });
  expect(states).toEqual([before, after]);
  expect(interruptedWrites).toBeGreaterThanOrEqual(6);
});
