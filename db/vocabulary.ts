import { sql } from 'drizzle-orm';

import { Vocabulary, WordSource } from '@/libs/search/vocabulary';

import type { Database } from './connection/database';
import { untrashed } from './filters';
import { projects } from './schema';
import { compiled } from './connection/compiled';

// A slice is split into words in one go, so its size bounds how long the JS thread is held.
const SLICE_BYTES = 16_000;
const SLICE_ROWS = 100;

type Slice = [lastSeq: number | null, namesAndClients: string, categories: string, notes: string];

const selectSlice = compiled<Record<string, unknown>, Slice, []>(
  () => sql`
    select max(${projects.seq}),
      group_concat(replace(${projects.markedName}, char(1), '') || ' ' || ${projects.foldedClient}),
      group_concat(${projects.foldedCategory}),
      group_concat(${projects.foldedNotes})
    from ${projects}
    where ${projects.seq} in (
      select seq from (
        select seq, sum(bytes) over (order by seq) - bytes as bytes_before from (
          select ${projects.seq}, octet_length(${projects.foldedNotes}) as bytes
          from ${projects} not indexed
          where ${untrashed} and ${projects.seq} > ${sql.placeholder('after')}
          order by ${projects.seq} limit ${SLICE_ROWS}))
      where bytes_before < ${SLICE_BYTES})`,
);

async function buildVocabulary(database: Database): Promise<Vocabulary> {
  const vocabulary = new Vocabulary();
  for (let after = 0; ;) {
    const [slice] = await database.read(({ run }) => selectSlice(run, { after }));
    if (!slice || slice[0] === null) return vocabulary;
    vocabulary.add(slice[1], WordSource.nameOrClient);
    vocabulary.add(slice[2], WordSource.category);
    vocabulary.add(slice[3], WordSource.notes);
    after = slice[0];
  }
}

export type VocabularyCache = { get(): Promise<Vocabulary>; forget(): void };

/** Builds the word list on first need, and again on the first need after `forget`. */
export function cacheVocabulary(database: Database): VocabularyCache {
  let building: Promise<Vocabulary> | undefined;
  const forget = () => {
    building = undefined;
  };
  return {
    forget,
    get: () =>
      (building ??= buildVocabulary(database).catch((error: unknown) => {
        forget();
        throw error;
      })),
  };
}
