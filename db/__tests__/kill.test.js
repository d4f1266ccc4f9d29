import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { stored } from '@/test/data';
import { sqliteHost } from '@/test/node/sqlite';

import { openDatabase } from '../connection/database';

test('killed after any statement of a migration or a save, the file reopens whole', async () => {
  const root = sqliteHost.directory;
  const bundling = `import { bundle } from './test/node/bundle.mjs'; await bundle('test/node/killed-writer.ts', process.argv[1])`;
  execFileSync(process.execPath, ['--input-type=module', '--eval', bundling, root]);

  const projectCounts = new Set();
  let interruptedWrites = 0;
  for (let statement = 1, wasKilled = true; wasKilled; statement++) {
    const directory = (sqliteHost.directory = mkdtempSync(join(root, 'run-')));
    const { signal, status } = spawnSync(process.execPath, [
      join(root, 'killed-writer.mjs'),
      directory,
      statement,
    ]);
    wasKilled = signal === 'SIGKILL';
    expect(wasKilled || status === 0).toBe(true);
    if (existsSync(join(directory, 'deadlines.db-journal'))) interruptedWrites++;

    const database = await openDatabase();
    expect(await database.read(({ run }) => run('pragma integrity_check', []))).toEqual([['ok']]);
    expect(stored('categories').map(({ name }) => name)).toEqual(stored().map(({ name }) => name));
    projectCounts.add(stored().length);
  }
  sqliteHost.directory = root;
  expect([...projectCounts]).toEqual([0, 1, 2]);
  expect(interruptedWrites).toBeGreaterThanOrEqual(6);
});
