import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { ListedProject } from '@/libs/listing';
import type { ProjectSummary } from '@/libs/project';

import { jsonObject } from './connection/json';
import { status } from './filters';
import { categories, projects } from './schema';
import { matchedNotes } from './terms';

export type Page = { offset: number; limit: number };

export const PAGE_SIZE = 50;
export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };

export type SummaryRow = [json: string];

export const categoryName = sql`(
  select ${categories.name} from ${categories} where ${categories.id} = ${projects.categoryId})`;

export const summaryFields: Record<keyof ProjectSummary, SQLWrapper> = {
  id: projects.id,
  name: projects.name,
  clientName: projects.clientName,
  categoryName,
  priority: projects.priority,
  deadline: projects.deadline,
  status,
};

export type SearchedSummary = Omit<ListedProject, 'group' | 'terms'>;

export function summaryColumn(termCount: number): SQL {
  return jsonObject<SearchedSummary>({ ...summaryFields, matchedNotes: matchedNotes(termCount) });
}

export function toSummaries(rows: SummaryRow[]): SearchedSummary[] {
  return rows.map((row) => JSON.parse(row[0]) as SearchedSummary);
}
