import { sql } from 'drizzle-orm';

import type { Filter } from '@/libs/project';
import { spellAsIn } from '@/libs/search/highlight';
import { splitPhrase, WORDS } from '@/libs/search/query';

import type { Database } from './connection/database';
import { untrashed } from './filters';
import { readProjects } from './lists';
import { projects } from './schema';
import { compiled } from './connection/compiled';
import { categoryName, FIRST_PAGE } from './summaries';
import { holdsTerm, holdsTerms, termValues } from './terms';
import type { VocabularyCache } from './vocabulary';

const selectAnyHolder = compiled<Record<string, unknown>, [1], []>(
  () => sql`
    select 1 from ${projects} indexed by projects_search
    where ${untrashed} and ${holdsTerms(1)} limit 1`,
);

/**
 * Finds the project that holds the likeliest reading of every word, and returns its text.
 * The shape is the number of readings of each word; the readings themselves are the terms.
 */
const selectBestHolder = compiled<
  Record<string, unknown>,
  [searchText: string, original: string],
  number[]
>((_, ...sizes) => {
  let term = 0;
  const costs = sizes.map((size) => {
    const choices = Array.from(
      { length: size },
      (_, cost) => sql`when ${holdsTerm(term++)} then ${sql.raw(String(cost))}`,
    );
    return sql`case ${sql.join(choices, sql` `)} end`;
  });
  const holdsEveryWord = costs.map((cost) => sql`${cost} is not null`);
  return sql`
    select ${projects.searchText},
      concat_ws(' ', ${projects.name}, ${projects.clientName}, ${categoryName}, ${projects.notes})
    from ${projects} where ${projects.seq} = (
      select ${projects.seq} from ${projects} indexed by projects_search
      where ${untrashed} and ${sql.join(holdsEveryWord, sql` and `)}
      order by ${sql.join(costs, sql` + `)} limit 1)`;
});

/** Corrects each word that no project holds, such that one project holds the result. */
async function correct(database: Database, vocabulary: VocabularyCache, phrase: string) {
  const words = [...new Set(phrase.match(WORDS))];
  const readings: string[][] = [];
  for (const word of words) {
    const holders = await database.read(({ run }) => selectAnyHolder(run, termValues([word])));
    const options = holders.length > 0 ? [word] : (await vocabulary.get()).corrections(word);
    if (options.length === 0) return null;
    readings.push(options);
  }
  if (words.every((word, index) => readings[index]?.[0] === word)) return null;

  const sizes = readings.map((options) => options.length);
  const [holder] = await database.read(({ run }) =>
    selectBestHolder(run, termValues(readings.flat()), ...sizes),
  );
  if (!holder) return null;
  const [searchText, original] = holder;
  const chosen = new Map(
    words.map((word, index) => [word, readings[index]?.find((one) => searchText.includes(one))]),
  );
  const folded = phrase.replace(WORDS, (word) => chosen.get(word) ?? word);
  return { folded, text: spellAsIn(original, folded) };
}

/**
 * A page of the projects that hold every word of `phrase`, in any order and any field.
 * Whatever holds the phrase holds its words, so the counts include any exact matches.
 */
export async function readCloseMatches(database: Database, filter: Filter, phrase: string) {
  const terms = splitPhrase(phrase);
  return { terms, ...(await readProjects(database, { filter, order: 'best', terms }, FIRST_PAGE)) };
}

/** "Did you mean …?" for a phrase that has no match or close match under any filter. */
export async function readSuggestion(
  database: Database,
  vocabulary: VocabularyCache,
  filter: Filter,
  phrase: string,
) {
  const correction = await correct(database, vocabulary, phrase);
  if (!correction) return null;
  // Punctuation is left as typed, and may be what keeps the phrase from matching.
  const { counts } = await readCloseMatches(database, filter, correction.folded);
  return counts.all > 0 ? { text: correction.text, isUnderFilter: counts[filter] > 0 } : null;
}
