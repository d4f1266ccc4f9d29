import { FILTERS, SORTS } from '@/libs/project';
import { NOW, numbered, openWith, watchSql } from '@/test/data';
import { sqliteHost } from '@/test/node/sqlite';

import { hasDeadlineBetween } from '../deadlines';
import { readProjects } from '../lists';
import { FIRST_PAGE } from '../summaries';
import { readTrash } from '../trash';

test('no everyday read walks the projects table, whose rows hold the notes', async () => {
  const { database } = await openWith(numbered(3));
  const statements = watchSql(/projects/);
  for (const filter of FILTERS) {
    for (const order of SORTS)
      await readProjects(database, { filter, order, terms: [] }, FIRST_PAGE);
    await readProjects(database, { filter, order: 'best', terms: ['pro'] }, FIRST_PAGE);
  }
  await readTrash(database, FIRST_PAGE);
  await hasDeadlineBetween(database, NOW, NOW + 1);

  const [connection] = sqliteHost.connections;
  expect(statements.length).toBeGreaterThan(30);
  for (const statement of new Set(statements)) {
    const steps = connection
      .prepare(`explain query plan ${statement}`)
      .all()
      .map(({ detail }) => detail);
    expect({ statement, steps }).toEqual({
      statement,
      steps: expect.not.arrayContaining(['SCAN projects']),
    });
  }
});
