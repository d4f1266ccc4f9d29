import type { ProjectInput } from '../project';

/** The fields that a list row shows, best first. A hit at the start of one of their words is strong. */
export const PROMINENT_FIELDS = ['name', 'clientName', 'categoryName'] as const;

/** What search reads, best first. The columns, the index, the ranks and the word list follow it. */
export const SEARCHED_FIELDS = [...PROMINENT_FIELDS, 'notes'] as const;

export type SearchedField = (typeof SEARCHED_FIELDS)[number];
export type SearchedText = Pick<ProjectInput, SearchedField>;

/** The column that holds a field in the form that search compares. */
export const searchColumn = <Field extends SearchedField>(field: Field) =>
  `${field}Searched` as const;

export function bySearchColumn<Value>(valueOf: (field: SearchedField) => Value) {
  const entries = SEARCHED_FIELDS.map((field) => [searchColumn(field), valueOf(field)]);
  return Object.fromEntries(entries) as Record<`${SearchedField}Searched`, Value>;
}
