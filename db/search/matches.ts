import { sql, type SQL } from 'drizzle-orm';

import type { ListedProject, ListView } from '@/libs/listing';
import { findCandidates } from '@/libs/search/candidates';
import { splitPhrase } from '@/libs/search/query';
import { singularsOf } from '@/libs/search/singular';
import type { Holders, WordList } from '@/libs/search/word-list';

import { compiled, placeholders } from '../connection/compiled';
import type { Session } from '../connection/database';
import { fromJson, jsonArray, jsonObject, toJson, type Json } from '../connection/json';
import { untrashed } from '../filters';
import { listValues, SORT_COLUMNS, type ListValues } from '../lists';
import { projects } from '../schema';
import { summaryFields, type Page } from '../summaries';
import { matchedNotes, NO_HITS, shapeOf, viewOfHits, type Totals, type ViewShape } from './hits';
import {
  BEST_MATCH,
  completedWeight,
  isClose,
  isOnlyInNotes,
  literal,
  score,
  scoreOf,
  weakHits,
  WEIGHT,
} from './ranks';
import { everyProject, projectsAt } from './source';
import {
  anywhere,
  asWholeWord,
  holds,
  startsWord,
  termColumns,
  type Term,
  type TermSql,
} from './terms';

type Values = ListValues &
  Term & {
    /** Each word of the phrase, followed by its singulars. */
    words: Json<Term[][]>;
    candidates: Json<Holders | null>;
  };

type Row = Omit<ListedProject, 'terms'>;

type Found = Totals & {
  /** If every hit has some word only inside another, their revisions. Otherwise null. */
  doubtful: Holders | null;
};

const value = placeholders<Values>();
const phrase: TermSql = value;
const notesOfPhrase = sql`case when ${isOnlyInNotes(sql`${score} - ${completedWeight}`)}
  then ${matchedNotes(phrase('text'))} end`;

/** A lone word with no singular can have no close matches. */
const PHRASE_ALONE = {
  tables: sql``,
  isHit: holds(phrase),
  score: scoreOf(phrase),
  isSure: sql`true`,
  matchedNotes: notesOfPhrase,
};

function phraseOrWords(formsPerWord: number): typeof PHRASE_ALONE {
  const { columns, terms: forms } = termColumns(sql`value`, formsPerWord);
  const everyWord = (test: (form: TermSql) => SQL) =>
    sql`not exists (select 1 from words where not (${sql.join(forms.map(test), sql` or `)}))`;
  const wordScore = forms.map(scoreOf).reduce((best, next) => sql`min(${best}, ${next})`);
  const formCases = forms.map((form) => sql`when ${holds(form)} then ${form('text')}`);
  const heldForm = sql`case ${sql.join(formCases, sql` `)} end`;
  return {
    tables: sql`words as materialized (
      select key as place, ${columns} from json_each(${value('words')})),`,
    isHit: everyWord(holds),
    score: sql`case when ${holds(phrase)} then ${scoreOf(phrase)}
      else ${literal(WEIGHT.closeMatch)} + (select sum(${wordScore}) from words) end`,
    isSure: sql`not ${isClose} or ${everyWord(startsWord)}`,
    matchedNotes: sql`case when not ${isClose} then ${notesOfPhrase} when ${weakHits} then json((
      select ${matchedNotes(heldForm)} from words where ${isOnlyInNotes(wordScore)}
      order by place limit 1)) end`,
  };
}

type Shape = [formsPerWord: number, isNarrowed: boolean, ...ViewShape];

const selectMatches = compiled<Values, [Json<Found>, Json<Row[]>], Shape>(
  (_, formsPerWord, isNarrowed, filter, order, hasCategory) => {
    const rule = formsPerWord === 0 ? PHRASE_ALONE : phraseOrWords(formsPerWord);
    const view = viewOfHits(filter, order, hasCategory);
    const sortKeys = order === 'best' ? BEST_MATCH : sql`${isClose}, ${SORT_COLUMNS[order]}`;
    const row = jsonObject<Row>({
      ...summaryFields,
      group: sql`case when ${isClose} then 'close' else 'match' end`,
      matchedNotes: rule.matchedNotes,
    });
    const hitProjects = sql`hits cross join ${projects} on ${projects.seq} = hits.seq`;
    const found = jsonObject<Found>({
      ...view.totals,
      doubtful: sql`case when not exists (select 1 from ${hitProjects} where ${rule.isSure})
        then json((select json_group_array(${projects.revision}) from ${hitProjects})) end`,
    });
    return sql`
      with ${rule.tables} hits as materialized (
        select ${view.columns(rule.score)}
        from ${isNarrowed ? projectsAt(value('candidates')) : everyProject}
        where ${untrashed} and ${rule.isHit})
      select ${found} as found,
        (select ${jsonArray(row, sortKeys)} from ${view.stretch(sortKeys)}) as page`;
  },
);

/** The matches and close matches. Without a word list, every project's text is read. */
export async function readMatches(
  { run }: Session,
  list: WordList | null,
  view: ListView,
  page: Page,
): Promise<Found & { rows: ListedProject[] }> {
  const typedWords = splitPhrase(view.phrase);
  const candidates = list && findCandidates(list, typedWords);
  if (candidates?.length === 0) return { ...NO_HITS, rows: [], doubtful: [] };

  const words = typedWords.map((word) => [anywhere(word), ...singularsOf(word).map(asWholeWord)]);
  const terms = { match: [view.phrase], close: words.flat().map(({ text }) => text) };
  const hasCloseMatches = terms.close.some((text) => text !== view.phrase);
  const formsPerWord = hasCloseMatches ? Math.max(...words.map(({ length }) => length)) : 0;
  const values = {
    ...listValues(view, page),
    ...anywhere(view.phrase),
    words: toJson(words),
    candidates: toJson(candidates),
  };
  const [result] = await selectMatches(run, values, formsPerWord, !!candidates, ...shapeOf(view));
  const found = fromJson(result![0]);
  const rows = fromJson(result![1]).map((row) =>
    Object.assign(row, { terms: row.group === 'close' ? terms.close : terms.match }),
  );
  return { ...found, rows };
}
