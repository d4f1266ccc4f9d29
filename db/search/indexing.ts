import { eq, max, sql } from 'drizzle-orm';

import { bySearchColumn, searchColumn, type SearchedText } from '@/libs/search/fields';
import { toSearchText } from '@/libs/search/spacing';

import { compiled } from '../connection/compiled';
import type { Session } from '../connection/database';
import { projects, revisions } from '../schema';

const advanceRevisions = compiled<{ count: number }, [last: number]>((value) => {
  const last = sql.identifier(revisions.last.name);
  return sql`update ${revisions} set ${last} = ${last} + ${value('count')} returning ${last}`;
});

let textWrites = 0;

/** Changes whenever searched text is written, so that most searches need not ask what is new. */
export const countTextWrites = () => textWrites;

/** Sets aside `count` revisions, and returns the number just before them. */
async function takeRevisions({ run }: Session, count: number): Promise<number> {
  textWrites++;
  const [row] = await advanceRevisions(run, { count });
  return row![0] - count;
}

/** Adds the columns that search reads. Every write of a project's text stores what this returns. */
export async function withSearchColumns<Row extends SearchedText>(session: Session, rows: Row[]) {
  const before = await takeRevisions(session, rows.length);
  return rows.map((row, index) => ({
    ...row,
    ...bySearchColumn((field) => toSearchText(row[field])),
    revision: before + index + 1,
  }));
}

/** Gives a category's projects its new name to be found by. */
export async function reindexCategory(session: Session, id: string, name: string): Promise<void> {
  const { orm } = session;
  const newest = await orm
    .select({ seq: max(projects.seq) })
    .from(projects)
    .get();
  const before = await takeRevisions(session, newest?.seq ?? 0);
  await orm
    .update(projects)
    .set({
      [searchColumn('categoryName')]: toSearchText(name),
      revision: sql`${before} + ${projects.seq}`,
    })
    .where(eq(projects.categoryId, id));
}
