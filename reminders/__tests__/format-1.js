import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { phone } from '@/test/fakes/phone';
import { sqliteHost } from '@/test/node/sqlite';

/** Leaves the database and the phone as version 1.0 would, with `projects`. Returns their ids. */
export function installVersion1(projects, { remindersEnabled = true } = {}) {
  const path = join(sqliteHost.directory, 'deadlines.db');
  copyFileSync(join(__dirname, '../../test/fixtures/format-1.db'), path);
  const file = new DatabaseSync(path);
  file.exec(`pragma synchronous = off; delete from projects;
    update settings set reminders_enabled = ${remindersEnabled}`);
  const insert = file.prepare(`
    insert into projects values (null, ?, ?, null, null, 'normal', ?, ?, ?, null, null,
      '2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z', 0, 0, 0, 0, 0, 0, 0, 0, '', '', '', '', '')`);

  phone.permission = 'granted';
  const channelId = phone.isAndroid ? 'deadlines' : undefined;
  if (channelId) phone.createChannel(channelId, {});
  const ids = projects.map(({ name, deadline, reminderOffsetMin }) => {
    const id = randomUUID();
    const date = Date.parse(deadline) - reminderOffsetMin * 60_000;
    const isSet = remindersEnabled && reminderOffsetMin !== null && date > Date.now();
    const identifier = isSet ? `${id}_${date}_text` : null;
    if (isSet) phone.add({ identifier, content: { title: name }, trigger: { date, channelId } });
    insert.run(id, name, deadline, reminderOffsetMin, identifier);
    return id;
  });
  file.close();
  return ids;
}
