import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { jsonFields } from '../connection/json';
import { projects } from '../schema';

/** A search reads the index that holds its text; left alone, SQLite would visit each row. */
export const everyProject = sql`${projects} indexed by projects_search`;

/** The projects that still have one of the revisions in a JSON array, each with its index as `key`. */
export function projectsAt(revisions: SQLWrapper): SQL {
  return sql`json_each(${revisions}) as wanted
    cross join ${everyProject} on ${projects.revision} = wanted.value`;
}

/**
 * A JSON array as a table, whose `id` is each element's index. What was typed reaches SQL in these,
 * so that no statement's text depends on it.
 */
export function jsonTable<Row>(name: string, array: SQLWrapper, keys: (keyof Row & string)[]) {
  const columns = keys.map((key) => sql`${jsonFields<Row>('sent')(key)} as ${sql.raw(key)}`);
  return {
    definition: sql`${sql.raw(name)} as materialized (
      select key as id, ${sql.join(columns, sql`, `)} from json_each(${array}) as sent order by id)`,
    column: (key: (keyof Row & string) | 'id') => sql.raw(`${name}.${key}`),
  };
}
