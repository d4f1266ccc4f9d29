import { sql, type SQLWrapper } from 'drizzle-orm';

import { PROMINENT_FIELDS, searchColumn } from '@/libs/search/fields';
import { spaceOut } from '@/libs/search/spacing';
import type { Term } from '@/libs/search/term';

import { projects } from '../schema';

/** The GLOB patterns that a searched column fits when it has a term in each way. */
export type Patterns = Record<'held' | 'wordStart' | 'fieldStart' | 'wholeField', string>;
export type TermSql = (pattern: keyof Patterns) => SQLWrapper;

const NO_DIGIT = '[^0-9]';
const EDGES: Record<Term['fit'], [before: string, after: string]> = {
  anywhere: ['', ''],
  wordStart: [' ', ''],
  wholeWord: [' ', ' '],
  wholeNumber: [NO_DIGIT, NO_DIGIT],
};

export function patternsOf({ text, fit }: Term): Patterns {
  const literal = spaceOut(text).replace(/[*?[]/g, '[$&]');
  const [before, after] = EDGES[fit];
  const fieldStart = ` ${literal}${after}*`;
  return {
    held: `*${before}${literal}${after}*`,
    wordStart: `*${fieldStart}`,
    fieldStart,
    wholeField: ` ${literal} `,
  };
}

/** GLOB skips ahead to each possible first letter, which beats `instr` on long text. */
export const fits = (pattern: SQLWrapper, text: SQLWrapper = projects.searchText) =>
  sql`${text} glob ${pattern}`;

/** A project's text without its notes. */
export const prominentText = sql`(${sql.join(
  PROMINENT_FIELDS.map((field) => projects[searchColumn(field)]),
  sql` || `,
)})`;
