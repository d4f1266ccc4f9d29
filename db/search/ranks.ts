import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { PROMINENT_FIELDS, searchColumn, type SearchedField } from '@/libs/search/fields';

import { unfinished } from '../filters';
import { projects } from '../schema';
import type { TermSql } from './terms';

/**
 * A row's score packs all that orders it, short of its deadline, into one number. Lower is better,
 * and each weight is more than the lighter ones can add up to.
 */
export const WEIGHT = { closeMatch: 2 ** 24, weakHit: 2 ** 14, completed: 2 ** 13 } as const;

export const literal = (number: number) => sql.raw(String(number));

const column = (field: SearchedField) => projects[searchColumn(field)];

type Test = (term: TermSql) => SQL;

const isWholeName: Test = (term) => sql`${column('name')} = ${term('wholeField')}`;
const startsName: Test = (term) => sql`instr(${column('name')}, ${term('wordStart')}) = 1`;
const startsWordIn =
  (field: SearchedField): Test =>
  (term) =>
    sql`instr(${column(field)}, ${term('wordStart')})`;
const isInside =
  (field: SearchedField): Test =>
  (term) =>
    sql`instr(${column(field)}, ${term('piece')})`;

/** Where a term can be, best first. After these comes "only in the notes". */
const STRONG_HITS = [isWholeName, startsName, ...PROMINENT_FIELDS.map(startsWordIn)];
const HITS = [...STRONG_HITS, ...PROMINENT_FIELDS.map(isInside)];

const scoreAt = (rank: number) => literal(rank < STRONG_HITS.length ? rank : rank + WEIGHT.weakHit);

const ONLY_IN_NOTES = scoreAt(HITS.length);

/** Meaningful only for a project that holds the term. */
export function scoreOf(term: TermSql): SQL {
  const cases = HITS.map((test, rank) => sql`when ${test(term)} then ${scoreAt(rank)}`);
  return sql`case ${sql.join(cases, sql` `)} else ${ONLY_IN_NOTES} end`;
}

export const isOnlyInNotes = (termScore: SQLWrapper) => sql`${termScore} = ${ONLY_IN_NOTES}`;

export const score = sql`score`;

export const BEST_MATCH = sql`${score},
  case when ${unfinished} then ${projects.deadline} end, ${projects.deadline} desc, ${projects.seq}`;
