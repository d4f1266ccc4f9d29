import { faker } from '@faker-js/faker/locale/en';

import type { Priority } from '@/libs/project';

/** One entry of a projects file. */
export type SampleProject = {
  name: string;
  clientName?: string | null;
  category?: string | null;
  priority?: Priority | null;
  deadline: string;
  notes?: string | null;
  completed?: boolean | null;
  trashed?: boolean | null;
  reminderOffsetMin?: number | null;
};

const CATEGORIES =
  'Design Development Writing Marketing Admin Research Video Photography Legal Personal Édition Учёба'.split(
    ' ',
  );
const DELIVERABLES = (
  'logo redesign,landing page,newsletter,brochure,pitch deck,annual report,mobile app,invoice,case study,' +
  'brand guidelines,photo shoot,checkout fixes,catalogue,thesis chapter,onboarding flow,tax return,' +
  'social campaign,packaging,API migration,user interviews,translation,contract review,promo video'
).split(',');
const FOREIGN_CLIENTS = [
  'Café Lumière',
  'Müller & Söhne',
  'Ремонт Плюс',
  '東京デザイン',
  'O’Brien Law',
  'Łódź Studio',
];

const pick = faker.helpers.arrayElement;
const chance = (probability: number) => faker.datatype.boolean(probability);

function sentence(): string {
  return pick([
    () => `Ask ${faker.person.fullName()} about the ${pick(DELIVERABLES)}.`,
    () => `${faker.company.catchPhrase()}.`,
    () => `${faker.commerce.productDescription()}.`,
    () => `Budget $${faker.number.int({ min: 2, max: 90 })}00, ${pick([25, 30, 50])}% deposit.`,
    () => `${faker.word.words({ count: { min: 4, max: 12 } })}.`,
    () => `Meeting in ${faker.location.city()} on ${faker.date.weekday()}.`,
  ])();
}

function notesOfLength(length: number): string {
  let notes = '';
  while (notes.length < length) notes += sentence() + pick([' ', ' ', '\n']);
  return notes.slice(0, 5000);
}

/** Three notes in ten are empty, six are a few sentences and one runs to paragraphs. */
function typicalNotesLength(): number {
  const [min, max] = faker.helpers.weightedArrayElement([
    { weight: 3, value: [0, 0] },
    { weight: 6, value: [20, 250] },
    { weight: 1, value: [250, 1500] },
  ]);
  return faker.number.int({ min, max });
}

export function sampleProjects(count: number, seed: number, hasFullNotes = false): SampleProject[] {
  faker.seed(seed);
  const clients = [
    ...FOREIGN_CLIENTS,
    ...faker.helpers.multiple(faker.company.name, { count: Math.ceil(count / 20) }),
  ];
  const thisMinute = Date.now() - (Date.now() % 60_000);
  return faker.helpers.multiple(
    () => {
      const minutesAway = faker.number.int({ min: -300 * 1440, max: 200 * 1440 });
      const subject = pick([
        faker.commerce.product,
        faker.date.month,
        faker.location.city,
        faker.person.lastName,
      ])();
      return {
        name: `${subject} ${pick(DELIVERABLES)}${chance(0.2) ? ` v${faker.number.int({ min: 2, max: 9 })}` : ''}`,
        clientName: chance(0.85) ? pick(clients) : null,
        category: chance(0.9) ? pick(CATEGORIES) : null,
        priority: pick<Priority>(['normal', 'normal', 'normal', 'high', 'high', 'urgent']),
        deadline: new Date(thisMinute + minutesAway * 60_000).toISOString(),
        notes: notesOfLength(hasFullNotes ? 5000 : typicalNotesLength()),
        completed: chance(minutesAway < 0 ? 0.8 : 0.1),
        trashed: chance(0.04),
        reminderOffsetMin: pick([null, 60, 1440, 1440, 4320]),
      };
    },
    { count },
  );
}

const wordsOf = (text: string | null | undefined) => text?.match(/\p{L}{3,}/gu) ?? ['report'];

type QueryKind = (project: SampleProject) => string;

/** What a person has typed when they pause. One in ten is just one or two letters. */
const PLAIN_QUERIES: QueryKind[] = [
  ({ name }) => name.slice(0, pick([1, 2])),
  ({ name }) => pick(wordsOf(name)).slice(0, pick([3, 4])),
  ({ name }) => pick(wordsOf(name)),
  ({ name }) => pick(wordsOf(name)).slice(1, 5),
  ({ name }) => name,
  ({ clientName }) => pick(wordsOf(clientName)),
  ({ clientName }) => (clientName ?? 'studio').slice(0, 6),
  ({ category }) => category ?? 'design',
  ({ notes }) => pick(wordsOf(notes)),
  ({ name, clientName }) => `${pick(wordsOf(clientName ?? name))} ${pick(wordsOf(name))}`,
];

/** What seldom finds anything without a guess. */
export const MISTAKEN_QUERIES: QueryKind[] = [
  ({ name }) => misspell(pick(wordsOf(name))),
  ({ clientName }) => misspell(pick(wordsOf(clientName))),
  ({ name, clientName }) => `${misspell(pick(wordsOf(clientName ?? name)))} ${pick(wordsOf(name))}`,
  ({ name }) => `${wordsOf(name)[0]} ${misspell(wordsOf(name).at(-1)!.slice(0, 6))}`,
  ({ name }) => wordsOf(name).slice(-2).join(''),
];

/** Queries of each of `kinds` in equal parts, about projects that are not in Trash. */
export function sampleQueries(
  projects: SampleProject[],
  count: number,
  seed: number,
  kinds = PLAIN_QUERIES,
): string[] {
  faker.seed(seed);
  const listed = projects.filter(({ trashed }) => !trashed);
  return Array.from({ length: count }, (_, index) =>
    kinds[index % kinds.length]!(pick(listed)).trim().toLowerCase(),
  );
}

/** One letter dropped, added, changed or swapped with the next. */
function misspell(word: string): string {
  const at = faker.number.int(word.length - 2);
  const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
  const stray = faker.string.alpha({ casing: 'lower' });
  return (
    before +
    pick([after, stray + letter + after, stray + after, after.charAt(0) + letter + after.slice(1)])
  );
}

/** One-edit typos of words of five letters or more, drawn from all four fields. */
export function sampleTypos(projects: SampleProject[], count: number, seed: number) {
  faker.seed(seed);
  const typos: { word: string; typo: string }[] = [];
  while (typos.length < count) {
    const project = pick(projects);
    const word = pick(
      wordsOf(pick([project.name, project.clientName, project.category, project.notes])),
    ).toLowerCase();
    if (!project.trashed && word.length >= 5) typos.push({ word, typo: misspell(word) });
  }
  return typos;
}
