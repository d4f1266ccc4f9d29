import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlRunner } from '../connection/statements';

let connection, run;
beforeEach(async () => {
  connection = await openDatabaseAsync('scratch.db');
  run = createSqlRunner(connection);
});

test('a finalized statement is refused, as on a device', async () => {
  const statement = await connection.prepareAsync('select 1');
  await statement.finalizeAsync();
  await expect(statement.executeAsync()).rejects.toThrow('closed resource');
});

test('a statement is prepared once while it is recent, and again after it was dropped', async () => {
  const prepare = jest.spyOn(connection, 'prepareAsync');
  const timesPrepared = () => prepare.mock.calls.filter(([sql]) => sql === 'select ?').length;
  await run('select ?', [1]);
  expect([await run('select ?', [2]), timesPrepared()]).toEqual([[[2]], 1]);
  for (let other = 0; other < 300; other++) await run(`select ${other}`, []);
  expect([await run('select ?', [3]), timesPrepared()]).toEqual([[[3]], 2]);
});

test('a statement that failed runs again', async () => {
  await expect(run('select json(?)', ['{'])).rejects.toThrow('malformed JSON');
  expect(await run('select json(?)', ['{}'])).toEqual([['{}']]);
});
