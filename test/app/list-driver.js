// Reads and works the Projects screen's list and its controls.
import * as engine from '@/db/search';
import { FILTERS } from '@/libs/project';

import * as app from './driver';

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export const chips = () => FILTERS.map((name) => textOf(app.screen.getByTestId(`filter-${name}`)));

/** The list from the top: each project's name, and each heading after a "#". */
export function lines() {
  const list = app.within(app.screen.getByTestId('project-list'));
  return [
    ...list.queryAllByRole('heading').map((node) => [app.topOf(node), `# ${textOf(node)}`]),
    ...app.rowNames().map((name) => [app.topOf(app.row(name)), name]),
  ]
    .sort(([a], [b]) => a - b)
    .map(([, line]) => line);
}

export async function scrollTo(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: y + 900 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  await app.fireEvent.scroll(app.screen.getByTestId('project-list'), { nativeEvent });
  await app.settle();
}

async function choose(menu, name) {
  await app.tap(menu);
  await app.tap(app.screen.getByRole('radio', { name }));
}

export const sortBy = (name) => choose('sort-menu', name);
export const showCategory = (name) => choose('category-filter', name);

beforeEach(() => void jest.spyOn(engine, 'createSearch'));

/** Watches one call of the running app's search, which still does its work. */
export const watchSearch = (method) =>
  jest.spyOn(engine.createSearch.mock.results.at(-1).value, method);
