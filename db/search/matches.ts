import { sql, type SQL } from 'drizzle-orm';

import type { ListedProject, ListView } from '@/libs/listing';
import { findCandidates } from '@/libs/search/candidates';
import { splitPhrase } from '@/libs/search/query';
import { singularsOf } from '@/libs/search/singular';
import { anywhere, asWholeWord } from '@/libs/search/term';
import type { Holders, WordList } from '@/libs/search/word-list';

import { compiled, placeholders } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, jsonArray, jsonObject, toJson, type Json } from '../connection/json';
import { untrashed } from '../filters';
import { listValues, SORT_COLUMNS, type ListValues } from '../lists';
import { projects } from '../schema';
import { basicFields, type Page } from '../rows';
import { matchedNotes, NO_HITS, shapeOf, viewOfHits, type Totals, type ViewShape } from './hits';
import {
  BEST_MATCH,
  completedWeight,
  isClose,
  isOnlyInNotes,
  leads,
  literal,
  score,
  scoreOf,
  weakHits,
  WEIGHT,
} from './ranks';
import { everyProject, projectsAt } from './source';
import { holds, startsWord, termColumns, toSent, type SentTerm, type TermSql } from './terms';

type Values = ListValues &
  SentTerm & {
    /** Each word of the phrase, followed by its singulars. */
    words: Json<SentTerm[][]>;
  };

/** Projects by their `seq`, in no particular order. */
type Seqs = Json<number[]>;

type Row = Omit<ListedProject, 'terms'>;

type Found = Totals & {
  rows: ListedProject[];
  /** If every hit has some word only inside another, their revisions. Otherwise null. */
  doubtful: Holders | null;
};

const value = placeholders<Values>();
const phrase: TermSql = value;
const notesOfPhrase = sql`case when ${isOnlyInNotes(sql`${score} - ${completedWeight}`)}
  then ${matchedNotes(phrase)} end`;

/** A lone word with no singular can have no close matches. */
const PHRASE_ALONE = {
  withWords: sql``,
  isHit: holds(phrase),
  score: scoreOf(phrase),
  /** Whether a hit rules out guesses. */
  isSure: sql`true`,
  matchedNotes: notesOfPhrase,
};

function phraseOrWords(formsPerWord: number): typeof PHRASE_ALONE {
  const { columns, terms: forms } = termColumns(sql`value`, formsPerWord);
  const everyWord = (test: (form: TermSql) => SQL) =>
    sql`not exists (select 1 from words where not (${sql.join(forms.map(test), sql` or `)}))`;
  const wordScore = forms.map(scoreOf).reduce((best, next) => sql`min(${best}, ${next})`);
  const formCases = forms.map((form) => sql`when ${holds(form)} then ${matchedNotes(form)}`);
  const notesOfHeldForm = sql`case ${sql.join(formCases, sql` `)} end`;
  return {
    withWords: sql`with words as materialized (
      select key as place, ${columns} from json_each(${value('words')}))`,
    isHit: everyWord(holds),
    score: sql`case when ${holds(phrase)} then ${scoreOf(phrase)}
      else ${literal(WEIGHT.closeMatch)} + (select sum(${wordScore}) from words) end`,
    isSure: sql`${holds(phrase)} or ${everyWord(startsWord)}`,
    matchedNotes: sql`case when not ${isClose} then ${notesOfPhrase} when ${weakHits} then json((
      select ${notesOfHeldForm} from words where ${isOnlyInNotes(wordScore)}
      order by place limit 1)) end`,
  };
}

const ruleFor = (formsPerWord: number) =>
  formsPerWord === 0 ? PHRASE_ALONE : phraseOrWords(formsPerWord);

/** The one pass over the text. */
const scan = compiled<
  Values & { candidates: Json<Holders | null> },
  [Json<Totals>, hits: Seqs, leaders: Seqs],
  [formsPerWord: number, isNarrowed: boolean, ...ViewShape]
>((given, formsPerWord, isNarrowed, filter, order, hasCategory) => {
  const rule = ruleFor(formsPerWord);
  const view = viewOfHits(filter, order, hasCategory);
  const seqs = sql`json_group_array(${projects.seq})`;
  const isLeader = order === 'best' ? sql`${view.isListed} and ${leads(phrase)}` : sql`false`;
  return sql`
    ${rule.withWords}
    select ${jsonObject<Totals>(view.totals)} as totals, ${seqs} as hits,
      ${seqs} filter (where ${isLeader}) as leaders
    from ${isNarrowed ? projectsAt(given('candidates')) : everyProject}
    where ${untrashed} and ${rule.isHit}`;
});

const selectPage = compiled<
  Values & { seqs: Seqs },
  [Json<Row[]>, doubtful: Json<Holders> | null],
  [formsPerWord: number, ...ViewShape]
>((given, formsPerWord, filter, order, hasCategory) => {
  const rule = ruleFor(formsPerWord);
  const view = viewOfHits(filter, order, hasCategory);
  const sortKeys = order === 'best' ? BEST_MATCH : sql`${isClose}, ${SORT_COLUMNS[order]}`;
  const row = jsonObject<Row>({
    ...basicFields,
    group: sql`case when ${isClose} then 'close' else 'match' end`,
    matchedNotes: rule.matchedNotes,
  });
  const source = sql`json_each(${given('seqs')}) as wanted
    cross join ${projects} on ${projects.seq} = wanted.value`;
  return sql`
    ${rule.withWords}
    select (
        with hits as (select ${view.columns(rule.score)} from ${source})
        select ${jsonArray(row, sortKeys)} from ${view.stretch(sortKeys)}) as page,
      case when not exists (select 1 from ${source} where ${rule.isSure})
        then (select json_group_array(${projects.revision}) from ${source}) end as doubtful`;
});

/** The matches and close matches. Without a word list, every project's text is read. */
export async function readMatches(
  { run }: Session,
  list: WordList | null,
  view: ListView,
  page: Page,
): Promise<Found> {
  const typedWords = splitPhrase(view.phrase);
  const candidates = list && findCandidates(list, typedWords);
  if (candidates?.length === 0) return { ...NO_HITS, rows: [], doubtful: [] };

  const words = typedWords.map((word) => [anywhere(word), ...singularsOf(word).map(asWholeWord)]);
  const terms = { match: [anywhere(view.phrase)], close: words.flat() };
  const hasCloseMatches = terms.close.some(({ text }) => text !== view.phrase);
  const formsPerWord = hasCloseMatches ? Math.max(...words.map(({ length }) => length)) : 0;
  const values = {
    ...listValues(view, page),
    ...toSent(anywhere(view.phrase)),
    words: toJson(words.map((forms) => forms.map(toSent))),
    candidates: toJson(candidates),
  };
  const shape = shapeOf(view);
  const [scanned] = await scan(run, values, formsPerWord, candidates !== null, ...shape);
  const [totals, hits, leaders] = scanned!;
  // If the leaders fill the page, the other hits need no score.
  const seqs = fromJson(leaders).length > page.offset + page.limit ? leaders : hits;
  const [paged] = await selectPage(run, { ...values, seqs }, formsPerWord, ...shape);
  const [rows, doubtful] = paged!;
  return {
    ...fromJson(totals),
    rows: fromJson(rows).map((row) =>
      Object.assign(row, { terms: row.group === 'close' ? terms.close : terms.match }),
    ),
    doubtful: doubtful && fromJson(doubtful),
  };
}
