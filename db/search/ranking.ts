import { sql, type SQL } from 'drizzle-orm';

import type { ListedProject, ListView } from '@/libs/listing';
import { byFilter, type Priority, type Status } from '@/libs/project';
import type { Holders } from '@/libs/search/holders';
import { anywhere, type Term } from '@/libs/search/term';
import type { Word } from '@/libs/search/words';

import { compiled } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, jsonArray, toJson, type Json } from '../connection/json';
import { unfinished, untrashed } from '../filters';
import { onPage, SORT_COLUMNS } from '../lists';
import { basicFields, type Page } from '../rows';
import { projects } from '../schema';
import { findingOf, type Finding } from './findings';
import { literal, scoreAt, scoreOfTerm, strongCases, WEIGHT } from './scores';
import { projectsAt } from './source';
import { fits, prominentText } from './terms';
import { isListed, phrase, shapeOf, totalsOf, viewValues } from './view';
import type { Totals, ViewShape, ViewValues } from './view';
import {
  hasNoWordOnlyInside,
  meaningsIn,
  scoreOfWords,
  wordTables,
  wordValues,
} from './word-scores';
import type { HeldMeanings, WordGroup, WordValues } from './word-scores';

export type Ranked = Totals & {
  rows: ListedProject[];
  /** The revisions of the hits, if none is good enough to end the search. Otherwise null. */
  poorHits: Holders | null;
};

export const NO_HITS: Ranked = {
  rows: [],
  counts: byFilter(() => 0),
  countInAll: 0,
  poorHits: [],
};

/** What is sought, and the group of the rows that hold its words but not its phrase. */
export type Sought = {
  view: ListView;
  words: Word[];
  group: WordGroup;
  /** Whether every candidate is known to hold the phrase, so that no notes need be searched. */
  areAllMatches?: boolean;
};

/** Scoring by words takes subqueries for each row, so a term that settles most rows is tried first. */
const SCORES = {
  match: scoreOfTerm(phrase, literal(WEIGHT.weakHit)),
  close: scoreOfTerm(
    phrase,
    literal(WEIGHT.weakHit),
    sql`when not ${fits(phrase('held'))} then ${scoreOfWords('close')}`,
  ),
  oneWordGuess: sql`case ${strongCases(phrase)} else ${scoreOfWords('guess')} end`,
  guess: scoreOfWords('guess'),
};

/** The likeliest meaning of a lone word, if it is one term. Its strong hits beat every other guess. */
function likeliestTermOf({ words, group }: Sought): Term | undefined {
  const meaning = group === 'guess' && words.length === 1 ? words[0]!.meanings[0] : undefined;
  if (meaning?.terms.length === 1 && !meaning.fact) return meaning.terms[0];
}

const isByWords = sql`score >= ${literal(WEIGHT.notAMatch)}`;
const hasWeakHit = sql`score % ${literal(WEIGHT.doubt)} >= ${literal(WEIGHT.weakHit)}`;
const mayBeInNotes = sql`${hasWeakHit}
  and score % ${literal(WEIGHT.completed)} >= ${literal(scoreAt('only in notes'))}`;

const IS_GOOD_HIT: Record<WordGroup, SQL> = {
  close: sql`not ${isByWords} or ${hasNoWordOnlyInside}`,
  guess: sql`not ${hasWeakHit}`,
};

const BEST_MATCH = sql`score,
  case when ${unfinished} then ${projects.deadline} end, ${projects.deadline} desc, ${projects.seq}`;

/** As an array, a row is quicker to write and to parse than as an object. */
type Row = [
  id: string,
  name: string,
  clientName: string | null,
  categoryName: string | null,
  priority: Priority,
  deadline: string,
  status: Status,
  held: Json<HeldMeanings> | null,
  notes: string | null,
];

// Joining `held` to a string keeps it as text, by which rows that hold the same are told.
const textToRead = sql`iif(${mayBeInNotes}, ${projects.searchText}, ${prominentText})`;
const row = sql<Json<Row>>`json_array(
  ${basicFields.id}, ${basicFields.name}, ${basicFields.clientName}, ${basicFields.categoryName},
  ${basicFields.priority}, ${basicFields.deadline}, ${basicFields.status},
  case when ${isByWords} then ${meaningsIn(textToRead)} || '' end,
  case when ${mayBeInNotes} then ${projects.notes} end)`;

const selectRanked = compiled<
  ViewValues & WordValues & { candidates: Json<Holders> },
  [Json<Totals>, Json<Row[]>, poorHits: Json<Holders> | null],
  [WordGroup, keyof typeof SCORES, ...ViewShape]
>((value, group, scoring, filter, order, hasCategory) => {
  const columns = [
    ...[projects.seq, projects.revision, projects.done, projects.deadline, projects.priority],
    ...(order === 'priority' ? [projects.priorityOrder] : []),
    ...(order === 'updated' ? [projects.updatedAt] : []),
    ...(hasCategory ? [projects.categoryId] : []),
  ];
  // Under this name, the plain list's filters and sorts apply.
  const hits = sql`scored as ${projects} where score < ${literal(WEIGHT.wordMissing)}`;
  const withProjects = (someHits: SQL) =>
    sql`(select seq, key, score from ${someHits}) as hit cross join ${projects} using (seq)`;
  const matchesFirst = group === 'close' ? sql`${isByWords},` : sql``;
  const sortKeys = order === 'best' ? BEST_MATCH : sql`${matchesFirst} ${SORT_COLUMNS[order]}`;
  const paged = sql`${hits} and ${isListed(filter, hasCategory)}
    order by ${sortKeys} ${onPage}`;
  return sql`
    with ${wordTables},
    scored as materialized (
      select ${SCORES[scoring]} + ${projects.done} * ${literal(WEIGHT.completed)} as score,
        key, ${sql.join(columns, sql`, `)}
      from ${projectsAt(value('candidates'))} where ${untrashed})
    select (select ${totalsOf(hasCategory)} from ${hits}) as totals,
      (select ${jsonArray(row, sortKeys)} from ${withProjects(paged)}) as page,
      case when not exists (select 1 from ${withProjects(hits)} where ${IS_GOOD_HIT[group]})
        then (select json_group_array(${projects.revision}) from ${hits}) end as poor_hits`;
});

/** Scores, counts and pages the projects at `candidates`, which need not all be hits. */
export async function rank(
  { run }: Session,
  sought: Sought,
  candidates: Holders,
  page: Page,
): Promise<Ranked> {
  if (candidates.length === 0) return NO_HITS;
  const { view, words, group } = sought;
  const likeliest = likeliestTermOf(sought);
  const term = likeliest ?? anywhere(view.phrase);
  const scoring = likeliest ? 'oneWordGuess' : sought.areAllMatches ? 'match' : group;
  const values = Object.assign(viewValues(view, page, term), wordValues(words, group, candidates), {
    candidates: toJson(candidates),
  });
  const [totals, rows, poorHits] = (
    await selectRanked(run, values, group, scoring, ...shapeOf(view))
  )[0]!;

  // Most rows of a page hold the same meanings.
  const findings = new Map<Json<HeldMeanings> | null, Finding>();
  findings.set(null, { terms: [term], facts: [], inNotes: term });
  // Without a JIT, destructuring an array costs a call for each element.
  function toListed(sent: Row): ListedProject {
    const { 0: id, 1: name, 2: clientName, 3: categoryName, 4: priority } = sent;
    const { 5: deadline, 6: status, 7: held, 8: notes } = sent;
    let finding = findings.get(held);
    if (!finding) findings.set(held, (finding = findingOf(group, words, fromJson(held!))));
    const { terms, facts, leftOut, inNotes } = finding;
    return {
      id,
      name,
      clientName,
      categoryName,
      priority,
      deadline,
      status,
      group: held || likeliest ? group : 'match',
      terms,
      facts,
      leftOut,
      matchedNotes: notes && inNotes ? { text: notes, term: inNotes } : null,
    };
  }
  return {
    ...fromJson(totals),
    rows: fromJson(rows).map(toListed),
    poorHits: poorHits && fromJson(poorHits),
  };
}
