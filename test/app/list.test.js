import { inDays, MIXED, numbered, watchSql } from '../data';
import * as app from './driver';

describe('list', () => {
  const sortBy = async (name) => {
    await app.tap('sort-menu');
    await app.tap(app.screen.getByRole('radio', { name }));
  };
  const completedHeading = () => app.screen.queryByRole('heading', { name: 'Completed' });

  test('is sorted three ways, two of them with a Completed group below', async () => {
    await app.launch(MIXED, '/projects');
    expect(app.topOf(completedHeading())).toBe(3);
    await sortBy('Priority');
    expect(app.rowNames()).toEqual(['Rush', 'Late', 'Soon', 'Done early']);
    expect(app.topOf(completedHeading())).toBe(3);
    await app.tick('Late');
    await sortBy('Recently updated');
    expect([app.rowNames()[0], completedHeading()]).toEqual(['Late', null]);
    expect(app.screen.getByTestId('sort-menu')).toHaveTextContent(/Recently updated/);
  });

  test('tells having no projects from having no matches', async () => {
    await app.launch([], '/projects');
    await app.tap('filter-urgent');
    expect(app.sees('No projects')).toBe(true);
    await app.create({ name: 'Logo', date: inDays(1) });
    await app.tap('filter-urgent');
    expect(app.sees('No matches')).toBe(true);
  });

  test('a new project is not left hidden by the filter or the search', async () => {
    await app.launch(MIXED.slice(0, 1), '/projects');
    await app.tap('filter-completed');
    await app.search('early');
    await app.create({ name: 'Fresh', date: inDays(1) });
    expect(app.rowNames()).toEqual(['Fresh', 'Done early']);
  });

  test('loads a page at a time, and after a write reloads what is loaded in one read', async () => {
    await app.launch(numbered(160), '/projects');
    const scrollTo = async (y) => {
      const nativeEvent = {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: y + 900 },
        layoutMeasurement: { width: 400, height: 900 },
      };
      await app.fireEvent.scroll(app.screen.getByTestId('project-list'), { nativeEvent });
      await app.settle();
    };
    const reads = watchSql(/offset \?/);
    for (const y of [4000, 9000, 11_000]) await scrollTo(y);
    expect(reads.splice(0)).toHaveLength(2);
    await app.tick('Project 112');
    expect(reads).toHaveLength(1);
    expect(app.rowNames().join()).toContain('Project 111,Project 113');
  });
});
