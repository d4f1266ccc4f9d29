import { sql } from 'drizzle-orm';

import type { Filter } from '@/libs/project';

import type { Session } from './connection/database';
import {
  countColumns,
  currentTime,
  FILTER_CONDITIONS,
  toCounts,
  untrashed,
  type CountColumns,
} from './filters';
import { projects } from './schema';
import { compiled } from './connection/compiled';
import { summaryColumn, toSummaries, type Page, type SummaryRow } from './summaries';
import { holdsTerms, NOTES_RANK, rankOfTerms, termValues } from './terms';

// A hit is one number: a project's `seq` followed by the digits of its rank.
const worstRank = (termCount: number) => NOTES_RANK * termCount;
const rankDigits = (termCount: number) => String(worstRank(termCount)).length;

// The one scan. `indexed by` fixes its order, which is the order within a rank, and `group_concat`
// takes rows as they are scanned. Sorting in SQL too would double the cost of a broad query.
const scan = compiled<Record<string, unknown>, [string | null, ...CountColumns], [Filter, number]>(
  (_, filter, termCount) => {
    const shift = sql.raw(String(10 ** rankDigits(termCount)));
    const hit = sql`${projects.seq} * ${shift} + ${rankOfTerms(termCount)}`;
    return sql`
    select group_concat(${hit}) filter (where ${FILTER_CONDITIONS[filter]}) || ',', ${countColumns}
    from ${projects} indexed by projects_search
    where ${untrashed} and ${holdsTerms(termCount)}`;
  },
);

const selectInOrder = compiled<Record<string, unknown>, SummaryRow, [number]>(
  (_, termCount) => sql`
    select ${summaryColumn(termCount)}
    from json_each(${sql.placeholder('seqs')}) as wanted
    cross join ${projects} on ${projects.seq} = wanted.value
    order by wanted.key`,
);

/** Walks the hits one rank at a time with native string search, and stops when the page is full. */
function cutPage(hits: string, termCount: number, { offset, limit }: Page): string[] {
  const seqs: string[] = [];
  let toSkip = offset;
  for (let rank = 0; rank <= worstRank(termCount); rank++) {
    const ending = `${String(rank).padStart(rankDigits(termCount), '0')},`;
    for (let at = hits.indexOf(ending); at >= 0; at = hits.indexOf(ending, at + ending.length)) {
      if (toSkip-- > 0) continue;
      if (seqs.push(hits.slice(hits.lastIndexOf(',', at) + 1, at)) === limit) return seqs;
    }
  }
  return seqs;
}

export async function readRankedPage(
  { run }: Session,
  filter: Filter,
  terms: readonly string[],
  page: Page,
) {
  const values = { ...currentTime(), ...termValues(terms) };
  const [[hits, ...counts] = [null, 0, 0, 0, 0]] = await scan(run, values, filter, terms.length);
  const seqs = hits && `[${cutPage(hits, terms.length, page).join()}]`;
  const rows = seqs ? await selectInOrder(run, { ...values, seqs }, terms.length) : [];
  return { rows: toSummaries(rows), counts: toCounts(counts) };
}
