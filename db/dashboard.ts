import { sql } from 'drizzle-orm';

import type { Counts, ProjectSummary } from '@/libs/project';

import { compiled } from './connection/compiled';
import type { Database } from './connection/database';
import { fromJson, jsonObject, type Json } from './connection/json';
import { countsColumn, currentTime, untrashed, upcoming, type Now } from './filters';
import { projects } from './schema';
import { summaryFields } from './summaries';

const DUE_SOON_ROWS = 5;

const selectCounts = compiled<Now, [Json<Counts>]>(
  () => sql`select ${countsColumn} from ${projects} where ${untrashed}`,
);

const selectDueSoon = compiled<Now, [Json<ProjectSummary>]>(
  () => sql`
    select ${jsonObject<ProjectSummary>(summaryFields)} from ${projects}
    where ${untrashed} and ${upcoming}
    order by ${projects.deadline}, ${projects.seq} limit ${DUE_SOON_ROWS}`,
);

export function readDashboard(database: Database) {
  return database.read(async ({ run }) => {
    const time = currentTime();
    const [counts] = await selectCounts(run, time);
    const dueSoon = await selectDueSoon(run, time);
    return { counts: fromJson(counts![0]), dueSoon: dueSoon.map(([row]) => fromJson(row)) };
  });
}
