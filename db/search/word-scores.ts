import { sql, type SQL } from 'drizzle-orm';

import type { Holders } from '@/libs/search/holders';
import { DOUBT, type Meaning, type Word } from '@/libs/search/words';

import { placeholders } from '../connection/compiled';
import { toJson, type Json } from '../connection/json';
import { projects } from '../schema';
import { literal, scoreAt, scoreOfTerm, WEIGHT } from './scores';
import { jsonTable } from './source';
import { fits, patternsOf, prominentText, type Patterns } from './terms';

export type WordGroup = 'close' | 'guess';

type WordRow = {
  /** What the word adds to the score of a row that lacks it. */
  absence: number;
  isSmall: boolean;
};

type MeaningRow = Patterns & {
  word: number;
  /** What the meaning adds to a score wherever it is, and what more in a weak place. */
  cost: number;
  weakness: number;
  kind: 'text' | 'small' | 'fact';
  /** If its holders are known, a 1 or a 0 for each candidate, so that no text need be read. */
  flags: string | null;
};

export type WordValues = { words: Json<WordRow[]>; meanings: Json<MeaningRow[]> };

const value = placeholders<WordValues>();
const words = jsonTable<WordRow>('words', value('words'), ['absence', 'isSmall']);
const meanings = jsonTable<MeaningRow>('meanings', value('meanings'), [
  ...(['word', 'kind', 'cost', 'weakness'] as const),
  ...(['held', 'wordStart', 'fieldStart', 'wholeField', 'flags'] as const),
]);
const [word, meaning] = [words.column, meanings.column];

export const wordTables = sql`${words.definition}, ${meanings.definition}`;

/** The row must come with `key`, its index among the candidates. */
const holdsMeaning = (pattern: keyof Patterns, text?: SQL) => sql`case
  when ${meaning('flags')} is not null then substr(cast(${meaning('flags')} as blob), key + 1, 1) + 0
  when ${meaning('kind')} = 'text' then ${fits(meaning(pattern), text)}
  else ${fits(meaning('wordStart'), projects.nameSearched)} end`;

const ofWord = sql`from meanings where +${meaning('word')} = ${word('id')}`;

const scoreOfMeaning = sql`${meaning('cost')} +
  iif(${meaning('kind')} = 'fact', 0, ${scoreOfTerm(meaning, meaning('weakness'))})`;

const scoreOfLikeliest = sql`(select ${scoreOfMeaning} ${ofWord} and ${holdsMeaning('held')}
  order by ${meaning('id')} limit 1)`;

// Notes can be long, and a hit anywhere else beats one there. So they are read last, if at all.
const scoreOfBestPlaced = sql`coalesce(
  (select min(${scoreOfMeaning}) ${ofWord} and ${holdsMeaning('held', prominentText)}),
  ${scoreOfLikeliest})`;

/** A project's score by one meaning of each word. Null if there are no words. */
export const scoreOfWords = (group: WordGroup) => sql`${literal(WEIGHT.notAMatch)} + (
  select sum(coalesce(${WEIGHING[group].scoreOfWord}, ${word('absence')})) from words)`;

/** The meanings that a project holds, by index among those of all words, and whether it is outside the notes. */
export type HeldMeanings = [index: number, isProminent: 0 | 1][];
export const meaningsIn = (text: SQL) => sql<Json<HeldMeanings>>`(
  select json_group_array(json_array(${meaning('id')},
    ${meaning('kind')} = 'fact' or ${fits(meaning('held'), prominentText)}))
  from meanings where ${holdsMeaning('held', text)})`;

export const hasNoWordOnlyInside = sql`not exists (
  select 1 from words
  where not ${word('isSmall')} and not exists (select 1 ${ofWord} and ${holdsMeaning('wordStart')}))`;

/** How a group of results weighs a word's meanings, of which `step` counts from the likeliest. */
const WEIGHING = {
  close: {
    scoreOfWord: scoreOfBestPlaced,
    costOf: ({ doubt }: Meaning) => (doubt === DOUBT.asTyped ? 0 : WEIGHT.lesserMeaning),
    weakness: WEIGHT.weakHit,
  },
  guess: {
    scoreOfWord: scoreOfLikeliest,
    costOf: ({ doubt }: Meaning, step: number) =>
      doubt * WEIGHT.doubt + step * WEIGHT.lesserMeaning,
    weakness: WEIGHT.weakHit + DOUBT.weakHit * WEIGHT.doubt,
  },
};

function absenceOf({ isSmall, leftOutOrder }: Word): number {
  if (isSmall) return WEIGHT.smallWordMissing;
  if (leftOutOrder === undefined) return WEIGHT.wordMissing;
  return WEIGHT.wordLeftOut + leftOutOrder * WEIGHT.rarerWordLeftOut;
}

function flagsOf(holders: Holders, candidates: Holders): string {
  if (holders === candidates) return '1'.repeat(candidates.length);
  const isHolder = new Set(holders);
  return candidates.map((revision) => (isHolder.has(revision) ? '1' : '0')).join('');
}

export function wordValues(typed: Word[], group: WordGroup, candidates: Holders): WordValues {
  const { costOf, weakness } = WEIGHING[group];
  const wordRows = typed.map((one) => ({ absence: absenceOf(one), isSmall: one.isSmall }));
  const meaningRows = typed.flatMap(({ isSmall, meanings }, word) =>
    meanings.map((one, step): MeaningRow => {
      const { terms, fact, statement, holders, needsText } = one;
      // A fact of several words is still one hit.
      const place = statement ? Math.floor(scoreAt('fact') / statement.length) : 0;
      return Object.assign(patternsOf(terms[0]!), {
        word,
        kind: isSmall ? 'small' : fact ? 'fact' : 'text',
        cost: costOf(one, step) + place,
        weakness,
        flags: holders && !needsText ? flagsOf(holders, candidates) : null,
      } as const);
    }),
  );
  return { words: toJson(wordRows), meanings: toJson(meaningRows) };
}
