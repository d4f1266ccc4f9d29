import { sql } from 'drizzle-orm';

import { reportError } from '@/libs/errors';
import { WordList } from '@/libs/search/word-list';

import { compiled } from '../connection/compiled';
import type { Database, Session } from '../connection/database';
import { fromJson, jsonArray, jsonObject, type Json } from '../connection/json';
import { projects } from '../schema';
import { everyProject } from './source';

// A slice is split into words in one go, and each costs a trip to SQLite's thread. So it is sized
// by how long the one before it took.
const SLICE_MS = 6;
const SLICE_BYTES = { least: 4000, most: 200_000 };
const LEAST_BYTES_PER_ROW = 100;
/** Revisions that lead nowhere are kept until they outnumber the rest by this many. */
const STALE_ALLOWANCE = 100;

type Revised = { revision: number; text: string };

const latestRevision = sql`select coalesce(max(${projects.revision}), 0) as latest from ${everyProject}`;
const selectLatest = compiled<Record<never, never>, [number]>(() => latestRevision);

const selectCountUpTo = compiled<{ revision: number }, [number]>(
  (value) => sql`
    select count(*) from ${everyProject} where ${projects.revision} <= ${value('revision')}`,
);

// Trash is included, since a restored project keeps its revision.
const selectSlice = compiled<
  { after: number; bytes: number; rows: number },
  [Json<Revised[]>, latest: number]
>((value) => {
  const revised = jsonObject<Revised>({ revision: projects.revision, text: projects.searchText });
  return sql`
    with sizes as (
      select ${projects.revision}, octet_length(${projects.searchText}) as bytes from ${everyProject}
      where ${projects.revision} > ${value('after')} order by ${projects.revision} 
      limit cast(${value('rows')} as integer)),
    offsets as (select revision, sum(bytes) over (order by revision) - bytes as bytes_before from sizes)
    select ${jsonArray(revised, sql`${projects.revision}`)} as slice, (${latestRevision})
    from ${everyProject}
    where ${projects.revision} > ${value('after')}
      and ${projects.revision} <= (select max(revision) from offsets where bytes_before < ${value('bytes')})`;
});

function nextSliceBytes(bytes: number, tookMs: number): number {
  const fitting = bytes * Math.min(SLICE_MS / tookMs, 2);
  return Math.max(SLICE_BYTES.least, Math.min(fitting, SLICE_BYTES.most));
}

/** Keeps a word list in step with the database, by reading the revisions that it has not seen. */
export function keepWordList(database: Database) {
  let list = new WordList();
  let lastRead = 0;
  let isBuilt = false;
  let sliceBytes = SLICE_BYTES.least;
  let catchingUp: Promise<void> | null = null;

  /** Reads one slice at most, and returns whether the list is then up to date. */
  async function advance({ run }: Session): Promise<boolean> {
    if (isBuilt) {
      const [latest] = (await selectLatest(run, {}))[0]!;
      if (lastRead >= latest) return true;
      const [current] = (await selectCountUpTo(run, { revision: lastRead }))[0]!;
      if (list.size - current > current + STALE_ALLOWANCE) {
        list = new WordList();
        lastRead = 0;
      }
    }
    const values = { after: lastRead, bytes: sliceBytes, rows: sliceBytes / LEAST_BYTES_PER_ROW };
    const [slice, latest] = (await selectSlice(run, values))[0]!;
    const start = performance.now();
    for (const { revision, text } of fromJson(slice)) {
      list.add(revision, text);
      lastRead = revision;
    }
    isBuilt = lastRead >= latest;
    sliceBytes = isBuilt
      ? SLICE_BYTES.least
      : nextSliceBytes(sliceBytes, performance.now() - start);
    return isBuilt;
  }

  /** Runs `job` once the list has caught up. Other reads and writes take turns meanwhile. */
  async function whenReady<Result>(job: (session: Session, list: WordList) => Promise<Result>) {
    for (;;) {
      const done = await database.read(
        async (session) => (await advance(session)) && { result: await job(session, list) },
      );
      if (done) return done.result;
    }
  }

  /** Calls that overlap share one run. Never rejects. */
  function catchUp(): Promise<void> {
    return (catchingUp ??= whenReady(async () => {})
      .catch(reportError)
      .finally(() => (catchingUp = null)));
  }

  /** The list as of this session, or null if that would be a wait. Once begun, it then catches up. */
  async function ifReady(session: Session): Promise<WordList | null> {
    if (isBuilt && (await advance(session))) return list;
    if (lastRead > 0) void catchUp();
    return null;
  }

  return { whenReady, catchUp, ifReady };
}
