import { createBackup } from '@/db/backup/create';
import { previewRestore, restoreBackup } from '@/db/backup/restore';
import { decodeBackup } from '@/libs/backup/decode';
import type { Backup } from '@/libs/backup/format';
import { splitProgress, type OnProgress } from '@/libs/progress';

import { useServices } from '../services';
import { useWrite } from './use-writes';

const DECODING_SHARE = 0.8;

export function useBackupJobs() {
  const { database, search } = useServices();
  const restore = useWrite(restoreBackup);

  return {
    create: (onProgress: OnProgress) => createBackup(database, onProgress),

    /** Reads a file, and tells what restoring it would do. */
    async check(bytes: Uint8Array, onProgress: OnProgress) {
      const [onDecoding, onComparing] = splitProgress(onProgress, DECODING_SHARE);
      const backup = await decodeBackup(bytes, onDecoding);
      return { backup, plan: await previewRestore(database, backup, onComparing) };
    },

    async restore(backup: Backup, onProgress: OnProgress) {
      const plan = await restore(backup, onProgress);
      void search.prepare();
      return plan;
    },
  };
}
