import { sql } from 'drizzle-orm';

import type { ListedProject, ListPage, ListView } from '@/libs/listing';
import { SEARCHED_FIELDS } from '@/libs/search/fields';
import { spellAsIn } from '@/libs/search/highlight';
import { DOUBT, type Hunch, type Meaning } from '@/libs/search/meanings';
import { guessReadings, type Reading } from '@/libs/search/readings';
import { completeAsIn } from '@/libs/search/spacing';
import { atWordStart, type Term } from '@/libs/search/term';
import type { Holders, WordList } from '@/libs/search/word-list';

import { compiled } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, jsonArray, jsonFields, jsonObject, toJson, type Json } from '../connection/json';
import { untrashed } from '../filters';
import { listValues, SORT_COLUMNS, type ListValues } from '../lists';
import { projects } from '../schema';
import { basicFields, type Page } from '../rows';
import {
  hits,
  matchedNotes,
  NO_HITS,
  shapeOf,
  viewOfHits,
  type Totals,
  type ViewShape,
} from './hits';
import { BEST_MATCH, isOnlyInNotes, literal, scoreOf, weakHits } from './ranks';
import { projectsAt } from './source';
import { holds, termColumns, toSent, type SentTerm } from './terms';

// So many words leave few rows to tell apart, and each one more lengthens the statement.
const MOST_RANKED_TERMS = 4;

const MOST_BUSY_MS = 4;

const selectSpelled = compiled<
  { spellings: Json<SentTerm[][]>; holders: Json<Holders> },
  [spelling: number, holders: Json<Holders>]
>((value) => {
  const { columns, terms } = termColumns(sql`value`, 1);
  const spelling = terms[0]!;
  return sql`
    with spellings as materialized (
      select key as place, ${columns} from json_each(${value('spellings')})),
    spelled as materialized (
      select ${projects.revision},
        (select place from spellings where ${holds(spelling)}) as place
      from ${projectsAt(value('holders'))})
    select place, json_group_array(revision) from spelled where place is not null group by place`;
});

async function confirm({ run }: Session, { spellings, doubt, holders }: Hunch): Promise<Meaning[]> {
  const rows = await selectSpelled(run, {
    spellings: toJson(spellings.map((spelling) => [toSent(atWordStart(spelling))])),
    holders: toJson(holders),
  });
  return rows.map(([place, held]) => ({
    terms: [atWordStart(spellings[place]!)],
    doubt,
    holders: fromJson(held),
  }));
}

/** Any statement frees the JS thread, and comes back sooner than a timer would. */
function pauseWhenBusy({ run }: Session) {
  let busySince = performance.now();
  return async () => {
    if (performance.now() - busySince < MOST_BUSY_MS) return;
    await run('select 1', []);
    busySince = performance.now();
  };
}

type SentReading = Omit<Reading, 'terms'> & { terms: SentTerm[] };
type Row = Omit<ListedProject, 'group' | 'terms'> & { reading: number };
type FirstRow = { reading: number; text: string; searchText: string };
type Found = Totals & { first: FirstRow | null };

const selectGuesses = compiled<
  ListValues & { readings: Json<SentReading[]> },
  [Json<Found>, Json<Row[]>],
  [termCount: number, ...ViewShape]
>((value, termCount, filter, order, hasCategory) => {
  const sent = jsonFields<SentReading>('sent');
  const { columns, terms } = termColumns(sent('terms'), termCount);
  const view = viewOfHits(filter, order, hasCategory);
  const likeliestFirst = sql`
    reading_doubt + ${weakHits} * ${literal(DOUBT.weakHit)}, ${weakHits}, reading, ${BEST_MATCH}`;
  const sortKeys = order === 'best' ? likeliestFirst : SORT_COLUMNS[order];
  const notesCases = terms.map(
    (term) => sql`when ${isOnlyInNotes(scoreOf(term))} then ${matchedNotes(term)}`,
  );
  const row = jsonObject<Row>({
    ...basicFields,
    reading: sql`reading`,
    matchedNotes: sql`case when not ${weakHits} then null ${sql.join(notesCases, sql` `)} end`,
  });
  const originals = SEARCHED_FIELDS.map(
    (field) => ({ ...basicFields, notes: projects.notes })[field],
  );
  const firstRow = jsonObject<FirstRow>({
    reading: sql`reading`,
    searchText: projects.searchText,
    text: sql`concat_ws(' ', ${sql.join(originals, sql`, `)})`,
  });
  const found = jsonObject<Found>({
    ...view.totals,
    first: sql`json((select ${firstRow} from ${view.stretch(sortKeys, sql`limit 1`)}))`,
  });
  // A reading with fewer terms than the longest repeats its last, which must count only once.
  const termScores = terms.map(
    (term, index) => sql`iif(term_count > ${literal(index)}, ${scoreOf(term)}, 0)`,
  );
  return sql`
    with readings as materialized (
      select key as place, ${sent('doubt')} as doubt, ${sent('holders')} as holders,
        json_array_length(${sent('terms')}) as term_count, ${columns}
      from json_each(${value('readings')}) as sent),
    hits as materialized (
      select ${view.columns(sql.join(termScores, sql` + `))},
        place as reading, doubt as reading_doubt
      from readings cross join ${projectsAt(sql`holders`)} where ${untrashed})
    select (select ${found} from ${hits}) as found, (
      select ${jsonArray(row, sortKeys)}
      from ${view.stretch(sortKeys)} cross join readings on place = reading) as page`;
});

/** A reading as a row spells it. A last word that was mended is also typed to its end. */
function spellReading(terms: Term[], row: FirstRow, phrase: string): string {
  return terms
    .map(({ text }, index) =>
      index < terms.length - 1 || phrase.includes(text) ? text : completeAsIn(row.searchText, text),
    )
    .map((text) => spellAsIn(row.text, text))
    .join(' ');
}

async function readHolders(
  { run }: Session,
  readings: Reading[],
  view: ListView,
  page: Page,
): Promise<ListPage> {
  const sent = readings.map((reading) => ({
    ...reading,
    terms: reading.terms.slice(0, MOST_RANKED_TERMS).map(toSent),
  }));
  const termCount = Math.max(...sent.map(({ terms }) => terms.length));
  const values = { ...listValues(view, page), readings: toJson(sent) };
  const [result] = await selectGuesses(run, values, termCount, ...shapeOf(view));
  const { first, ...totals } = fromJson(result![0]);
  const termsOf = (reading: number) => readings[reading]!.terms;
  return {
    ...totals,
    rows: fromJson(result![1]).map((row) =>
      Object.assign(row, { group: 'guess' as const, terms: termsOf(row.reading) }),
    ),
    reading: first && spellReading(termsOf(first.reading), first, view.phrase),
  };
}

/** The guesses at a phrase, apart from the revisions that are `listed` above them. */
export async function readGuesses(
  session: Session,
  list: WordList,
  view: ListView,
  page: Page,
  listed: Holders,
): Promise<ListPage> {
  const guesser = {
    list,
    confirm: (hunch: Hunch) => confirm(session, hunch),
    pause: pauseWhenBusy(session),
  };
  for (const isFarFetched of [false, true]) {
    const readings = await guessReadings({ ...guesser, isFarFetched }, view.phrase, listed);
    if (readings.length === 0) continue;
    const guesses = await readHolders(session, readings, view, page);
    if (guesses.countInAll > 0) return guesses;
  }
  return { ...NO_HITS, rows: [], reading: null };
}
