import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { failSql, openWith, stored, watchSql } from '@/test/data';
import { sqliteHost } from '@/test/node/sqlite';
import { reports } from '@/test/reports';

import { deleteForever, emptyTrash } from '../trash';
import { wipeIfPending } from '../wipe';

test('a wipe that fails leaves the delete standing, and is made up once', async () => {
  const { database } = await openWith([{ name: 'Logo', trashed: true }]);
  const mend = failSql(/^vacuum/);
  await emptyTrash(database);
  await wipeIfPending(database);
  expect([stored(), reports.length]).toEqual([[], 2]);
  mend();

  const wipes = watchSql(/^vacuum/);
  await wipeIfPending(database);
  await wipeIfPending(database);
  expect(wipes).toHaveLength(1);
});

test('a delete that comes during a wipe gets a wipe of its own', async () => {
  const { database, ids } = await openWith(['A', 'B'].map((name) => ({ name, trashed: true })));
  const steps = watchSql(/^(vacuum|delete from "projects")/);
  const { around } = sqliteHost;
  let second;
  sqliteHost.around = (source, execute) => {
    if (source === 'vacuum') second ??= deleteForever(database, ids.B);
    return around(source, execute);
  };
  await deleteForever(database, ids.A);
  await second;
  expect(steps.map((step) => step.slice(0, 6))).toEqual(['delete', 'vacuum', 'delete', 'vacuum']);
});

test('deleting a project forever takes its drafts out of the file, and no others', async () => {
  const { database, ids } = await openWith([
    { name: 'First', trashed: true },
    { name: 'Second', trashed: true },
    { name: 'Open' },
  ]);
  for (const name of ['First', 'Second', 'Open', 'New']) {
    const draft = [ids[name] ?? null, JSON.stringify({ notes: `Draft${name}.` })];
    await database.write(({ run }) =>
      run('insert into drafts (project_id, changes) values (?, ?)', draft),
    );
  }
  const draftsOnDisk = () =>
    new Set(
      readFileSync(join(sqliteHost.directory, 'deadlines.db'), 'latin1').match(/(?<=Draft)\w+/g),
    );

  await deleteForever(database, ids.Open);
  await deleteForever(database, ids.First);
  expect(draftsOnDisk()).toEqual(new Set(['Second', 'Open', 'New']));
  await emptyTrash(database);
  expect(draftsOnDisk()).toEqual(new Set(['Open', 'New']));
});
