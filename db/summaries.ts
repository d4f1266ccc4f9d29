import { sql, type SQL } from 'drizzle-orm';

import type { ProjectSummary } from '@/libs/project';

import { status } from './filters';
import { categories, projects } from './schema';
import { matchedNotes } from './terms';

export type Page = { offset: number; limit: number };

export const PAGE_SIZE = 50;
export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };

export type SummaryRow = [json: string];

export const categoryName = sql`(
  select ${categories.name} from ${categories} where ${categories.id} = ${projects.categoryId})`;

/** A list row as JSON: one value to carry out of SQLite, which the engine parses natively. */
export function summaryColumn(termCount: number): SQL {
  return sql`json_object(
    'id', ${projects.id},
    'name', ${projects.name},
    'clientName', ${projects.clientName},
    'categoryName', ${categoryName},
    'priority', ${projects.priority},
    'deadline', ${projects.deadline},
    'status', ${status},
    'matchedNotes', ${matchedNotes(termCount)})`;
}

export function toSummaries(rows: SummaryRow[]): ProjectSummary[] {
  return rows.map((row) => JSON.parse(row[0]) as ProjectSummary);
}
