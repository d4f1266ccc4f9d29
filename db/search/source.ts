import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { projects } from '../schema';

/** A search reads the index that holds its text; left alone, SQLite would visit each row. */
export const everyProject = sql`${projects} indexed by projects_search`;

/** The projects that still have one of the revisions in a JSON array. */
export function projectsAt(revisions: SQLWrapper): SQL {
  return sql`json_each(${revisions}) as wanted
    cross join ${everyProject} on ${projects.revision} = wanted.value`;
}
