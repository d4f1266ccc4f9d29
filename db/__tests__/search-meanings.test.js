import { fixTheClock, inDays, inMinutes, numbered } from '@/test/data';
import { named, searcher } from '@/test/searcher';

// It is Wednesday 3 March 2027.
fixTheClock();

const on = (localTime) => new Date(localTime).toISOString();
const dueOn = (...dates) => dates.map((name) => ({ name, deadline: on(`${name}T23:59`) }));

describe('facts', () => {
  const PROJECTS = [
    { name: 'History essay', priority: 'urgent', deadline: inDays(2) },
    { name: 'Old essay', priority: 'urgent', deadline: inDays(-40), completed: true },
    { name: 'Art essay', priority: 'high', deadline: inDays(1) },
    { name: 'Invoice', deadline: inDays(20) },
    { name: 'Last invoice', deadline: inDays(40) },
    { name: 'March poster', deadline: inDays(-10) },
  ];

  test('a word that is true of a project finds it, and still counts as text', async () => {
    const search = await searcher(PROJECTS);
    await search.expectEach('close', {
      'urgent essay': ['History essay', 'Old essay'],
      'high priority': ['Art essay'],
      'normal poster': ['March poster'],
      overdue: ['March poster'],
      'essay done': ['Old essay'],
      completed: ['Old essay'],
      'due friday': ['History essay'],
      'invoice march': ['Invoice'],
      ' MAR  5 ': ['History essay'],
      'poster march': ['March poster'],
      'urgent invoice': [],
    });
    expect((await search('march poster')).matches).toEqual(['March poster']);
  });

  test('the row says which facts hit', async () => {
    const search = await searcher(PROJECTS);
    const factsOf = async (query) => (await search(query)).rows[0].facts;
    expect(await factsOf('urgent essay mar 5')).toEqual(['priority', 'deadline']);
    expect(await factsOf('poster march overdue')).toEqual(['status']);
    expect(await factsOf('esay tomor')).toEqual(['deadline']);
  });

  test('days, weeks and months are local dates', async () => {
    const search = await searcher(
      dueOn(
        ...['2026-03-05', '2027-02-27', '2027-02-28', '2027-03-03', '2027-03-04', '2027-03-05'],
        ...['2027-03-07', '2027-03-10', '2027-03-12', '2027-03-17', '2027-12-31', '2028-02-29'],
      ),
    );
    const fifths = ['2026-03-05', '2027-03-05'];
    await search.expectEach('close', {
      today: ['2027-03-03'],
      tomorrow: ['2027-03-04'],
      fri: ['2027-03-05'],
      wednesday: ['2027-03-03'],
      'next friday': ['2027-03-05', '2027-03-12'],
      'next wed': ['2027-03-10', '2027-03-17'],
      'this week': ['2027-02-28', '2027-03-03', '2027-03-04', '2027-03-05'],
      'next week': ['2027-03-07', '2027-03-10', '2027-03-12'],
      february: ['2027-02-27', '2027-02-28', '2028-02-29'],
      'march 5': fifths,
      '5 mar': fifths,
      'march 5th': fifths,
      'the 5th of march': fifths,
      'dec 31st': ['2027-12-31'],
      'feb 29th': ['2028-02-29'],
      'feb 31st': [],
      january: [],
    });
  });

  test('a date is understood as a row shows it', async () => {
    const search = await searcher(dueOn('2027-03-02', '2027-03-19', '2028-03-19', '2028-03-20'));
    await search.expectEach('close', {
      Yesterday: ['2027-03-02'],
      'Fri, Mar 19': ['2027-03-19'],
      'Fri 19 Mar': ['2027-03-19'],
      'Sun, Mar 19, 2028': ['2028-03-19'],
      'sunday 19th of march 2028': ['2028-03-19'],
      'Thu, Mar 19': [],
    });
  });

  test('a year counts after a month, and not alone', async () => {
    const search = await searcher([
      { name: 'Proposal', deadline: on('2027-03-19T12:00') },
      { name: 'Defence', deadline: on('2028-03-19T12:00') },
    ]);
    await search.expectEach('close', {
      'Mar 19, 2028': ['Defence'],
      'march 2028': ['Defence'],
      'mar 19 2029': [],
      2028: [],
    });
  });

  test('the week starts on the day that the search is given', async () => {
    const search = await searcher(dueOn('2027-02-28', '2027-03-07', '2027-03-08'), 1);
    await search.expectEach('close', { 'this week': ['2027-03-07'], 'next week': ['2027-03-08'] });
  });

  test('a fact is a strong hit after the category, and its words also count apart', async () => {
    const expected = [
      { name: 'Menu', clientName: 'March Ltd', category: '5 stars', deadline: inDays(50) },
      { name: 'Menu due', deadline: inDays(2) },
      { name: 'Menu 5', deadline: inMinutes(5) },
      { name: 'Menu notes', notes: '5 in March', deadline: inDays(40) },
    ];
    const search = await searcher([...expected].reverse());
    await search.expectEach('close', {
      'march menu': ['Menu', 'Menu 5', 'Menu due', 'Menu notes'],
      'march 5': ['Menu due', 'Menu 5', 'Menu', 'Menu notes'],
    });
  });

  test('a guess takes a fact word that is begun or has a slip', async () => {
    const search = await searcher(PROJECTS);
    await search.expectEach('guesses', {
      tomor: ['Art essay'],
      tommorow: ['Art essay'],
      'essay tom': ['Art essay'],
      urgnet: ['History essay', 'Old essay'],
      'nxt frid': ['History essay'],
      'Fri. Mar. 5': ['History essay'],
      'invioce march': ['Invoice'],
      ur: [],
    });
    expect((await search('urgnet esay')).reading).toBe('urgent essay');
  });
});

test('another form of a word counts as a whole word', async () => {
  const search = await searcher(
    named('Print flyer', 'Translate menu', 'Sprint', 'Payment', 'Team plan', 'Not a new ad'),
  );
  await search.expectEach('close', {
    'printing flyers': ['Print flyer'],
    printed: ['Print flyer'],
    translation: ['Translate menu'],
    translations: ['Translate menu'],
    paying: ['Payment'],
    planning: ['Team plan'],
    note: [],
    added: [],
    news: [],
  });
});

test('a small word need not be there, unless all are small', async () => {
  const search = await searcher([
    { name: 'Essay', category: 'History' },
    { name: 'Plan for the fair' },
    { name: 'The end' },
  ]);
  await search.expectEach('close', {
    'the essay for history': ['Essay'],
    'my essay project': ['Essay'],
    'history projects': ['Essay'],
    'the for': ['Plan for the fair'],
  });
});

test('in a close match, digits must be a whole run of them', async () => {
  const search = await searcher([
    ...['Problem set 3', 'Problem set 13', 'Problem set 4'].map((name) => ({
      name,
      category: 'MATH 310',
    })),
    ...named('PS3 set', 'Set 13', 'Invoice no. 1042'),
  ]);
  expect((await search('problem set 3')).rows).toMatchObject(named('Problem set 3'));
  expect(await search('set 3')).toMatchObject({ close: ['PS3 set'], countInAll: 2 });
  expect((await search('set 1')).matches).toEqual(['Set 13', 'Problem set 13']);
  await search.expectEach('guesses', { 'invoice 104': ['Invoice no. 1042'], '104 invoice': [] });
});

test('close matches go by weak hits, then other forms, then small words in the name', async () => {
  const search = await searcher([
    { name: 'Rota on paper', notes: 'calls' },
    { name: 'Calls rota', notes: 'on' },
    { name: 'On-call rota', completed: true },
  ]);
  await search.expectEach('close', {
    'rota on call': ['On-call rota', 'Calls rota', 'Rota on paper'],
    'rota on calls': ['Calls rota', 'On-call rota', 'Rota on paper'],
  });
});

describe('a word left out', () => {
  const PROJECTS = [
    { name: 'Logo draft', clientName: 'Bakery' },
    { name: 'Menu', clientName: 'Bakery' },
    { name: 'Sketch' },
    { name: 'Zeppelin', trashed: true },
  ];

  test('is named, and is only ever one', async () => {
    const search = await searcher(PROJECTS);
    expect(await search('bakery logo sketch')).toMatchObject({
      guesses: ['Logo draft'],
      reading: 'bakery logo',
      leftOut: 'sketch',
    });
    await search.expectEach('guesses', {
      'bakrey sketch logo': ['Logo draft'],
      'bakery logo sketch zeppelin': [],
    });
  });

  test('is never a fact word or a number', async () => {
    const queries = ['urgent', 'friday', 'tomor', 'next week', '7', 'v2'].map((word) => [
      `bakery logo ${word}`,
      [],
    ]);
    await (await searcher(PROJECTS)).expectEach('rows', Object.fromEntries(queries));
  });

  test('of two words must be in no project, and the other must have no slip', async () => {
    const search = await searcher(PROJECTS);
    await search.expectEach('guesses', {
      'the logo zeppelin': ['Logo draft'],
      'logo sketch': [],
      'lgoo zeppelin': [],
      'zeppelin b': [],
    });
  });

  test('is not tried beside a close match, or if one slip finds something', async () => {
    const search = await searcher(named('Bakery catalogo', 'Bakery menu', 'Bakery menu skitch'));
    expect((await search('logo bakery')).rows).toMatchObject(named('Bakery catalogo'));
    expect((await search('itch menu bakery')).rows).toMatchObject(named('Bakery menu skitch'));
    expect((await search('bakery menu sketch')).guesses).toEqual(['Bakery menu skitch']);
  });

  test('is also tried if every word is a real one, and a slip finds only weak hits', async () => {
    const search = await searcher([...PROJECTS, { name: 'Diary', notes: 'bakers logo sketch' }]);
    expect((await search('bakery logo sketch')).rows).toMatchObject([
      { name: 'Diary', leftOut: undefined },
      { name: 'Logo draft', leftOut: 'sketch' },
    ]);
    expect((await search('bakerz logo sketch')).guesses).toEqual(['Diary']);
  });

  test('comes after two slips, by how well the rest hit, and then the commoner word first', async () => {
    const expected = [
      { name: 'Old', notes: 'bakery logo skotsh' },
      { name: 'Bakery sketch', deadline: inDays(9) },
      { name: 'Bakery logo', deadline: inDays(1) },
      { name: 'Bakery', notes: 'sketch' },
    ];
    const logos = numbered(3, () => ({ name: 'Logo' }));
    const search = await searcher([...logos, ...expected].reverse());
    expect((await search('bakery logo sketch')).guesses).toEqual(expected.map(({ name }) => name));
  });
});
