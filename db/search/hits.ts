import { sql, type SQL } from 'drizzle-orm';

import type { ListedProject, ListView } from '@/libs/listing';
import { byFilter, type Counts, type Filter, type Order } from '@/libs/project';
import type { Term } from '@/libs/search/term';

import { jsonObject } from '../connection/json';
import { countsWhere, FILTER_CONDITIONS, inCategory } from '../filters';
import { onPage } from '../lists';
import { projects } from '../schema';
import { completedWeight, score } from './ranks';
import type { TermSql } from './terms';

/** What a view decides about the text of a statement. */
export type ViewShape = [filter: Filter, order: Order, hasCategory: boolean];
export const shapeOf = (view: ListView): ViewShape => [
  view.filter,
  view.order,
  view.category !== 'all',
];

export type Totals = { counts: Counts; countInAll: number };
export const NO_HITS: Totals = { counts: byFilter(() => 0), countInAll: 0 };

/** A statement's table of scored hits. Under this name, the plain list's filters and sorts apply. */
export const hits = sql`hits as ${projects}`;

export function viewOfHits(...[filter, order, hasCategory]: ViewShape) {
  const columns = [
    projects.seq,
    projects.done,
    projects.deadline,
    projects.priority,
    ...(order === 'priority' ? [projects.priorityOrder] : []),
    ...(order === 'updated' ? [projects.updatedAt] : []),
    ...(hasCategory ? [projects.categoryId] : []),
  ];
  const isListed = sql`${inCategory(hasCategory)} and ${FILTER_CONDITIONS[filter]}`;
  return {
    isListed,
    /** What `hits` must hold, given the score of a row's terms. */
    columns: (termScore: SQL) => sql`${sql.join(columns, sql`, `)},
      ${termScore} + ${completedWeight} as ${score}`,
    /** Aggregates over every hit, listed or not. */
    totals: {
      counts: countsWhere(inCategory(hasCategory)),
      countInAll: sql`count(*)`,
    } satisfies Record<keyof Totals, SQL>,
    /** A stretch of the listed hits, each joined to its project. */
    stretch: (sortKeys: SQL, limit = onPage) => sql`
      (select * from ${hits} where ${isListed} order by ${sortKeys} ${limit}) as hit
      cross join ${projects} on ${projects.seq} = hit.seq`,
  };
}

export function matchedNotes(term: TermSql): SQL {
  return jsonObject<NonNullable<ListedProject['matchedNotes']>>({
    text: projects.notes,
    term: jsonObject<Term>({ text: term('text'), fit: term('fit') }),
  });
}
