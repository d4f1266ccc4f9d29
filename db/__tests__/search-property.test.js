import * as fc from 'fast-check';

import { FILTERS } from '@/libs/project';
import { toPhrase } from '@/libs/search/query';
import { inDays, NOW, openWith, projectInput, fixTheClock } from '@/test/data';

import { readCategories, renameCategory } from '../categories';
import { createProject, readProject, setCompleted, updateProject } from '../projects';
import { createSearch } from '../search';
import { deleteForever, moveToTrash, takeOutOfTrash } from '../trash';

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
  パ: ['パ', 'ﾊﾟ', 'ハ\u309a', 'ぱ'],
  ハ: ['ハ'],
  京: ['京'],
  '😀': ['😀'],
  "'": ["'", '’'],
  ' ': [' ', ' ', ' ', '  ', '\n', '\u00a0'],
  cat: ['cat'],
  cats: ['Cats'],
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

async function categoryIdOf(database, id) {
  const { categoryName } = await readProject(database, id);
  return (await readCategories(database)).find(({ name }) => name === categoryName)?.id;
}

async function apply(database, model, { kind, target, fields }) {
  const project = model[target % model.length];
  if (project.isDeleted) return;
  if (kind === 'rename') {
    const { categoryId } = project;
    const categories = await readCategories(database);
    if (!categoryId || categories.some(({ foldedName }) => foldedName === fields.name.plain))
      return;
    await renameCategory(database, categoryId, fields.name.typed);
    for (const one of model) if (one.categoryId === categoryId) one.category = fields.name;
  } else if (project.isTrashed) {
    await (kind === 'delete' ? deleteForever : takeOutOfTrash)(database, project.id);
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
    project.categoryId = await categoryIdOf(database, project.id);
  }
}

const places = (field, term) =>
  field
    .split('')
    .map((_, at) => at)
    .filter((at) => field.startsWith(term, at));
const isWordStart = (field, at) => !/[\p{L}\p{N}]$/u.test(field.slice(0, at));
const isWordEnd = (field, at) => !/^[\p{L}\p{N}]/u.test(field.slice(at));

const RANKS = ['whole name', 'name start', 'name', 'client', 'category'];
const WEAK_RANKS = ['name', 'client', 'category', 'notes'];

/** Every place where a project has `term`. */
function hitsOf(project, term) {
  return WEAK_RANKS.flatMap((name) => {
    const field = project[name].plain;
    return places(field, term).map((at) => {
      const startsWord = isWordStart(field, at);
      const isWeak = !startsWord || name === 'notes';
      const opening = name === 'name' && at === 0 && (field === term ? 'whole name' : 'name start');
      const rank = isWeak
        ? RANKS.length + WEAK_RANKS.indexOf(name)
        : RANKS.indexOf(opening || name);
      return { startsWord, isWeak, rank, endsWord: isWordEnd(field, at + term.length) };
    });
  });
}

function hitsOfWord(project, word) {
  const singular = word.endsWith('cats') ? hitsOf(project, word.slice(0, -1)) : [];
  return [...hitsOf(project, word), ...singular.filter((hit) => hit.startsWord && hit.endsWord)];
}

function classify(project, phrase) {
  if (!phrase) return { group: 'match', weak: 0, rank: 0, stopsGuesses: true };
  const asPhrase = hitsOf(project, phrase);
  const isMatch = asPhrase.length > 0;
  const hits = isMatch
    ? [asPhrase]
    : [...new Set(phrase.split(' '))].map((word) => hitsOfWord(project, word));
  const best = hits.map((ofWord) => ofWord.sort((a, b) => a.rank - b.rank)[0]);
  if (best.includes(undefined)) return null;
  return {
    group: isMatch ? 'match' : 'close',
    weak: best.filter(({ isWeak }) => isWeak).length,
    rank: best.reduce((sum, { rank }) => sum + rank, 0),
    stopsGuesses: isMatch || hits.every((ofWord) => ofWord.some((hit) => hit.startsWord)),
  };
}

const IS_UNDER = {
  all: () => true,
  completed: (one) => one.isDone,
  urgent: (one) => !one.isDone && one.priority === 'urgent',
  overdue: (one) => !one.isDone && one.days < 0,
};

const SORT_KEYS = {
  best: (one) => [one.weak, one.isDone, one.rank, one.isDone ? -one.days : one.days, one.created],
  deadline: (one) => [one.isDone, one.days, one.created],
  priority: (one) => [
    one.isDone,
    ['urgent', 'high', 'normal'].indexOf(one.priority),
    one.days,
    one.created,
  ],
  updated: (one) => [-one.updatedAt, -one.created],
};

/** Which projects are guessed is the app's to say; where they stand and how they count is not. */
function findAll(model, phrase, guessedIds) {
  const listed = model
    .filter((one) => !one.isTrashed)
    .map((one) => ({ ...one, ...classify(one, phrase) }));
  const found = listed.filter(({ group }) => group);
  if (found.some(({ stopsGuesses }) => stopsGuesses)) return found;
  const guesses = listed
    .filter(({ group, id }) => !group && guessedIds.includes(id))
    .map((one) => ({ ...one, group: 'guess', weak: guessedIds.indexOf(one.id) }));
  return [...found, ...guesses];
}

function reference(found, { filter, order, category }) {
  const inCategory = found.filter((one) => category === 'all' || one.categoryId === category.id);
  const keyOf = (one) => [['match', 'close', 'guess'].indexOf(one.group), ...SORT_KEYS[order](one)];
  const compare = (a, b) =>
    keyOf(a)
      .map((part, index) => part - keyOf(b)[index])
      .find(Boolean);
  return {
    rows: inCategory
      .filter(IS_UNDER[filter])
      .sort(compare)
      .map(({ id, group }) => `${group} ${id}`),
    counts: Object.fromEntries(
      FILTERS.map((one) => [one, inCategory.filter(IS_UNDER[one]).length]),
    ),
    countInAll: found.length,
  };
}

async function readAllPages(search, view) {
  const all = [];
  for (let offset = 0; ; offset += 3) {
    const { rows, counts, countInAll } = await search.read(view, { offset, limit: 3 });
    all.push(...rows.map(({ id, group }) => `${group} ${id}`));
    if (rows.length < 3) return { rows: all, counts, countInAll };
  }
}

/** Pieces of one project's text, so that long queries, close matches and guesses all occur. */
function piecesOf(model, { target, pieces, gap, cat }) {
  const project = model[target % model.length];
  const plain = pieces
    .map(({ field, from, length }) => project[field].parts.slice(from, from + length))
    .map((parts) =>
      parts
        .map((part) => part.plain)
        .join('')
        .replace(/cats?$/, cat),
    )
    .join(gap);
  return { typed: plain.toUpperCase(), plain: plain.replace(/ +/g, ' ').trim() };
}

const pieces = fc.record({
  target: fc.nat(),
  cat: fc.constantFrom('cats', 'cats', 'ctas', "cat's"),
  gap: fc.constantFrom(' ', ' ', ', '),
  pieces: fc.array(
    fc.record({
      field: fc.constantFrom('name', 'client', 'category', 'notes'),
      from: fc.nat(2),
      length: fc.constantFrom(1, 1, 2, 3, 6),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

const MISTAKES = ['cta', 'at cats', 'o, cat'].map((plain) => ({ plain, typed: plain }));

const controls = fc.record({
  filter: fc.constantFrom(...FILTERS),
  order: fc.constantFrom(...Object.keys(SORT_KEYS)),
  category: fc.constantFrom('all', 'all', 'none', 'one'),
});

test('groups, order, pages and counts equal a plain reference under any chip, category and sort', async () => {
  const compared = { match: 0, close: 0, guess: 0 };
  let runs = 0;

  async function check(search, model, { typed, plain }, choices) {
    const whole = { phrase: toPhrase(typed), filter: 'all', category: 'all', order: 'best' };
    const { rows } = await search.read(whole, { offset: 0, limit: model.length });
    const guesses = rows.filter(({ group }) => group === 'guess');
    for (const { id, terms } of guesses) {
      const project = model.find((one) => one.id === id);
      const isHeld = ({ text, fit }) =>
        hitsOf(project, text).some(
          ({ startsWord, endsWord }) =>
            ({ anywhere: true, wordStart: startsWord, wholeWord: startsWord && endsWord })[fit],
        );
      expect(terms.filter((term) => !isHeld(term))).toEqual([]);
    }
    const found = findAll(
      model,
      plain,
      guesses.map(({ id }) => id),
    );
    const id = found.find((one) => one.categoryId)?.categoryId ?? 'gone';
    for (const choice of [{}, ...choices]) {
      const view = { ...whole, ...choice };
      if (view.category === 'one') view.category = { id };
      if (!plain && view.order === 'best') view.order = 'deadline';
      const expected = reference(found, view);
      expect({ view, ...(await readAllPages(search, view)) }).toEqual({ view, ...expected });
      for (const row of expected.rows) compared[row.split(' ')[0]]++;
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fields, { minLength: 15, maxLength: 30 }),
      fc.array(edit, { minLength: 5, maxLength: 25 }),
      fc.array(text(2), { minLength: 2, maxLength: 2 }),
      fc.array(pieces, { minLength: 10, maxLength: 10 }),
      fc.array(controls, { minLength: 4, maxLength: 4 }),
      async (projects, edits, texts, excerpts, choices) => {
        jest.setSystemTime(NOW);
        const { database } = await openWith([], `${runs++}.db`);
        const model = [];
        for (const [created, one] of projects.entries()) {
          const id = await createProject(database, toInput(one));
          const categoryId = await categoryIdOf(database, id);
          model.push({ ...one, id, categoryId, created, isDone: false, updatedAt: NOW });
        }
        const preparedBeforeEdits = createSearch(database);
        await preparedBeforeEdits.prepare();
        for (const one of edits) {
          jest.advanceTimersByTime(1);
          await apply(database, model, one);
        }
        jest.setSystemTime(NOW);
        for (const query of [
          ...texts,
          ...MISTAKES,
          ...excerpts.map((one) => piecesOf(model, one)),
        ]) {
          await check(preparedBeforeEdits, model, query, choices);
          await check(createSearch(database), model, query, []);
        }
      },
    ),
    { seed: 3, numRuns: 20, endOnFailure: true },
  );
  expect(compared.match).toBeGreaterThan(1000);
  expect(compared.close).toBeGreaterThan(200);
  expect(compared.guess).toBeGreaterThan(100);
});
