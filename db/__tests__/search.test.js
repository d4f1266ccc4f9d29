import { fold } from '@/libs/search/fold';
import { anywhere, asWholeWord, atWordStart } from '@/libs/search/term';
import { WordList } from '@/libs/search/word-list';
import { failSql, fixTheClock, inDays, numbered, projectInput, watchSql } from '@/test/data';
import { sampleProjects, sampleTypos } from '@/test/sample/projects';
import { named, searcher } from '@/test/searcher';

import { readCategories, renameCategory } from '../categories';
import { createProject, updateProject } from '../projects';
import { deleteForever, emptyTrash, moveToTrash, takeOutOfTrash } from '../trash';

fixTheClock();

describe('matches', () => {
  test('strong hits come first, then unfinished, then the place of the hit, then the deadline', async () => {
    const expected = [
      { name: 'ART' },
      { name: 'Artwork' },
      { name: 'Wall art', deadline: inDays(2) },
      { name: 'Pop-art', deadline: inDays(9) },
      { name: 'Smart client', clientName: 'The Art House' },
      { name: 'Category', category: 'Fine art' },
      { name: 'art', completed: true },
      { name: 'Smart (art)', completed: true, deadline: inDays(-1) },
      { name: 'Old art', completed: true, deadline: inDays(-9) },
      { name: 'Smart' },
      { name: 'Inside client', clientName: 'Martin' },
      { name: 'Inside category', category: 'Charts' },
      { name: 'Notes', notes: 'art' },
      { name: 'Smart and done', completed: true },
    ];
    const search = await searcher([...expected, { name: 'Art', trashed: true }].reverse());
    expect((await search('art')).matches).toEqual(expected.map(({ name }) => name));
  });

  test('"print" opens with the Print category, not with sprint reviews', async () => {
    const search = await searcher([
      ...numbered(14, () => ({ name: 'Sprint review', deadline: inDays(1) })),
      { name: 'Poster', category: 'Print' },
    ]);
    expect((await search('print')).matches.slice(0, 2)).toEqual(['Poster', 'Sprint review']);
  });

  test('the first page is the same, however few of the hits had to be scored', async () => {
    const search = await searcher(sampleProjects(150, 5));
    for (const [phrase, filter] of [
      ['s', 'all'],
      ['c', 'completed'],
      ['a', 'overdue'],
      ['re', 'all'],
    ]) {
      const view = { phrase, filter, category: 'all', order: 'best' };
      const { rows } = await search.engine.read(view, { offset: 0, limit: 150 });
      for (const limit of [2, 15]) {
        expect((await search.engine.read(view, { offset: 0, limit })).rows).toEqual(
          rows.slice(0, limit),
        );
      }
    }
  });

  test.each([false, true])('every character is literal (word list built: %s)', async (isBuilt) => {
    const expected = {
      '50%': '50% deposit',
      a_b: 'a_b',
      '*': 'a*b',
      '?': 'why?',
      '[d': '[draft]',
      '\\': 'c:\\x',
      "';": "'; drop table projects; --",
      '"': '"q"',
      'x,y': 'x,y',
    };
    const search = await searcher(named(...Object.values(expected), '500 cards', 'axb', 'x , y'));
    if (isBuilt) await search.engine.prepare();
    for (const [query, name] of Object.entries(expected)) {
      expect((await search(query)).rows).toMatchObject([{ name, group: 'match' }]);
    }
  });

  test('text inside a word too long for the word list is found', async () => {
    const search = await searcher([
      ...numbered(9),
      { name: 'Site', notes: `${'案'.repeat(40)}東京デザイン` },
    ]);
    await search.engine.prepare();
    expect((await search('でざいん')).matches).toEqual(['Site']);
  });

  test('no query throws, however odd or long', async () => {
    const search = await searcher(named('Logo', 'a aa aaa aaaa'));
    const manyWords = Array.from({ length: 100 }, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    ).join(' ');
    const odd = ['\0x', '\ud83d', '[^', '__proto__', '$&', "'s 's 's", '𠀀𠀁𠀂'];
    const long = ['*'.repeat(60_000), 'ﷺ'.repeat(200), 'a'.repeat(200), manyWords];
    for (const query of [...odd, ...long]) {
      expect(await search(query)).toMatchObject({ rows: [], countInAll: 0, reading: null });
    }
  });

  test('notes come with a row only when they alone hold a term', async () => {
    const search = await searcher([
      { name: 'Acme site', notes: 'acme' },
      { name: 'Site', notes: 'Ask Acme' },
    ]);
    for (const query of ['acme', 'site acme', 'sites acmes', 'site acem']) {
      expect((await search(query)).rows.map((row) => row.matchedNotes)).toEqual([
        null,
        { text: 'Ask Acme', term: expect.objectContaining({ text: 'acme' }) },
      ]);
    }
  });

  test.each([
    ['project', 1],
    ['jects pro', 1],
    ['porjects', 0],
  ])('the page and counts for "%s" pass over the text %i times', async (query, passes) => {
    const search = await searcher(numbered(120, () => ({ name: 'Projects' })));
    await search.engine.prepare();
    const statements = watchSql(/from "projects" indexed by projects_search\s+where[^]* glob /);
    expect(await search(query)).toMatchObject({ counts: { all: 120 }, rows: { length: 50 } });
    expect(statements).toHaveLength(passes);
  });
});

describe('close matches', () => {
  test('stay beneath a match, and are counted with it', async () => {
    const search = await searcher([
      { name: 'Site', notes: 'logo for acme' },
      { name: 'Logo', clientName: 'Acme Studio', completed: true },
      { name: 'Logo only' },
      { name: 'Portfolio', notes: 'Show the Acme logo' },
    ]);
    expect(await search('acme logo')).toMatchObject({
      rows: [
        { name: 'Portfolio', group: 'match', terms: [anywhere('acme logo')] },
        { name: 'Logo', group: 'close', terms: ['acme', 'logo'].map(anywhere) },
        { name: 'Site', group: 'close' },
      ],
      counts: { all: 3, completed: 1 },
      reading: null,
    });
  });

  test('a singular counts only as a whole word', async () => {
    const search = await searcher(named('Case study', 'Case studybook', 'Understudy case'));
    expect(await search('case studies')).toMatchObject({ close: ['Case study'], countInAll: 1 });
  });

  test.each([
    ['acme ads', asWholeWord('ad')],
    ['acem ads', asWholeWord('ad')],
    ['acem ad', atWordStart('ad')],
  ])('"%s" shows the notes, when the name has the term only inside a word', async (query, term) => {
    const notes = 'Deadline for the ad';
    const search = await searcher([{ name: 'Trade show', clientName: 'Acme', notes }]);
    const [row] = (await search(query)).rows;
    expect(row.matchedNotes).toEqual({ text: notes, term });
    expect(row.terms).toContainEqual(term);
  });

  test('follow the picked sort, past the first page', async () => {
    const { engine } = await searcher(
      numbered(60, (index) => ({ clientName: 'Acme', deadline: inDays(-index) })),
    );
    const view = { phrase: 'acme project', filter: 'all', category: 'all', order: 'deadline' };
    const { rows } = await engine.read(view, { offset: 58, limit: 50 });
    expect(rows).toMatchObject(named('Project 1', 'Project 0'));
  });
});

describe('guesses', () => {
  const PROJECTS = [
    { name: 'Logo redesign', clientName: 'Acme Studio', category: 'Branding' },
    { name: 'Shop redesign', clientName: 'Northwind', notes: 'Send the invoice. Plank, plank.' },
    { name: 'Leaflet', clientName: 'Acne Clinic', notes: 'Budget $5,000 for the plank' },
    { name: 'Node.js e-mail', clientName: 'O’Brien' },
    { name: 'Check-up', clientName: 'Dr. Smith' },
    { name: 'Zeppelin', trashed: true },
    ...named(
      'Café Lumière menu',
      'Ремонт офиса 2027',
      'Plant survey',
      'CS 150 essay',
      'Pitch deck',
    ),
    ...named('Landing page', 'Tax return', 'Vitamin C label', 'Contact form', 'Letter from Bob'),
    ...named('Statement of work', 'F# course', 'R&D tour', 'TV ad', 'Print 12000 flyers'),
  ];

  const READINGS = [
    ['acem', 'acme', 'Logo redesign'],
    ['BRANDNG', 'branding', 'Logo redesign'],
    ['invioce', 'invoice', 'Shop redesign'],
    ['invioces', 'invoice', 'Shop redesign'],
    ['nortwimd', 'northwind', 'Shop redesign'],
    ['nortwind redesing', 'northwind redesign', 'Shop redesign'],
    ['nortwind redes', 'northwind redesign', 'Shop redesign'],
    ['nortwind r', 'northwind redesign', 'Shop redesign'],
    ['nortwind design', 'northwind design', 'Shop redesign'],
    ['norhtw', 'northwind', 'Shop redesign'],
    ['lumeire', 'lumière', 'Café Lumière menu'],
    ['ремнот', 'ремонт', 'Ремонт офиса 2027'],
    ['cs150', 'cs 150', 'CS 150 essay'],
    ['pitchdeck', 'pitch deck', 'Pitch deck'],
    ['pitchdek', 'pitch deck', 'Pitch deck'],
    ['ptichdeck', 'pitch deck', 'Pitch deck'],
    ['pitchdecks', 'pitch deck', 'Pitch deck'],
    ['lgoos', 'logo', 'Logo redesign'],
    ['statementofwork', 'statement of work', 'Statement of work'],
    ['statement fo work', 'statement of work', 'Statement of work'],
    ['acmelogo', 'acme logo', 'Logo redesign'],
    ['north wnd', 'northwind', 'Shop redesign'],
    ['rd', 'r&d', 'R&D tour'],
    ['drsmith', 'dr. smith', 'Check-up'],
    ['studio, acme', 'studio acme', 'Logo redesign'],
    ['acme - logo', 'acme logo', 'Logo redesign'],
    ['acme/logo', 'acme logo', 'Logo redesign'],
    ["acme's logo", 'acme logo', 'Logo redesign'],
    ['landing-page', 'landing page', 'Landing page'],
    ['landng-page', 'landing page', 'Landing page'],
    ['landing-pages', 'landing page', 'Landing page'],
    ['landng-pages', 'landing page', 'Landing page'],
    ['statment-of-work', 'statement of work', 'Statement of work'],
    ['acme/lgoo', 'acme logo', 'Logo redesign'],
    ['obrien', 'o’brien', 'Node.js e-mail'],
    ['obrian', 'o’brien', 'Node.js e-mail'],
    ["o'brian", 'o’brien', 'Node.js e-mail'],
    ['nodejs email', 'node.js e-mail', 'Node.js e-mail'],
    ['5000', '5,000', 'Leaflet'],
    ['12,000', '12000', 'Print 12000 flyers'],
    ['f# cuorse', 'f# course', 'F# course'],
    ['tex return', 'tax return', 'Tax return'],
    ['letter form', 'letter from', 'Letter from Bob'],
    ['servay', 'survey', 'Plant survey'],
    ['tsatemnet', 'statement', 'Statement of work'],
    ['planz', 'plant', 'Plant survey'], // A name beats notes that use their word more often.
    ['nortwind plang', 'northwind plank', 'Shop redesign'],
  ];

  test('each kind of mistake is read as what was meant', async () => {
    const search = await searcher(PROJECTS);
    for (const [query, reading, name] of READINGS) {
      const page = await search(query);
      expect([query, page.reading, page.rows[0]?.name]).toEqual([query, reading, name]);
    }
  });

  test.each(['tax', 'menu', 'label', 'survey'])('any one slip in "%s" is mended', async (word) => {
    const search = await searcher(named(`${word} kit`));
    const typos = [...word].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const ends = [
        after,
        `q${after}`,
        `q${letter}${after}`,
        after.charAt(0) + letter + after.slice(1),
      ];
      return ends
        .map((end) => before + end)
        .filter((typo) => typo.length > 2 && !word.includes(typo));
    });
    const readings = typos.flatMap((typo) => [
      [typo, word],
      [`${typo} kit`, `${word} kit`],
    ]);
    await search.expectEach('reading', Object.fromEntries(readings));
  });

  const findingNothing = (queries) => Object.fromEntries(queries.map((query) => [query, []]));

  test('what is too far from any project finds nothing', async () => {
    const far = ['zepelin', '2028', 'cs151', 'qwxzvk', 'xyz', 'c++', "c's", 'fo!', 'acem nortwind'];
    await (await searcher(PROJECTS)).expectEach('rows', findingNothing(far));
  });

  test('a number is never dropped, nor a short word without saying so', async () => {
    const search = await searcher(
      named('Q3 report', 'Invoice 17', 'Invoices', 'HR policy', 'Homework', 'Plant', 'Pitch deck'),
    );
    const withNumbers = ['q4 report', 'invoice 19', 'invoice 9'];
    const joined = [...withNumbers, 'it policy', 'go homework'].flatMap((query) => [
      query.replace(' ', ''),
      query.replace(' ', '-'),
    ]);
    await search.expectEach('guesses', {
      ...findingNothing([...withNumbers, ...joined, 'plan-b', 'it policy', 'c homework']),
      h0mework: ['Homework'],
    });
    await search.expectEach('leftOut', {
      'go homework': 'go',
      'plan b': 'b',
      'pitchdeck b': 'b',
      'invoice usa': 'usa',
      'c++ homework': 'c++',
    });
  });

  test.each([
    ['1250', '$12.50'],
    ['1250', '12,50 €'],
    ['12.50', '$1,250'],
    ['version 1.5', 'Version 15'],
    ['version 1.5', 'Version 5, part 1'],
    ['version 15', 'Version 1.5'],
    ['v15', 'v1.5'],
    ['v123', 'v1.2.3'],
    ['week 12', 'Week 1-2'],
    ['week 12', 'Week 1 & 2'],
  ])('"%s" is not the number in "%s"', async (query, name) => {
    expect((await (await searcher(named(name)))(query)).rows).toEqual([]);
  });

  test.each([
    ['5000', '5.000 €'],
    ['5000', '€5 000'],
    ['100000', '₹1,00,000'],
    ['1250.50', '$1,250.50'],
    ['12.50', '12,50 €'],
    ['verison 1.5', 'Version 1.5-beta'],
    ['version1.5', 'Version 1.5'],
    ['5551234567', '(555) 123-4567'],
    ['5551234567', '555.123.4567'],
    ['555.123.4567', '5551234567'],
    ['555-123-4567', '(555) 123-4567'],
    ['0123456789', '01.23.45.67.89'],
  ])('"%s" is the number in "%s"', async (query, name) => {
    expect((await (await searcher(named(name)))(query)).guesses).toEqual([name]);
  });

  test('a weak hit counts once, however many words another reading has', async () => {
    const search = await searcher([
      { name: 'Media kit', clientName: 'Social Club' },
      { name: 'Launch', notes: 'social media kit' },
    ]);
    expect((await search('socialmediakit')).guesses).toEqual(['Launch', 'Media kit']);
  });

  test('the rows of one reading are in the order of Best match', async () => {
    const expected = [
      { name: 'Poster' },
      { name: 'Wall poster', deadline: inDays(2) },
      { name: 'Shop poster', deadline: inDays(9) },
      { name: 'Client', clientName: 'Poster House' },
      { name: 'Last poster', completed: true, deadline: inDays(-1) },
      { name: 'Old poster', completed: true, deadline: inDays(-9) },
      { name: 'Notes', notes: 'poster' },
    ];
    const search = await searcher([...expected].reverse());
    expect((await search('psoter')).guesses).toEqual(expected.map(({ name }) => name));
  });

  test('there are none beside a match or a close match, even one that the controls hide', async () => {
    const search = await searcher([
      { name: 'Logo', clientName: 'Acme', category: 'Design', completed: true },
      { name: 'Clinic logo', clientName: 'Acne', priority: 'urgent' },
    ]);
    for (const query of ['acme', 'acme logo']) {
      expect((await search(query)).rows).toMatchObject(named('Logo'));
      for (const changes of [{ filter: 'urgent' }, { category: 'none' }]) {
        expect(await search(query, changes)).toMatchObject({ rows: [], countInAll: 1 });
      }
    }
    await moveToTrash(search.database, search.ids.Logo);
    expect((await search('acme')).guesses).toEqual(['Clinic logo']);
  });

  test('a close match with a word only inside another does not stop them', async () => {
    const search = await searcher(named('Tax return', 'Return the context'));
    expect(await search('tex return')).toMatchObject({
      rows: [
        { name: 'Return the context', group: 'close' },
        { name: 'Tax return', group: 'guess', terms: [asWholeWord('tax'), atWordStart('return')] },
      ],
      counts: { all: 2 },
      reading: 'tax return',
    });
  });

  test('pages go on from the close matches that the chip lists', async () => {
    const { engine } = await searcher([
      { name: 'Return the context' },
      ...['Context return', 'Tax return A', 'Tax return B'].map((name) => ({
        name,
        priority: 'urgent',
      })),
    ]);
    const view = { phrase: 'return tex', filter: 'urgent', category: 'all', order: 'best' };
    const { rows } = await engine.read(view, { offset: 2, limit: 1 });
    expect(rows).toMatchObject(named('Tax return B'));
  });

  test('one slip in the notes is likelier than two in the name', async () => {
    const search = await searcher([{ name: 'Brand guide' }, { name: 'Grand', notes: 'guide' }]);
    expect((await search('grand gudie')).guesses).toEqual(['Grand', 'Brand guide']);
  });

  test('short words that were run together must stand side by side', async () => {
    const search = await searcher(named('CS 150', 'CS and physics 150'));
    expect((await search('cs150')).guesses).toEqual(['CS 150']);
  });

  test('a nearer word in Trash does not hide a farther one', async () => {
    const search = await searcher([{ name: 'Nortwind', trashed: true }, { name: 'Northwind' }]);
    expect((await search('nortwimd')).guesses).toEqual(['Northwind']);
  });

  test('every reading is listed, and the one named is that of the first row', async () => {
    const search = await searcher([
      { name: 'Plank', deadline: inDays(1), priority: 'urgent' },
      ...named('Plant A', 'Plant B'),
    ]);
    expect(await search('planz')).toMatchObject({
      rows: ['plant', 'plant', 'plank'].map((text) => ({ terms: [{ text }] })),
      reading: 'plant',
    });
    expect((await search('planz', { order: 'deadline' })).reading).toBe('plank');
    expect((await search('planz', { filter: 'urgent' })).reading).toBe('plank');
    expect(await search('planz', { filter: 'completed' })).toMatchObject({
      reading: null,
      countInAll: 3,
    });
  });

  test('at least 95% of one-edit typos are read as the intended word', async () => {
    const projects = sampleProjects(600, 7);
    const search = await searcher(projects);
    const outcomes = [];
    for (const { word, typo } of sampleTypos(projects, 300, 7)) {
      const { matches, close, reading } = await search(typo);
      if (matches.length + close.length === 0) outcomes.push(fold(reading ?? '') === fold(word));
    }
    expect(outcomes.length).toBeGreaterThan(200);
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.95);
  });
});

describe('the word list', () => {
  const SLICES = /octet_length/;

  test('follows every kind of write', async () => {
    const search = await searcher([
      { name: 'Brochure', category: 'Printing' },
      { name: 'Zeppelin', trashed: true },
    ]);
    const { database, ids } = search;
    expect((await search('zepelin')).rows).toEqual([]);
    await takeOutOfTrash(database, ids.Zeppelin);
    expect((await search('zepelin')).guesses).toEqual(['Zeppelin']);

    await moveToTrash(database, ids.Zeppelin);
    await deleteForever(database, ids.Zeppelin);
    await createProject(database, projectInput({ name: 'Balloon' }));
    expect(await search('zepelin')).toMatchObject({ rows: [], reading: null });
    expect((await search('baloon')).guesses).toEqual(['Balloon']);

    await renameCategory(database, (await readCategories(database))[0].id, 'Stationery');
    expect((await search('prniting')).rows).toEqual([]);
    expect((await search('stationary')).guesses).toEqual(['Brochure']);

    await updateProject(database, ids.Brochure, projectInput({ name: 'Catalogue' }));
    expect((await search('brochure')).rows).toEqual([]);
    expect((await search('catalogue')).matches).toEqual(['Catalogue']);
  });

  test('is read in slices, and after a write only what changed is read', async () => {
    const search = await searcher(numbered(40, () => ({ notes: 'word '.repeat(1000) })));
    const slices = watchSql(SLICES);
    await search.engine.prepare();
    expect(slices.splice(0).length).toBeGreaterThan(3);
    await createProject(search.database, projectInput({ name: 'Balloon' }));
    expect((await search('baloon')).guesses).toEqual(['Balloon']);
    expect(slices).toHaveLength(1);
  });

  test('leaves a search one statement to run, until text is written', async () => {
    const search = await searcher(named('Balloon'));
    await search.engine.prepare();
    const statements = watchSql(/select/);
    expect((await search('baloon')).guesses).toEqual(['Balloon']);
    expect(statements).toHaveLength(1);
  });

  test('does not take a project for a match because it has left out one of its words', async () => {
    const search = await searcher([{ name: 'Balloon' }, { name: 'Key', notes: 'k'.repeat(41) }]);
    await search.engine.prepare();
    await search.expectEach('matches', { balloon: ['Balloon'], kkk: ['Key'] });
  });

  test('is not relied on while it is several slices behind, and catches up by itself', async () => {
    const search = await searcher(
      numbered(40, () => ({ category: 'Old', notes: 'word '.repeat(1000) })),
    );
    await search.engine.prepare();
    await renameCategory(search.database, (await readCategories(search.database))[0].id, 'Fresh');
    const slices = watchSql(SLICES);
    expect((await search('fresh')).matches).toHaveLength(40);

    while (slices.splice(0).length > 0) {
      await readCategories(search.database);
      await readCategories(search.database);
    }
    const scans = watchSql(/as leaders/);
    expect((await search('frseh')).guesses).toHaveLength(40);
    expect([...slices, ...scans]).toEqual([]);
  });

  test('is read in larger slices while a guess waits, and gives the same rows', async () => {
    const search = await searcher(numbered(40, () => ({ notes: 'word '.repeat(1000) })));
    const slices = watchSql(SLICES);
    const early = await search('porject wrod');
    expect([early.guesses.length, slices.length]).toEqual([40, 1]);
    expect(await search('porject wrod')).toEqual(early);
  });

  test('past its budget for notes, still has every name, and the notes are still scanned', async () => {
    const codes = (from) => Array.from({ length: 800 }, (_, index) => (from + index).toString(36));
    const search = await searcher([
      ...numbered(70, (index) => ({ notes: codes(50_000 + 800 * index).join(' ') })),
      { name: 'Balloon', notes: 'Print the zeppelin' },
    ]);
    expect((await search('baloon')).guesses).toEqual(['Balloon']);
    expect((await search('zeppelin')).matches).toEqual(['Balloon']);
    expect((await search('zeppelins printing')).close).toEqual(['Balloon']);
    expect((await search('zepelin')).rows).toEqual([]);
  });

  test('catches up in one run, however many ask', async () => {
    const { engine } = await searcher(numbered(40, () => ({ notes: 'word '.repeat(1000) })));
    const runs = [engine.prepare(), engine.prepare()];
    await Promise.all(runs);
    expect(runs[1]).toBe(runs[0]);
  });

  test('starts afresh once most of what it has read is gone', async () => {
    const search = await searcher([...numbered(150, () => ({ trashed: true })), { name: 'Kite' }]);
    await search.engine.prepare();
    await emptyTrash(search.database);
    await createProject(search.database, projectInput({ name: 'Balloon' }));
    const add = jest.spyOn(WordList.prototype, 'add');
    expect((await search('ktie')).guesses).toEqual(['Kite']);
    expect(add.mock.contexts[0].size).toBe(2);
    add.mockRestore();
  });

  test('goes on after a failed read', async () => {
    const search = await searcher(named('Balloon'));
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const mend = failSql(SLICES);
    await search.engine.prepare();
    expect(warn).toHaveBeenCalledTimes(1);
    warn.mockRestore();
    mend();
    expect((await search('baloon')).guesses).toEqual(['Balloon']);
  });
});

test('a project’s position is its index in the whole list', async () => {
  const { engine, ids } = await searcher([
    { name: 'Done', deadline: inDays(1), completed: true },
    { name: 'Rush', deadline: inDays(5), priority: 'urgent' },
    { name: 'Binned', deadline: inDays(1), trashed: true },
    ...named('Soon', 'Also soon'),
  ]);
  const positions = ['deadline', 'priority', 'updated'].map((sort) =>
    engine.positionOf(ids.Soon, sort),
  );
  expect(await Promise.all(positions)).toEqual([0, 1, 1]);
  expect(await engine.positionOf(ids.Done, 'deadline')).toBe(3);
  expect(await engine.positionOf(ids.Binned, 'deadline')).toBeNull();
});
