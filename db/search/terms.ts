import { sql, type SQLWrapper } from 'drizzle-orm';

import { spaceOut } from '@/libs/search/spacing';
import type { Term } from '@/libs/search/term';

import { projects } from '../schema';

const TERM_PARTS = ['text', 'fit', 'piece', 'pattern', 'wordStart', 'wholeField'] as const;
type TermPart = (typeof TERM_PARTS)[number];

/** A term, with what a searched column holds when it has it in each way. */
export type SentTerm = Record<TermPart, string>;
export type TermSql = (part: TermPart) => SQLWrapper;

const toPattern = (piece: string) => `*${piece.replace(/[*?[]/g, '[$&]')}*`;

export function toSent({ text, fit }: Term): SentTerm {
  const spaced = spaceOut(text);
  const wholeField = ` ${spaced} `;
  const wordStart = fit === 'wholeWord' ? wholeField : ` ${spaced}`;
  const piece = fit === 'anywhere' ? spaced : wordStart;
  return { text, fit, piece, pattern: toPattern(piece), wordStart, wholeField };
}

/**
 * GLOB skips ahead to each possible first letter, which beats `instr` on long text. Without the
 * cast, SQLite would plan the statement again for each new pattern.
 */
export const holds = (term: TermSql) =>
  sql`${projects.searchText} glob cast(${term('pattern')} as text)`;

export const startsWord = (term: TermSql) =>
  sql`instr(${projects.searchText}, ${term('wordStart')})`;

/**
 * Spreads a JSON array of terms over columns, so that a statement's length does not grow with the
 * query's. An array of fewer than `width` terms repeats its last.
 */
export function termColumns(array: SQLWrapper, width: number) {
  const indexes = Array.from({ length: width }, (_, index) => index);
  const name = (part: TermPart, index: number) => sql.raw(`${part}${index}`);
  const read = (part: TermPart, index: number | '#-1') =>
    sql`${array} ->> ${sql.raw(`'$[${index}].${part}'`)}`;
  const columns = indexes.flatMap((index) =>
    TERM_PARTS.map(
      (part) => sql`coalesce(${read(part, index)}, ${read(part, '#-1')}) as ${name(part, index)}`,
    ),
  );
  return {
    columns: sql.join(columns, sql`, `),
    terms: indexes.map(
      (index): TermSql =>
        (part) =>
          name(part, index),
    ),
  };
}
