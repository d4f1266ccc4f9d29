import { sql } from 'drizzle-orm';

import { compiled } from '../connection/compiled';

test('a shape is built once, and not kept for ever', () => {
  const build = jest.fn((value) => sql`select ${value('name')}`);
  const query = compiled(build);
  const run = jest.fn();
  query(run, { name: 'a' }, 'first');
  query(run, { name: 'b' }, 'first');
  expect(run).toHaveBeenLastCalledWith('select ?', ['b']);
  expect(build).toHaveBeenCalledTimes(1);

  for (let shape = 0; shape < 100; shape++) query(run, { name: 'c' }, shape);
  build.mockClear();
  query(run, { name: 'd' }, 'first');
  expect(build).toHaveBeenCalledTimes(1);
});
