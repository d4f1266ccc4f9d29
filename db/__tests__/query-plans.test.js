import { FILTERS, SORTS } from '@/libs/project';
import { NOW, numbered, openWith, watchSql } from '@/test/data';
import { sqliteHost } from '@/test/node/sqlite';
import { readFirstPage } from '@/test/sample/first-page';

import { hasDeadlineBetween } from '../deadlines';
import { createSearch } from '../search';
import { FIRST_PAGE } from '../rows';
import { readTrash } from '../trash';

function planOf(statement) {
  const [connection] = sqliteHost.connections;
  return connection
    .prepare(`explain query plan ${statement}`)
    .all()
    .map(({ detail }) => detail);
}

/** Whether a loop runs over the table itself. A plan would not tell that from `hits as projects`. */
function walksProjects(statement) {
  const [connection] = sqliteHost.connections;
  const { rootpage } = connection
    .prepare(`select rootpage from sqlite_schema where name = 'projects'`)
    .get();
  const program = connection.prepare(`explain ${statement}`).all();
  const cursors = program
    .filter(({ opcode, p2 }) => opcode === 'OpenRead' && p2 === rootpage)
    .map(({ p1 }) => p1);
  return program.some(
    ({ opcode, p1 }) => ['Next', 'Prev'].includes(opcode) && cursors.includes(p1),
  );
}

test('no everyday read walks the projects table, whose rows hold the notes', async () => {
  const { database, ids } = await openWith(numbered(3));
  const search = createSearch(database);
  const statements = watchSql(/projects/);
  for (const typed of ['', 'pro', '1 projects', 'porject1', 'pro', 'done march', 'p r']) {
    for (const filter of FILTERS) {
      for (const order of ['best', ...SORTS]) {
        for (const category of ['all', 'none'])
          await readFirstPage(search, typed, { filter, order, category });
      }
    }
  }
  for (const sort of SORTS) await search.positionOf(ids['Project 1'], sort);
  await readTrash(database, FIRST_PAGE);
  await hasDeadlineBetween(database, NOW, NOW + 1);

  expect(new Set(statements).size).toBeGreaterThan(80);
  expect(walksProjects('select notes from projects')).toBe(true);
  expect([...new Set(statements)].filter(walksProjects)).toEqual([]);
});

test.each([
  ['deadline', 'projects_by_deadline'],
  ['priority', 'projects_by_priority'],
  ['updated', 'projects_by_update'],
])('the list by %s takes its page from %s', async (order, index) => {
  const { database } = await openWith(numbered(3));
  const statements = watchSql(/ limit /);
  await readFirstPage(createSearch(database), '', { order });
  expect(statements.flatMap(planOf)).toContainEqual(expect.stringContaining(index));
});
