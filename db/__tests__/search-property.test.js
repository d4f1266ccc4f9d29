import * as fc from 'fast-check';

import { FILTERS } from '@/libs/project';
import { toPhrase } from '@/libs/search/query';
import { inDays, NOW, openWith, projectInput, fixTheClock } from '@/test/data';

import { readCategories, renameCategory } from '../categories';
import { readProjects } from '../lists';
import { createProject, setCompleted, updateProject } from '../projects';
import { deleteForever, moveToTrash, restoreProject } from '../trash';

fixTheClock();

// Each plain form with the ways it may be typed, so the reference needs none of the app's folding.
const SPELLINGS = {
  a: ['a', 'A', 'á', 'A\u0300', 'Ａ'],
  o: ['o', 'Ø', 'ö'],
  ss: ['ss', 'ß', 'SS'],
  р: ['р', 'Р'],
  й: ['й', 'И\u0306'],
  и: ['и'],
  σ: ['σ', 'ς', 'Σ'],
  パ: ['パ', 'ﾊﾟ', 'ハ\u309a'],
  ハ: ['ハ'],
  京: ['京'],
  '😀': ['😀'],
  "'": ["'", '’'],
  ' ': [' ', '  ', '\n', '\u00a0'],
  '%': ['%'],
  '*': ['*'],
  '[': ['['],
};
const units = Object.entries(SPELLINGS).flatMap(([plain, forms]) =>
  forms.map((typed) => ({ plain, typed })),
);

const text = (maxLength) =>
  fc.array(fc.constantFrom(...units), { maxLength }).map((parts) => ({
    parts,
    typed: parts.map(({ typed }) => typed).join(''),
    plain: parts
      .map(({ plain }) => plain)
      .join('')
      .replace(/ +/g, ' ')
      .trim(),
  }));
const visibleText = (maxLength) => text(maxLength).filter(({ plain }) => plain !== '');

const fields = fc.record({
  name: visibleText(6),
  client: text(5),
  category: text(3),
  notes: text(12),
  priority: fc.constantFrom('normal', 'high', 'urgent'),
  days: fc.integer({ min: -2, max: 2 }),
});
const edit = fc.record({
  kind: fc.constantFrom('update', 'complete', 'complete', 'trash', 'restore', 'delete', 'rename'),
  target: fc.nat(),
  fields,
});

const toInput = ({ name, client, category, notes, priority, days }) =>
  projectInput({
    name: name.typed,
    clientName: client.typed,
    categoryName: category.typed,
    notes: notes.typed,
    priority,
    deadline: inDays(days),
  });

async function apply(database, model, { kind, target, fields }) {
  const project = model[target % model.length];
  if (project.isDeleted) return;
  if (kind === 'rename') {
    const categories = await readCategories(database);
    const category = categories.find(({ foldedName }) => foldedName === project.category.plain);
    if (!category || categories.some(({ foldedName }) => foldedName === fields.name.plain)) return;
    await renameCategory(database, category.id, fields.name.typed);
    for (const one of model)
      if (one.category.plain === category.foldedName) one.category = fields.name;
  } else if (project.isTrashed) {
    await (kind === 'delete' ? deleteForever : restoreProject)(database, project.id);
    Object.assign(project, kind === 'delete' ? { isDeleted: true } : { isTrashed: false });
  } else if (kind === 'trash' || kind === 'delete') {
    await moveToTrash(database, project.id);
    project.isTrashed = true;
  } else if (kind === 'complete') {
    await setCompleted(database, project.id, (project.isDone = !project.isDone));
    project.updatedAt = Date.now();
  } else {
    await updateProject(database, project.id, toInput(fields));
    Object.assign(project, fields, { updatedAt: Date.now() });
  }
}

function rank({ name: { plain: name }, client, category, notes }, query) {
  const startsWord = (at) =>
    name.startsWith(query, at) && !/[\p{L}\p{N}]$/u.test(name.slice(0, at));
  return [
    name === query,
    name.startsWith(query),
    name.split('').some((_, at) => startsWord(at)),
    ...[name, client.plain, category.plain, notes.plain].map((field) => field.includes(query)),
  ].indexOf(true);
}

const IS_UNDER = {
  all: () => true,
  completed: (one) => one.isDone,
  urgent: (one) => !one.isDone && one.priority === 'urgent',
  overdue: (one) => !one.isDone && one.days < 0,
};

function reference(model, query, filter, order) {
  const matches = model.filter((one) => !one.isTrashed && rank(one, query) >= 0);
  const keyOf = (one) =>
    ({
      best: [rank(one, query), one.isDone, one.days, one.created],
      deadline: [one.isDone, one.days, one.created],
      priority: [
        one.isDone,
        ['urgent', 'high', 'normal'].indexOf(one.priority),
        one.days,
        one.created,
      ],
      updated: [-one.updatedAt, -one.created],
    })[order];
  const compare = (a, b) =>
    keyOf(a)
      .map((part, index) => part - keyOf(b)[index])
      .find(Boolean);
  return {
    ids: matches
      .filter(IS_UNDER[filter])
      .sort(compare)
      .map(({ id }) => id),
    counts: Object.fromEntries(FILTERS.map((one) => [one, matches.filter(IS_UNDER[one]).length])),
  };
}

async function readAllPages(database, view) {
  const ids = [];
  for (let offset = 0; ; offset += 4) {
    const { rows, counts } = await readProjects(database, view, { offset, limit: 4 });
    ids.push(...rows.map(({ id }) => id));
    if (rows.length < 4) return { ids, counts };
  }
}

/** A piece of some project's text, so that long queries match too. */
function pieceOf(model, { target, field, from, length }) {
  const parts = model[target % model.length][field].parts.slice(from, from + length);
  const plain = parts.map((part) => part.plain).join('');
  return { typed: plain.toUpperCase(), plain: plain.replace(/ +/g, ' ').trim() };
}

test('results, order and counts equal a plain reference under every filter and sort', async () => {
  const piece = fc.record({
    target: fc.nat(),
    field: fc.constantFrom('name', 'client', 'category', 'notes'),
    from: fc.nat(2),
    length: fc.integer({ min: 1, max: 6 }),
  });
  let [runs, rowsCompared] = [0, 0];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fields, { minLength: 10, maxLength: 30 }),
      fc.array(edit, { minLength: 5, maxLength: 25 }),
      fc.array(text(2), { minLength: 3, maxLength: 3 }),
      fc.array(piece, { minLength: 5, maxLength: 5 }),
      async (projects, edits, queries, pieces) => {
        jest.setSystemTime(NOW);
        const { database } = await openWith([], `${runs++}.db`);
        const model = [];
        for (const [created, one] of projects.entries()) {
          const id = await createProject(database, toInput(one));
          model.push({ ...one, id, created, isDone: false, updatedAt: NOW });
        }
        for (const one of edits) {
          jest.advanceTimersByTime(1);
          await apply(database, model, one);
        }
        jest.setSystemTime(NOW);
        for (const { typed, plain } of [...queries, ...pieces.map((one) => pieceOf(model, one))]) {
          const terms = plain ? [toPhrase(typed)] : [];
          for (const filter of FILTERS) {
            for (const order of [...(plain ? ['best'] : []), 'deadline', 'priority', 'updated']) {
              const expected = reference(model, plain, filter, order);
              expect(await readAllPages(database, { filter, order, terms })).toEqual(expected);
              rowsCompared += expected.ids.length;
            }
          }
        }
      },
    ),
    { seed: 3, numRuns: 40 },
  );
  expect(rowsCompared).toBeGreaterThan(5000);
});
