import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { PROMINENT_FIELDS, searchColumn } from '@/libs/search/fields';

import { unfinished } from '../filters';
import { projects } from '../schema';
import type { TermSql } from './terms';

/**
 * A row's score packs all that orders it, short of its deadline, into one number. Lower is better,
 * and each weight is more than the lighter ones can add up to.
 */
export const WEIGHT = { closeMatch: 2 ** 24, weakHit: 2 ** 14, completed: 2 ** 13 } as const;

export const literal = (number: number) => sql.raw(String(number));

type ProminentField = (typeof PROMINENT_FIELDS)[number];

/** Where a term can be, best first. */
const STRONG_RANKS = [
  'whole name',
  'start of name',
  ...PROMINENT_FIELDS.map((field) => `word in ${field}` as const),
] as const;
const RANKS = [
  ...STRONG_RANKS,
  ...PROMINENT_FIELDS.map((field) => `inside ${field}` as const),
  'only in notes',
] as const;

function scoreAt(rank: (typeof RANKS)[number]): SQL {
  const place = RANKS.indexOf(rank);
  return literal(place < STRONG_RANKS.length ? place : place + WEIGHT.weakHit);
}

const column = (field: ProminentField) => projects[searchColumn(field)];
const wordStartIn = (field: ProminentField, term: TermSql) =>
  sql`instr(${column(field)}, ${term('wordStart')})`;

/** Meaningful only for a project that holds the term. */
export function scoreOf(term: TermSql): SQL {
  const scoreOfWord = (field: ProminentField) =>
    field !== 'name'
      ? scoreAt(`word in ${field}`)
      : sql`case when ${wordStartIn(field, term)} > 1 then ${scoreAt('word in name')}
          when ${column(field)} = ${term('wholeField')} then ${scoreAt('whole name')}
          else ${scoreAt('start of name')} end`;
  const strongCases = PROMINENT_FIELDS.map(
    (field) => sql`when ${wordStartIn(field, term)} then ${scoreOfWord(field)}`,
  );
  // Word starts cost more to look for, so the fields before the first hit are spared.
  const cases = PROMINENT_FIELDS.map(
    (field, index) => sql`when instr(${column(field)}, ${term('piece')}) then
      case ${sql.join(strongCases.slice(index), sql` `)} else ${scoreAt(`inside ${field}`)} end`,
  );
  return sql`case ${sql.join(cases, sql` `)} else ${scoreAt('only in notes')} end`;
}

/** Under Best match, the matches that pass this come before all that do not. */
export function leads(phrase: TermSql): SQL {
  const strongHits = PROMINENT_FIELDS.map((field) => wordStartIn(field, phrase));
  return sql`${unfinished} and (${sql.join(strongHits, sql` or `)})`;
}

export const isOnlyInNotes = (termScore: SQLWrapper) =>
  sql`${termScore} = ${scoreAt('only in notes')}`;

/** The column of a hit that holds its score. */
export const score = sql`score`;
export const completedWeight = sql`${projects.done} * ${literal(WEIGHT.completed)}`;
export const isClose = sql`${score} >= ${literal(WEIGHT.closeMatch)}`;
export const weakHits = sql`(${score} % ${literal(WEIGHT.closeMatch)} / ${literal(WEIGHT.weakHit)})`;

export const BEST_MATCH = sql`${score},
  case when ${unfinished} then ${projects.deadline} end, ${projects.deadline} desc, ${projects.seq}`;
