import { reportError } from '@/libs/errors';

import type { Database, Session } from './connection/database';
import { settings } from './schema';

/** Call inside the transaction that deletes, so that no crash can forget the wipe. */
export async function markWipePending({ orm }: Session): Promise<void> {
  await orm.update(settings).set({ wipePending: true });
}

/**
 * Rewrites the file, since `secure_delete` wipes a row but not the copies left in pages that it
 * once moved out of. Never rejects: with no room for the rewrite, the wipe stays pending.
 */
export function wipeIfPending(database: Database): Promise<void> {
  return database
    .maintain(async ({ orm, run }) => {
      const row = await orm.select({ isPending: settings.wipePending }).from(settings).get();
      if (!row?.isPending) return;
      await run('vacuum', []);
      await orm.update(settings).set({ wipePending: false });
    })
    .catch(reportError);
}
