import { sql } from 'drizzle-orm';

import { reportError } from '@/libs/errors';
import { PROMINENT_FIELDS } from '@/libs/search/fields';
import { WordList, type ListedText } from '@/libs/search/word-list';

import { compiled } from '../connection/compiled';
import type { Database, Session } from '../connection/database';
import { fromJson, jsonArray, jsonObject, type Json } from '../connection/json';
import { projects } from '../schema';
import { countTextWrites } from './indexing';
import { literal } from './scores';
import { everyProject } from './source';
import { prominentText as prominent } from './terms';

// A slice holds the JS thread while it is split into words, and each costs a trip to SQLite's. So
// they are small enough for a frame, unless a guess is waiting for the last of them.
const SLICE_BYTES = { unhurried: 16_000, awaited: 320_000 };
const LEAST_BYTES_PER_ROW = 100;
/** Revisions that lead nowhere are kept until they outnumber the rest by this many. */
const STALE_ALLOWANCE = 100;

type Revised = ListedText & { revision: number };

const latestRevision = sql`select coalesce(max(${projects.revision}), 0) as latest from ${everyProject}`;

const selectCountUpTo = compiled<{ revision: number }, [number]>(
  (value) => sql`
    select count(*) from ${everyProject} where ${projects.revision} <= ${value('revision')}`,
);

// The index has the notes only at the end of all the text, after a line break for each other field.
const notes = sql`substr(${projects.searchText},
  length(${prominent}) + ${literal(PROMINENT_FIELDS.length + 1)})`;

// Trash is included, since a restored project keeps its revision.
const selectSlice = compiled<
  { after: number; bytes: number; rows: number },
  [Json<Revised[]>, latest: number],
  [withNotes: boolean]
>((value, withNotes) => {
  const { revision, searchText } = projects;
  const revised = jsonObject<Revised>({
    revision,
    prominent,
    notes: withNotes ? notes : sql`null`,
  });
  return sql`
    with sizes as (
      select ${revision}, octet_length(${withNotes ? searchText : prominent}) as bytes
      from ${everyProject} where ${revision} > ${value('after')}
      order by ${revision} limit cast(${value('rows')} as integer)),
    offsets as (select revision, sum(bytes) over (order by revision) - bytes as bytes_before from sizes)
    select ${jsonArray(revised, sql`${revision}`)} as slice, (${latestRevision})
    from ${everyProject}
    where ${revision} > ${value('after')}
      and ${revision} <= (select max(revision) from offsets where bytes_before < ${value('bytes')})`;
});

/** Keeps a word list in step with the database, by reading the revisions that it has not seen. */
export function keepWordList(database: Database) {
  let list = new WordList();
  let lastRead = 0;
  let isBuilt = false;
  let writesSeen = 0;
  let catchingUp: Promise<void> | null = null;
  let lastSlice: Revised[] = [];

  function addLastSlice() {
    for (const revised of lastSlice.splice(0)) list.add(revised.revision, revised);
  }

  /** Reads one slice at most, and returns whether the list is then up to date. */
  async function advance({ run }: Session, bytes: number): Promise<boolean> {
    if (isBuilt) {
      if (writesSeen === countTextWrites()) return true;
      const [current] = (await selectCountUpTo(run, { revision: lastRead }))[0]!;
      if (list.size - current > current + STALE_ALLOWANCE) {
        list = new WordList();
        lastRead = 0;
      }
    }
    const values = { after: lastRead, bytes, rows: bytes / LEAST_BYTES_PER_ROW };
    const reading = selectSlice(run, values, list.takesNotes);
    addLastSlice(); // While SQLite's thread reads the next.
    const [slice, latest] = (await reading)[0]!;
    lastSlice = fromJson(slice);
    lastRead = lastSlice.at(-1)?.revision ?? lastRead;
    writesSeen = countTextWrites();
    isBuilt = lastRead >= latest;
    if (isBuilt) addLastSlice();
    return isBuilt;
  }

  /** Runs `job` once the list has caught up. Other reads and writes take turns meanwhile. */
  async function whenReady<Result>(
    job: (session: Session, list: WordList) => Promise<Result>,
    sliceBytes = SLICE_BYTES.awaited,
  ) {
    for (;;) {
      const done = await database.read(
        async (session) =>
          (await advance(session, sliceBytes)) && { result: await job(session, list) },
      );
      if (done) return done.result;
    }
  }

  /** Calls that overlap share one run. Never rejects. */
  function catchUp(): Promise<void> {
    return (catchingUp ??= whenReady(async () => {}, SLICE_BYTES.unhurried)
      .catch(reportError)
      .finally(() => (catchingUp = null)));
  }

  /** The list as of this session, or null if that would be a wait. Once begun, it then catches up. */
  async function ifReady(session: Session): Promise<WordList | null> {
    if (isBuilt && (await advance(session, SLICE_BYTES.unhurried))) return list;
    if (lastRead > 0) void catchUp();
    return null;
  }

  return { whenReady, catchUp, ifReady };
}
