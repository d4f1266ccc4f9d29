import { searchFully } from '@/bench/app-search';
import { sampleProjects, sampleTypos } from '@/test/sample/projects';
import { fold } from '@/libs/search/fold';
import { inDays, numbered, openWith, fixTheClock, watchSql } from '@/test/data';

import { readCloseMatches, readSuggestion } from '../near-misses';
import { cacheVocabulary } from '../vocabulary';

fixTheClock();

async function searcher(projects) {
  const { database } = await openWith(projects);
  const vocabulary = cacheVocabulary(database);
  const search = async (query) => {
    const { rows, closeRows, ...rest } = await searchFully(database, vocabulary, query);
    return {
      ...rest,
      rows,
      names: rows.map(({ name }) => name),
      closeNames: closeRows.map(({ name }) => name),
    };
  };
  return Object.assign(search, { database, vocabulary });
}

test('ranks by where the match is, then unfinished first, then deadline, then creation', async () => {
  const search = await searcher([
    { name: 'Notes', notes: 'the art' },
    { name: 'Category', category: 'Art' },
    { name: 'Client', clientName: 'Art House' },
    { name: 'Smart' },
    { name: 'Smart (art)', completed: true, deadline: inDays(1) },
    { name: 'Pop-art late', deadline: inDays(9) },
    { name: 'Wall art' },
    { name: 'Cover art' },
    { name: 'Artwork' },
    { name: 'ART' },
    { name: 'Art', trashed: true },
  ]);
  expect((await search('art')).names).toEqual([
    ...['ART', 'Artwork', 'Wall art', 'Cover art', 'Pop-art late', 'Smart (art)'],
    ...['Smart', 'Client', 'Category', 'Notes'],
  ]);
});

test('every character is literal', async () => {
  const names = [
    '50% deposit',
    '500 cards',
    'a_b',
    'axb',
    'a*b',
    'why?',
    '[draft]',
    'c:\\x',
    "'; drop table projects; --",
    '"q"',
  ];
  const search = await searcher(names.map((name) => ({ name })));
  const expected = { '50%': 0, a_b: 2, '*': 4, '?': 5, '[d': 6, 't]': 6, '\\': 7, "';": 8, '"': 9 };
  for (const [query, index] of Object.entries(expected))
    expect((await search(query)).names).toEqual([names[index]]);
});

test('no query throws, however odd or long', async () => {
  const search = await searcher([{ name: 'Logo' }]);
  const manyWords = Array.from({ length: 100 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  ).join(' ');
  for (const query of [
    '\0x',
    '\ud83d',
    '[^',
    '*'.repeat(60_000),
    'ﷺ'.repeat(200),
    manyWords,
    '__proto__',
    '$&',
  ]) {
    expect(await search(query)).toMatchObject({ names: [], closeNames: [], suggestion: null });
  }
});

test('a match never spans two fields, but is offered as a close match', async () => {
  const search = await searcher([
    { name: 'Site', notes: 'logo for acme' },
    { name: 'Logo', clientName: 'Acme Studio' },
    { name: 'Logo only' },
  ]);
  expect(await search('logo acme')).toMatchObject({
    names: [],
    counts: { all: 0 },
    closeNames: ['Logo', 'Site'],
    suggestion: null,
  });
});

test('close matches keep to the filter', async () => {
  const { database } = await searcher([
    { name: 'Logo', clientName: 'Acme' },
    { name: 'Old logo', clientName: 'Acme', completed: true },
  ]);
  expect((await readCloseMatches(database, 'completed', 'acme logo')).rows).toMatchObject([
    { name: 'Old logo' },
  ]);
});

test('notes come with a row only when they alone hold a term', async () => {
  const search = await searcher([
    { name: 'Acme', notes: 'acme' },
    { name: 'Site', notes: 'Ask Acme' },
  ]);
  expect((await search('acme')).rows.map((row) => row.matchedNotes)).toEqual([
    null,
    { text: 'Ask Acme', term: 'acme' },
  ]);
});

test('a ranked page and all four counts take one scan', async () => {
  const search = await searcher(numbered(120));
  const scans = watchSql(/search_text/);
  expect(await search('project')).toMatchObject({ counts: { all: 120 }, rows: { length: 50 } });
  expect(scans).toHaveLength(1);
});

describe('did you mean', () => {
  const PROJECTS = [
    { name: 'Logo redesign', clientName: 'Acme Studio', category: 'Branding' },
    {
      name: 'Shop redesign',
      clientName: 'Northwind',
      notes: 'Send the invoice. Plank, plank, plank.',
    },
    { name: 'Café Lumière menu' },
    { name: 'Ремонт офиса 2027' },
    { name: 'Plant survey' },
    { name: 'Node.js e-mail', clientName: 'O’Brien' },
    { name: 'Zeppelin', trashed: true },
  ];

  test.each([
    ['acem', 'acme'],
    ['nortwind redesing', 'northwind redesign'],
    ['nortwind redes', 'northwind redes'],
    ['obrien', "o'brien"],
    ['nodejs email', 'node.js e-mail'],
    ['nortwimd', 'northwind'],
    ['BRANDNG', 'branding'],
    ['invioce', 'invoice'],
    ['lumeire', 'lumière'],
    ['ремнот', 'ремонт'],
    ['planz', 'plant'], // A name beats notes that use their word more often.
    ['nortwind plang', 'northwind plank'], // Unless only the other reading leads to a project.
    ['acem nortwind', null],
    ['zepelin', null],
    ['2028', null],
    ['qwxzvk', null],
    ['xyz', null],
    ['acme', null],
  ])('%s: %s', async (query, suggestion) => {
    expect((await (await searcher(PROJECTS))(query)).suggestion).toBe(suggestion);
  });

  test('says whether the suggestion leads anywhere under the filter', async () => {
    const { database, vocabulary } = await searcher(PROJECTS);
    expect(await readSuggestion(database, vocabulary, 'urgent', 'acem')).toEqual({
      text: 'acme',
      isUnderFilter: false,
    });
  });

  test('at least 95% of one-edit typos get the intended word', async () => {
    const projects = sampleProjects(600, 7);
    const search = await searcher(projects);
    const outcomes = [];
    for (const { word, typo } of sampleTypos(projects, 300, 7)) {
      const { counts, suggestion } = await search(typo);
      if (counts.all === 0) outcomes.push(fold(suggestion ?? '') === fold(word));
    }
    expect(outcomes.length).toBeGreaterThan(200);
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.95);
  });
});
