// Does one of these jobs on a database, but is killed after the given statement.
import { readFileSync } from 'node:fs';

import { restoreBackup } from '@/db/backup/restore';
import { openDatabase } from '@/db/open';
import { createProject } from '@/db/projects';
import { decodeBackup } from '@/libs/backup/decode';

import { sqliteHost } from './sqlite';

const [job, directory = '.', lastStatement] = process.argv.slice(2);

function startCounting() {
  let statements = 0;
  sqliteHost.around = (_, execute) => {
    const result = execute();
    // With no cache to hold them, uncommitted pages reach the file, as they do in a large write.
    sqliteHost.connections.forEach((connection) => connection.exec('pragma cache_size = 0'));
    if (++statements === Number(lastStatement)) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}

const JOBS = {
  async migrateAndSave() {
    startCounting();
    const database = await openDatabase();
    for (const name of ['First', 'Second']) {
      await createProject(database, {
        name,
        clientName: null,
        categoryName: name,
        priority: 'normal',
        deadline: '2027-03-06T12:00:00Z',
        notes: '😀'.repeat(5000),
        reminderOffsetMin: null,
      });
    }
  },

  async restoreFromInput() {
    const database = await openDatabase();
    startCounting();
    await restoreBackup(database, await decodeBackup(readFileSync(0)));
  },
};

sqliteHost.directory = directory;
await JOBS[job as keyof typeof JOBS]();
