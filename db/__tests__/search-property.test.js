import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameWeek } from 'date-fns/isSameWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { nextFriday } from 'date-fns/nextFriday';
import * as fc from 'fast-check';

import { FILTERS } from '@/libs/project';
import { toPhrase } from '@/libs/search/query';
import { openWith, projectInput, fixTheClock } from '@/test/data';
import { travelTo } from '@/test/time-zone';

import { readCategories, renameCategory } from '../categories';
import { createProject, readProject, setCompleted, updateProject } from '../projects';
import { createSearch } from '../search';
import { deleteForever, moveToTrash, takeOutOfTrash } from '../trash';

fixTheClock();
afterEach(() => travelTo('America/New_York'));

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
const ODD_UNITS = Object.entries(SPELLINGS).flatMap(([plain, forms]) =>
  forms.map((typed) => ({ plain, typed })),
);

const FORMS = ['print', 'printing', 'printed'];
const SMALL = ['a', 'at', 'the', 'on', 'due', 'this'];
const ENGLISH_UNITS = [
  ...FORMS,
  ...'sprint cat cats the on once 1 13 31 ps1 march urgent next'.split(' '),
].map((word) => ({ plain: `${word} `, typed: `${word.toUpperCase()} ` }));

const isDated = (pattern, text) => (one) => lightFormat(one.due, pattern) === text;
const FACTS = {
  urgent: (one) => one.priority === 'urgent',
  normal: (one) => one.priority === 'normal',
  overdue: (one) => !one.isDone && one.due < Date.now(),
  done: (one) => one.isDone,
  today: (one) => isSameDay(one.due, Date.now()),
  tomorrow: (one) => isSameDay(one.due, addDays(Date.now(), 1)),
  friday: (one) => isSameDay(one.due, nextFriday(addDays(Date.now(), -1))),
  'next friday': (one) =>
    [0, 7].some((days) => isSameDay(one.due, addDays(nextFriday(Date.now()), days))),
  'this week': (one) => isSameWeek(one.due, Date.now()),
  'next week': (one) => isSameWeek(one.due, addDays(Date.now(), 7)),
  march: isDated('M', '3'),
  jan: isDated('M', '1'),
  dec: isDated('M', '12'),
  'march 1': isDated('M/d', '3/1'),
  'march 13': isDated('M/d', '3/13'),
  'march 31': isDated('M/d', '3/31'),
  'jan 1': isDated('M/d', '1/1'),
  'jan 13': isDated('M/d', '1/13'),
  'jan 31': isDated('M/d', '1/31'),
  'dec 1': isDated('M/d', '12/1'),
  'dec 13': isDated('M/d', '12/13'),
  'dec 31': isDated('M/d', '12/31'),
};
const factOf = (words) => FACTS[words.replace(/^(\d+) (\w+)$/, '$2 $1')];

const text = (units, maxLength) =>
  fc.array(fc.constantFrom(...units), { maxLength }).map((parts) => ({
    parts,
    typed: parts.map(({ typed }) => typed).join(''),
    plain: parts
      .map(({ plain }) => plain)
      .join('')
      .replace(/ +/g, ' ')
      .trim(),
  }));

/** Deadlines lie within an hour of some midnight, where a date is easiest to get wrong. */
const fields = (units, midnight) =>
  fc.record({
    name: text(units, units === ODD_UNITS ? 6 : 4).filter(({ plain }) => plain !== ''),
    client: text(units, 5),
    category: text(units, 3),
    notes: text(units, 12),
    priority: fc.constantFrom('normal', 'high', 'urgent'),
    due: fc
      .tuple(
        fc.constantFrom(-365, -7, -1, 0, 0, 1, 2, 6, 7, 8, 14, 19),
        fc.constantFrom(-60, -1, 0, 30),
      )
      .map(([days, minutes]) => addDays(midnight, days).getTime() + minutes * 60_000),
  });
const edit = (fields) =>
  fc.record({
    kind: fc.constantFrom('update', 'complete', 'complete', 'trash', 'restore', 'delete', 'rename'),
    target: fc.nat(),
    fields,
  });

const toInput = ({ name, client, category, notes, priority, due }) =>
  projectInput({
    name: name.typed,
    clientName: client.typed,
    categoryName: category.typed,
    notes: notes.typed,
    priority,
    deadline: new Date(due).toISOString(),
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

const RANKS = ['whole name', 'name start', 'name', 'client', 'category', 'fact'];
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
      const isWholeRun = !/\d/.test(field.charAt(at - 1) + field.charAt(at + term.length));
      return {
        name,
        startsWord,
        isWeak,
        rank,
        isWholeRun,
        endsWord: isWordEnd(field, at + term.length),
      };
    });
  });
}

/** `facts` are those that the word states, alone or with a neighbour. */
function hitsOfWord(project, { word, facts }) {
  const forms = FORMS.includes(word) ? FORMS : word.endsWith('cats') ? [word.slice(0, -1)] : [];
  const whole = (form) => hitsOf(project, form).filter((hit) => hit.startsWord && hit.endsWord);
  return [
    ...hitsOf(project, word).filter((hit) => hit.isWholeRun || /\D/.test(word)),
    ...forms.flatMap(whole).map((hit) => ({ ...hit, isForm: true })),
    ...facts
      .filter((fact) => factOf(fact)(project))
      .map((fact) => ({ startsWord: true, rank: RANKS.indexOf('fact') / fact.split(' ').length })),
  ];
}

function wordsOf(phrase) {
  const words = phrase.split(' ').map((word, at, all) => ({
    word,
    facts: [word, `${all[at - 1]} ${word}`, `${word} ${all[at + 1]}`].filter(factOf),
    isSmall: SMALL.includes(word) && !all.every((other) => SMALL.includes(other)),
  }));
  const isAlone = ({ facts }) => !facts.some((fact) => fact.includes(' '));
  return words.filter(
    (one) => !isAlone(one) || one === words.filter(isAlone).find(({ word }) => word === one.word),
  );
}

const byKey = (keyOf) => (a, b) =>
  keyOf(a)
    .map((part, index) => part - keyOf(b)[index])
    .find(Boolean) ?? 0;

function classify(project, phrase) {
  if (!phrase) return { group: 'match', stopsGuesses: true };
  const asPhrase = hitsOf(project, phrase);
  const isMatch = asPhrase.length > 0;
  const words = isMatch ? [] : wordsOf(phrase);
  const needed = words.filter(({ isSmall }) => !isSmall);
  const hits = isMatch ? [asPhrase] : needed.map((word) => hitsOfWord(project, word));
  const bestOf = (some) => some.sort(byKey((hit) => [!!hit.isWeak, !!hit.isForm, hit.rank]))[0];
  const best = hits.map(bestOf);
  if (best.includes(undefined)) return null;
  const small = words
    .filter(({ isSmall }) => isSmall)
    .flatMap(
      ({ word }) =>
        bestOf(hitsOf(project, word).filter((hit) => hit.name === 'name' && hit.startsWord)) ?? [],
    );
  return {
    group: isMatch ? 'match' : 'close',
    weak: best.filter(({ isWeak }) => isWeak).length,
    forms: best.filter(({ isForm }) => isForm).length,
    small: small.length,
    rank: [...best, ...small].reduce((sum, { rank }) => sum + rank, 0),
    stopsGuesses: isMatch || hits.every((ofWord) => ofWord.some((hit) => hit.startsWord)),
  };
}

const IS_UNDER = {
  all: () => true,
  completed: (one) => one.isDone,
  urgent: (one) => !one.isDone && one.priority === 'urgent',
  overdue: FACTS.overdue,
};

const SORT_KEYS = {
  best: (one) => [
    one.weak,
    one.forms,
    -one.small,
    one.isDone,
    one.rank,
    one.isDone ? -one.due : one.due,
    one.created,
  ],
  deadline: (one) => [one.isDone, one.due, one.created],
  priority: (one) => [
    one.isDone,
    ['urgent', 'high', 'normal'].indexOf(one.priority),
    one.due,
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
  return {
    rows: inCategory
      .filter(IS_UNDER[filter])
      .sort(byKey(keyOf))
      .map(({ id, group }) => `${group} ${id}`),
    counts: Object.fromEntries(
      FILTERS.map((one) => [one, inCategory.filter(IS_UNDER[one]).length]),
    ),
    countInAll: found.length,
  };
}

const PAGE = 4;

async function readAllPages(search, view) {
  const all = [];
  for (let offset = 0; ; offset += PAGE) {
    const { rows, counts, countInAll } = await search.read(view, { offset, limit: PAGE });
    all.push(...rows.map(({ id, group }) => `${group} ${id}`));
    if (rows.length < PAGE) return { rows: all, counts, countInAll };
  }
}

/** Pieces of one project's text, so that long queries, close matches and guesses all occur. */
function piecesOf(model, { target, pieces, gap, cat, fact }) {
  const project = model[target % model.length];
  const plain = pieces
    .map(({ field, from, length }) => project[field].parts.slice(from, from + length))
    .map((parts) =>
      parts
        .map((part) => part.plain)
        .join('')
        .replace(/cats?$/, cat),
    )
    .concat(fact)
    .join(gap);
  return { typed: plain.toUpperCase(), plain: plain.replace(/ +/g, ' ').trim() };
}

const pieces = (facts) =>
  fc.record({
    fact: fc.subarray(facts, { maxLength: Math.min(1, facts.length) }),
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

const CONTROLS = ['all', 'none', 'one'].flatMap((category) =>
  FILTERS.flatMap((filter) => Object.keys(SORT_KEYS).map((order) => ({ category, filter, order }))),
);

const STATED = [
  'urgent',
  'normal',
  'overdue',
  'done',
  'due today',
  'tomorrow',
  'on friday',
  'next friday',
  'this week',
  'next week',
];

// The second midnight starts a week and summer time. The third starts a Friday and a year.
test.each([
  ['odd text', 'America/New_York', '2027-03-04', ODD_UNITS, [], 6],
  ['English', 'America/New_York', '2027-03-14', ENGLISH_UNITS, [...STATED, 'march', '13 march'], 2],
  ['English', 'Pacific/Auckland', '2027-01-01', ENGLISH_UNITS, [...STATED, 'jan 1', 'dec'], 2],
])(
  'groups, order, pages and counts equal a plain reference under any chip, category and sort: %s in %s',
  async (_, zone, date, units, facts, numRuns) => {
    travelTo(zone);
    const midnight = new Date(`${date}T00:00`).getTime();
    const compared = { match: 0, close: 0, guess: 0 };
    let runs = 0;
    let turn = 0;
    // A step that shares no factor with their number goes through all the controls.
    const nextControls = () => CONTROLS[(turn += 7) % CONTROLS.length];

    async function check(search, model, { typed, plain }, choices) {
      const whole = { phrase: toPhrase(typed), filter: 'all', category: 'all', order: 'best' };
      const { rows } = await search.read(whole, { offset: 0, limit: model.length });
      const guesses = rows.filter(({ group }) => group === 'guess');
      for (const { id, terms } of guesses.filter((row) => row.facts.length === 0)) {
        const project = model.find((one) => one.id === id);
        const isHeld = ({ text, fit }) =>
          hitsOf(project, text).some(
            ({ startsWord, endsWord, isWholeRun }) =>
              ({
                anywhere: true,
                wordStart: startsWord,
                wholeWord: startsWord && endsWord,
                wholeNumber: isWholeRun,
              })[fit],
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
        fc.array(fields(units, midnight), { minLength: 15, maxLength: 30 }),
        fc.array(edit(fields(units, midnight)), { minLength: 5, maxLength: 25 }),
        fc.array(text(units, 2), { minLength: 2, maxLength: 2 }),
        fc.array(pieces(facts), { minLength: 10, maxLength: 10 }),
        async (projects, edits, texts, excerpts) => {
          jest.setSystemTime(midnight - 120_000);
          const { database } = await openWith([], `${runs++}.db`);
          const model = [];
          for (const [created, one] of projects.entries()) {
            const id = await createProject(database, toInput(one));
            const categoryId = await categoryIdOf(database, id);
            model.push({ ...one, id, categoryId, created, isDone: false, updatedAt: Date.now() });
          }
          const preparedBeforeEdits = createSearch(database);
          await preparedBeforeEdits.prepare();
          for (const one of edits) {
            jest.advanceTimersByTime(1);
            await apply(database, model, one);
          }
          const queries = [
            ...texts,
            ...MISTAKES,
            ...facts.map((plain) => ({ plain, typed: plain })),
            ...excerpts.map((one) => piecesOf(model, one)),
          ];
          for (const query of queries) {
            const [one, other] = turn % 2 ? [-1, 1] : [1, -1];
            jest.setSystemTime(midnight + one);
            await check(preparedBeforeEdits, model, query, Array.from({ length: 4 }, nextControls));
            jest.setSystemTime(midnight + other);
            await check(createSearch(database), model, query, [nextControls()]);
          }
        },
      ),
      { seed: 3, numRuns, endOnFailure: true },
    );
    expect(compared.match).toBeGreaterThan(200);
    expect(compared.close).toBeGreaterThan(200);
    expect(compared.guess).toBeGreaterThan(100);
  },
);
