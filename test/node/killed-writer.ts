// Migrates a new database and saves two projects, but is killed after the given statement.
import { openDatabase } from '@/db/connection/database';
import { createProject } from '@/db/projects';

import { sqliteHost } from './sqlite';

const [directory = '.', lastStatement] = process.argv.slice(2);
let statements = 0;

sqliteHost.directory = directory;
sqliteHost.around = (_, execute) => {
  const result = execute();
  // With no cache to hold them, uncommitted pages reach the file, as they do in a large write.
  sqliteHost.connections.forEach((connection) => connection.exec('pragma cache_size = 0'));
  if (++statements === Number(lastStatement)) process.kill(process.pid, 'SIGKILL');
  return result;
};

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
