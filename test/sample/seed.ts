import { basename, dirname } from 'node:path';

import type { Database } from '@/db/connection/database';
import { openDatabase } from '@/db/open';
import { createProject, setCompleted } from '@/db/projects';
import { moveToTrash } from '@/db/trash';
import { closeConnections, sqliteHost } from '../node/sqlite';

import type { SampleProject } from './projects';

/** Saves projects through the app's own writes, all inside one transaction. */
export async function seed(database: Database, projects: SampleProject[]): Promise<void> {
  await database.write(async (session) => {
    const batch: Database = {
      ...database,
      read: (job) => job(session),
      write: (job) => job(session),
    };
    for (const [index, project] of projects.entries()) {
      const id = await createProject(batch, {
        name: project.name,
        clientName: project.clientName ?? null,
        categoryName: project.category ?? null,
        priority: project.priority ?? 'normal',
        deadline: project.deadline,
        notes: project.notes ?? '',
        reminderOffsetMin: project.reminderOffsetMin ?? null,
      }).catch((error: Error) => {
        throw new Error(`Project ${index + 1}: ${error.message}`, { cause: error });
      });
      if (project.completed) await setCompleted(batch, id, true);
      if (project.trashed) await moveToTrash(batch, id);
    }
  });
}

export async function createSeededFile(path: string, projects: SampleProject[]): Promise<Database> {
  sqliteHost.directory = dirname(path);
  await seed(await openDatabase(basename(path)), projects);
  // Opened afresh, as at a launch, so that the page cache holds only what is read from here on.
  closeConnections();
  return openDatabase(basename(path));
}
