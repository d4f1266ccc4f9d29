import { sql, type SQLWrapper } from 'drizzle-orm';

import type { ProjectBasics } from '@/libs/project';

import { status } from './filters';
import { categories, projects } from './schema';

export type Page = { offset: number; limit: number };

export const PAGE_SIZE = 50;
export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };

export const categoryName = sql`(
  select ${categories.name} from ${categories} where ${categories.id} = ${projects.categoryId})`;

export const basicFields: Record<keyof ProjectBasics, SQLWrapper> = {
  id: projects.id,
  name: projects.name,
  clientName: projects.clientName,
  categoryName,
  priority: projects.priority,
  deadline: projects.deadline,
  status,
};
