import { decideReminderTime } from '@/libs/reminder-time';

import type { RunSql } from '../connection/statements';

type Row = [seq: number, deadline: string, reminderOffsetMin: number];

/** Format 2: decides each reminder that is still ahead as if it were saved now. */
export async function decideFutureReminders(run: RunSql): Promise<void> {
  const now = Date.now();
  const rows = await run(
    'select seq, deadline, reminder_offset_min from projects where remind_at > ?',
    [now],
  );
  const times = (rows as Row[]).map(([seq, deadline, reminderOffsetMin]) => [
    seq,
    decideReminderTime({ deadline, reminderOffsetMin }, now),
  ]);
  await run(
    'update projects set remind_at = value ->> 1 from json_each(?) where seq = value ->> 0',
    [JSON.stringify(times)],
  );
}
