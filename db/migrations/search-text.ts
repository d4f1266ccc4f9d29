import { categoryKey } from '@/libs/category';
import { fold } from '@/libs/search/fold';
import { toSearchText } from '@/libs/search/spacing';

import type { RunSql } from '../connection/statements';

const BATCH_ROWS = 100;

type Row = [rowid: number, ...texts: string[]];

/** Walks a table in batches. `update` gets a JSON array of rows, each a rowid and its new values. */
async function rewrite(
  run: RunSql,
  select: string,
  update: string,
  derive: (texts: string[]) => string[],
) {
  for (let after = 0; ;) {
    const rows = (await run(select, [after, BATCH_ROWS])) as Row[];
    if (rows.length === 0) return;
    await run(update, [JSON.stringify(rows.map(([rowid, ...texts]) => [rowid, ...derive(texts)]))]);
    after = rows[rows.length - 1]![0];
  }
}

/** Format 2: gives each category its key. Names that format 1 kept apart never share one. */
export function keyCategories(run: RunSql): Promise<void> {
  return rewrite(
    run,
    'select rowid, name from categories where rowid > ? order by rowid limit ?',
    `update categories set (key, folded_name) = (value ->> 1, value ->> 2)
     from json_each(?) where categories.rowid = value ->> 0`,
    ([name = '']) => [categoryKey(name), fold(name)],
  );
}

/** Format 2: folds each project's text afresh. */
export function refoldProjects(run: RunSql): Promise<void> {
  return rewrite(
    run,
    `select seq, projects.name, coalesce(client_name, ''), coalesce(categories.name, ''), notes
     from projects left join categories on categories.id = category_id
     where seq > ? order by seq limit ?`,
    `update projects
     set (name_searched, client_name_searched, category_name_searched, notes_searched) =
       (value ->> 1, value ->> 2, value ->> 3, value ->> 4)
     from json_each(?) where seq = value ->> 0`,
    (texts) => texts.map(toSearchText),
  );
}
