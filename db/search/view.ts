// What the controls decide about a search's statements.
import { sql } from 'drizzle-orm';

import type { ListPage, ListView } from '@/libs/listing';
import type { Filter, Order } from '@/libs/project';
import { anywhere } from '@/libs/search/term';

import { placeholders } from '../connection/compiled';
import { jsonObject } from '../connection/json';
import { countsWhere, FILTER_CONDITIONS, inCategory } from '../filters';
import { listValues, type ListValues } from '../lists';
import type { Page } from '../rows';
import { patternsOf, type Patterns, type TermSql } from './terms';

export type ViewShape = [filter: Filter, order: Order, hasCategory: boolean];
export const shapeOf = (view: ListView): ViewShape => [
  view.filter,
  view.order,
  view.category !== 'all',
];

export type ViewValues = ListValues & Patterns;
export const viewValues = (view: ListView, page: Page, term = anywhere(view.phrase)): ViewValues =>
  Object.assign(listValues(view, page), patternsOf(term));

/** Without the cast, SQLite would plan the statement again for each new pattern. */
export const phrase: TermSql = (name) => sql`cast(${placeholders<Patterns>()(name)} as text)`;

export const isListed = (filter: Filter, hasCategory: boolean) =>
  sql`${inCategory(hasCategory)} and ${FILTER_CONDITIONS[filter]}`;

export type Totals = Pick<ListPage, 'counts' | 'countInAll'>;

/** Aggregates over every hit, listed or not. */
export const totalsOf = (hasCategory: boolean) =>
  jsonObject<Totals>({ counts: countsWhere(inCategory(hasCategory)), countInAll: sql`count(*)` });
