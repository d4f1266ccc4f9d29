import type { Day } from 'date-fns';
import { sql } from 'drizzle-orm';

import type { Fact, Span } from '@/libs/search/facts';
import type { Holders } from '@/libs/search/holders';
import type { Word } from '@/libs/search/words';

import { compiled } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, toJson, type Json } from '../connection/json';
import { currentTime, status, untrashed, type Now } from '../filters';
import { projects } from '../schema';
import { everyProject } from './source';

const holders = sql`json_group_array(${projects.revision})`;

// The index is ordered by `done` first. Naming both of its values lets SQLite seek by deadline.
const byDeadline = sql`${projects} indexed by projects_by_deadline
  where ${untrashed} and ${projects.done} in (0, 1)`;

/** The years of the stored deadlines, with one seek for each. A tilde sorts after a year's dates. */
const selectYears = compiled<Record<never, never>, [string]>(
  () => sql`
    with recursive years(year) as (
      select '0' union all
      select (select substr(min(${projects.deadline}), 1, 4) from ${byDeadline}
        and ${projects.deadline} > year || '~')
      from years where year is not null)
    select year from years where year <> '0'`,
);

const selectDueIn = compiled<{ spans: Json<Span[]> }, [Json<Holders>]>(
  (value) => sql`
    select ${holders} from json_each(${value('spans')}) cross join ${byDeadline}
      and ${projects.deadline} >= value ->> 0 and ${projects.deadline} < value ->> 1`,
);

const COLUMNS = { priority: projects.priority, status };

const selectWith = compiled<Now & { value: string }, [Json<Holders>], [keyof typeof COLUMNS]>(
  (value, field) => sql`
    select ${holders} from ${everyProject}
    where ${untrashed} and ${COLUMNS[field]} = ${value('value')}`,
);

async function readHolders({ run }: Session, fact: Fact, weekStartsOn: Day) {
  if (fact.field !== 'deadline')
    return selectWith(run, { ...currentTime(), value: fact.value }, fact.field);
  // Around New Year, the local year is not the stored one.
  const years = (await selectYears(run, {})).flatMap(([year]) => [+year - 1, +year, +year + 1]);
  const spans = fact.spansIn({ now: Date.now(), weekStartsOn, years: [...new Set(years)] });
  return selectDueIn(run, { spans: toJson(spans) });
}

/** Gives words the revisions that their facts are true of, reading each fact once. */
export function factReader(session: Session, weekStartsOn: Day) {
  const known = new Map<Fact, Holders>();
  return async (words: Word[]): Promise<Word[]> => {
    for (const { fact } of words.flatMap(({ meanings }) => meanings)) {
      if (!fact || known.has(fact)) continue;
      const [row] = await readHolders(session, fact, weekStartsOn);
      known.set(fact, fromJson(row![0]));
    }
    return words.map((word) => ({
      ...word,
      meanings: word.meanings.map((one) =>
        one.fact ? { ...one, holders: known.get(one.fact) } : one,
      ),
    }));
  };
}
