import { or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { PROMINENT_FIELDS, searchColumn } from '@/libs/search/fields';

import { projects } from '../schema';
import { fits, type Patterns, type TermSql } from './terms';

/**
 * A row's score packs all that orders it, short of its deadline, into one number. Lower is better,
 * and each weight is more than the lighter ones can add up to.
 */
export const WEIGHT = {
  /** A row that scores this much is no hit. Two words left out come to the same. */
  wordMissing: 2 ** 52,
  wordLeftOut: 2 ** 51,
  notAMatch: 2 ** 50,
  doubt: 2 ** 39,
  weakHit: 2 ** 32,
  /** Another form of a word, or in a guess each step down the word's meanings. */
  lesserMeaning: 2 ** 22,
  smallWordMissing: 2 ** 17,
  completed: 2 ** 16,
  place: 2 ** 6,
  rarerWordLeftOut: 1,
} as const;

export const literal = (number: number) => sql.raw(String(number));

type ProminentField = (typeof PROMINENT_FIELDS)[number];

/** Where a hit can be, best first. */
const STRONG_PLACES = [
  'whole name',
  'start of name',
  ...PROMINENT_FIELDS.map((field) => `word in ${field}` as const),
  'fact',
] as const;
const PLACES = [
  ...STRONG_PLACES,
  ...PROMINENT_FIELDS.map((field) => `inside ${field}` as const),
  'only in notes',
] as const;
type Place = (typeof PLACES)[number];

export const scoreAt = (place: Place) => PLACES.indexOf(place) * WEIGHT.place;

const fieldFits = (field: ProminentField, term: TermSql, pattern: keyof Patterns) =>
  fits(term(pattern), projects[searchColumn(field)]);

const strong = (place: Place) => literal(scoreAt(place));

/** The `when` clauses that score a term at the start of a word in one of `fields`. */
export function strongCases(term: TermSql, fields: readonly ProminentField[] = PROMINENT_FIELDS) {
  const scoreIn = (field: ProminentField) =>
    field !== 'name'
      ? strong(`word in ${field}`)
      : sql`case when not ${fieldFits(field, term, 'fieldStart')} then ${strong('word in name')}
          when ${fieldFits(field, term, 'wholeField')} then ${strong('whole name')}
          else ${strong('start of name')} end`;
  return sql.join(
    fields.map((field) => sql`when ${fieldFits(field, term, 'wordStart')} then ${scoreIn(field)}`),
    sql` `,
  );
}

/**
 * The score of a term's best place, plus `weakness` if that is weak. Unless the clause `whenAbsent`
 * applies, a term that is in no other field is taken to be in the notes.
 */
export function scoreOfTerm(term: TermSql, weakness: SQLWrapper, whenAbsent = sql``): SQL {
  const weak = (place: Place) => sql`${strong(place)} + ${weakness}`;
  // Word starts cost more to look for, so the fields before the first hit are spared.
  const cases = PROMINENT_FIELDS.map(
    (field, index) => sql`when ${fieldFits(field, term, 'held')} then
      case ${strongCases(term, PROMINENT_FIELDS.slice(index))} else ${weak(`inside ${field}`)} end`,
  );
  return sql`case ${sql.join(cases, sql` `)} ${whenAbsent} else ${weak('only in notes')} end`;
}

/** Quick tests for the best places. Unless completed, a project that passes beats all that fail. */
export const LEADS = [
  (term: TermSql) => fieldFits('name', term, 'fieldStart'),
  (term: TermSql) => or(...PROMINENT_FIELDS.map((field) => fieldFits(field, term, 'wordStart'))),
];
