import { failSql, openWith } from '../data';
import * as app from './driver';

test('a database that will not open gets a message, and Retry opens it whole', async () => {
  await openWith([{ name: 'Logo' }]);
  const mend = failSql(/sqlite_schema/);
  await app.launch();
  expect(app.sees('Could not open your projects')).toBe(true);
  mend();
  await app.press('Retry');
  expect((await app.tileCounts()).total).toBe(1);
});

test('a database from a newer version asks for an update', async () => {
  const { database } = await openWith();
  await database.write(({ run }) => run('update settings set schema_version = 99', []));
  await app.launch();
  expect([app.sees('Update the app'), app.sees('Retry')]).toEqual([true, true]);
});

test('an unknown route offers a way back', async () => {
  await app.launch([], '/nowhere');
  await app.press('Go to Dashboard');
  expect(app.sees('No projects yet')).toBe(true);
});

test.each([
  ['Retry', 'Mark complete'],
  ['Go to Dashboard', 'Due soon'],
])('a screen that fails to render offers %s', async (action, landmark) => {
  console.error.mockImplementation(() => undefined); // React logs what a boundary catches.
  await app.launch([{ name: 'Logo' }], '/projects');
  const mend = failSql(/left join "categories"/);
  await app.openRow('Logo');
  expect(app.sees('Something went wrong')).toBe(true);
  mend();
  await app.press(action);
  expect(app.sees(landmark)).toBe(true);
  console.error.mockRestore();
  jest.spyOn(console, 'error');
});

test('a refresh that fails keeps the screen, says so, and can be retried', async () => {
  await app.launch([{ name: 'Logo' }, { name: 'Shop' }], '/projects');
  const mend = failSql(/json_object/);
  await app.tick('Logo');
  expect([app.rowNames(), app.sees('Could not load the latest changes')]).toEqual([
    ['Logo', 'Shop'],
    true,
  ]);
  mend();
  await app.press('Retry');
  expect(app.rowNames()).toEqual(['Shop', 'Logo']);
});
