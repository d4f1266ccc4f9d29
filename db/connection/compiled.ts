import { fillPlaceholders, sql, type Query, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';

import type { RunSql } from './statements';

const MOST_SHAPES = 64;

const dialect = new SQLiteAsyncDialect();

/** Stands in a query for the value of that name. */
export type Placeholder<Values> = (name: keyof Values & string) => SQLWrapper;

/** For a fragment that several queries share. Each of them must take its `Values`. */
export const placeholders = <Values>(): Placeholder<Values> => sql.placeholder;

/**
 * A query whose text is built once per shape, with values passed as placeholders.
 * Without a JIT, building a query with Drizzle can take longer than running it.
 */
export function compiled<
  Values extends Record<string, unknown>,
  Row extends unknown[],
  Shape extends (string | number | boolean)[] = [],
>(build: (value: Placeholder<Values>, ...shape: Shape) => SQL) {
  const queries = new Map<string, Query>();
  return (run: RunSql, values: Values, ...shape: Shape) => {
    const key = shape.join();
    let query = queries.get(key);
    if (!query) {
      if (queries.size >= MOST_SHAPES) queries.clear();
      queries.set(key, (query = dialect.sqlToQuery(build(placeholders(), ...shape))));
    }
    return run(query.sql, fillPlaceholders(query.params, values)) as Promise<Row[]>;
  };
}
