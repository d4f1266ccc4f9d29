import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

declare const content: unique symbol;

/** JSON text that holds a `Value`: one string to carry out of SQLite, parsed natively. */
export type Json<Value> = string & { readonly [content]: Value };

export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(json: Json<Value>) => JSON.parse(json) as Value;

/** `json_object`, with exactly the keys of `Row`. */
export function jsonObject<Row>(fields: Record<keyof Row, SQLWrapper>): SQL<Json<Row>> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`,
  );
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** Gathers one `element` from each row. SQLite promises no order unless it is given one here. */
export function jsonArray<Row>(element: SQL<Json<Row>>, order: SQL): SQL<Json<Row[]>> {
  return sql`json_group_array(${element} order by ${order})`;
}

/** Reads the keys of `Row` from the elements of a `json_each` that is named `alias`. */
export function jsonFields<Row>(alias: string) {
  return (key: keyof Row & string) => sql.raw(`(${alias}.value ->> '${key}')`);
}
