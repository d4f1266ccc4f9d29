import { sql } from 'drizzle-orm';

import type { ListView } from '@/libs/listing';
import type { Holders } from '@/libs/search/holders';
import { anywhere } from '@/libs/search/term';
import { holdersOf, withoutSmall, type Word } from '@/libs/search/words';

import { compiled, placeholders } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, toJson, type Json } from '../connection/json';
import { unfinished, untrashed } from '../filters';
import type { Page } from '../rows';
import { projects } from '../schema';
import { LEADS } from './scores';
import { everyProject, jsonTable } from './source';
import { fits, patternsOf } from './terms';
import { isListed, phrase, shapeOf, totalsOf, viewValues } from './view';
import type { Totals, ViewShape, ViewValues } from './view';

type WordRow = { root: string; hasFacts: boolean; factHolders: Holders };
type PatternRow = { word: number; pattern: string };
type Values = ViewValues & { words: Json<WordRow[]>; patterns: Json<PatternRow[]> };

const value = placeholders<Values>();
const words = jsonTable<WordRow>('words', value('words'), ['root', 'hasFacts', 'factHolders']);
const patterns = jsonTable<PatternRow>('patterns', value('patterns'), ['word', 'pattern']);
const word = words.column;

// Most projects that lack a word lack its root, which spares a pattern for each of its forms.
const holdsEveryWord = sql`not exists (select 1 from words where case
  when ${fits(word('root'))} and exists (select 1 from patterns
    where +${patterns.column('word')} = ${word('id')} and ${fits(patterns.column('pattern'))}) then false
  when ${word('hasFacts')} and (${word('id')}, ${projects.revision}) in (
    select ${word('id')}, value from words cross join json_each(${word('factHolders')})) then false
  else true end)`;

/** A match holds every word too, unless an end of the phrase cuts a number short. */
const HIT_TESTS = {
  phrase: fits(phrase('held')),
  words: holdsEveryWord,
  either: sql`(${holdsEveryWord} or ${fits(phrase('held'))})`,
};

const selectHits = compiled<
  Values,
  [Json<Totals>, ...hits: Json<Holders>[]],
  [keyof typeof HIT_TESTS, ...ViewShape]
>((_, hitTest, filter, order, hasCategory) => {
  const revisions = sql`json_group_array(${projects.revision})`;
  const listed = isListed(filter, hasCategory);
  const mayLead = filter === 'completed' ? listed : sql`${unfinished} and ${listed}`;
  const leaders = (order === 'best' ? LEADS : []).map(
    (lead) => sql`${revisions} filter (where ${mayLead} and ${lead(phrase)}) as leaders`,
  );
  return sql`
    with ${words.definition}, ${patterns.definition}
    select ${totalsOf(hasCategory)} as totals,
      ${sql.join([...leaders, revisions], sql`, `)} as hits
    from ${everyProject} where ${untrashed} and ${HIT_TESTS[hitTest]}`;
});

/** The opening letters that all meanings of a word share. */
function rootOf({ text, meanings }: Word): string {
  let root = text;
  while (!meanings.every(({ terms }) => terms[0]!.text.startsWith(root))) root = root.slice(0, -1);
  return root;
}

/**
 * Reads every project's text once, and counts the matches and close matches. `candidates` are enough
 * of them to fill the page, so that the rest need no score.
 */
export async function scan({ run }: Session, view: ListView, typed: Word[], page: Page) {
  const needed = withoutSmall(typed);
  const wordRows = needed.map((one) => {
    const factHolders = holdersOf(one.meanings);
    return {
      root: patternsOf(anywhere(rootOf(one))).held,
      hasFacts: factHolders.length > 0,
      factHolders,
    };
  });
  const patternRows = needed.flatMap(({ meanings }, index) =>
    meanings.map(({ terms }) => ({ word: index, pattern: patternsOf(terms[0]!).held })),
  );
  const values = {
    ...viewValues(view, page),
    words: toJson(wordRows),
    patterns: toJson(patternRows),
  };
  const hitTest = needed.length === 0 ? 'phrase' : /^\d|\d$/.test(view.phrase) ? 'either' : 'words';
  const [totals, ...hits] = (await selectHits(run, values, hitTest, ...shapeOf(view)))[0]!;
  let candidates: Holders = [];
  for (const some of hits) {
    candidates = fromJson(some);
    if (candidates.length > page.offset + page.limit) break;
  }
  return { totals: fromJson(totals), candidates };
}
