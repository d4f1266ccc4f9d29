import { sql, type SQL } from 'drizzle-orm';

import { markWordStarts } from '@/libs/search/query';
import { SIGNATURE_PARTS, signatureOf } from '@/libs/search/signature';

import { projects } from './schema';

// A term is folded text that a project must hold: a whole phrase, or one word of a close match.
// Queries are compiled per number of terms, and `termValues` fills in their placeholders.

export function termValues(terms: readonly string[]): Record<string, string | number> {
  const signature = signatureOf(terms);
  const values: Record<string, string | number> = { hasNoBits: Number(!signature.some(Boolean)) };
  signature.forEach((bits, part) => (values[`bits${part}`] = bits));
  terms.forEach((term, index) => {
    const marked = markWordStarts(term);
    values[`term${index}`] = term;
    values[`glob${index}`] = term.replace(/[*?[]/g, '[$&]');
    values[`wordStart${index}`] = marked;
    values[`inName${index}`] = marked.slice(1);
  });
  return values;
}

const value = (kind: string, index: number) => sql.placeholder(`${kind}${index}`);

function forEachTerm(termCount: number, build: (index: number) => SQL): SQL[] {
  return Array.from({ length: termCount }, (_, index) => build(index));
}

/**
 * GLOB skips ahead to each possible first letter, which beats `instr` on long text. The stars are
 * added in SQL because binding a whole pattern makes SQLite plan the statement again.
 */
export function holdsTerm(index: number): SQL {
  return sql`${projects.searchText} glob ('*' || ${value('glob', index)} || '*')`;
}

const hasEveryBit = sql.join(
  SIGNATURE_PARTS.map((part) => {
    const bits = sql`cast(${value('bits', part)} as integer)`;
    return sql`${projects[`signature${part}`]} & ${bits} = ${bits}`;
  }),
  sql` and `,
);

export function holdsTerms(termCount: number): SQL {
  if (termCount === 0) return sql`true`;
  const mayHold = sql`(${sql.placeholder('hasNoBits')} or ${hasEveryBit})`;
  return sql.join([mayHold, ...forEachTerm(termCount, holdsTerm)], sql` and `);
}

export const NOTES_RANK = 6;

/** Whole name 0, its start 1, a word's start 2, inside it 3, client 4, category 5, notes 6. */
function rankOfTerm(index: number): SQL {
  const wordStart = value('wordStart', index);
  return sql`case
    when instr(${projects.markedName}, ${value('inName', index)}) then
      case instr(${projects.markedName}, ${wordStart})
        when 0 then 3
        when 1 then ${projects.markedName} <> ${wordStart}
        else 2 end
    when instr(${projects.foldedClient}, ${value('term', index)}) then 4
    when instr(${projects.foldedCategory}, ${value('term', index)}) then 5
    else ${sql.raw(String(NOTES_RANK))} end`;
}

/** Lower is better. Meaningful only for a project that holds every term. */
export function rankOfTerms(termCount: number): SQL {
  return sql.join(forEachTerm(termCount, rankOfTerm), sql` + `);
}

/** JSON of the notes and the first term that only they hold, or null if there is no such term. */
export function matchedNotes(termCount: number): SQL {
  if (termCount === 0) return sql`null`;
  const cases = forEachTerm(
    termCount,
    (index) => sql`when ${rankOfTerm(index)}
      then json_object('text', ${projects.notes}, 'term', ${value('term', index)})`,
  );
  return sql`case ${sql.raw(String(NOTES_RANK))} ${sql.join(cases, sql` `)} end`;
}
