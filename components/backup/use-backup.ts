import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { confirm } from '@/components/ui/confirm';
import { showSnackbar, withdrawUndos } from '@/components/ui/snackbar';
import { createBackup } from '@/db/backup/create';
import { previewRestore, restoreBackup } from '@/db/backup/restore';
import { useWrite } from '@/hooks/queries/use-writes';
import { openFile, saveFile } from '@/hooks/runtime/files';
import { useServices } from '@/hooks/services';
import { useWithProgress } from '@/hooks/runtime/progress';
import { decodeBackup, refuseIfTooLarge } from '@/libs/backup/decode';
import { backupFileName } from '@/libs/backup/encode';
import { describeMerge } from '@/libs/backup/merge';
import { describeFailure } from '@/libs/refusal';

const NOTHING_NEW = 'Nothing to restore: the file holds nothing newer';

export function useBackup() {
  const { database, search } = useServices();
  const navigation = useNavigation();
  const writeBackup = useWrite(restoreBackup);
  const withProgress = useWithProgress();
  const isBusy = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function backUp() {
    const bytes = await withProgress('Backing up', (onProgress) =>
      createBackup(database, onProgress),
    );
    const outcome = await saveFile(backupFileName(new Date()), bytes);
    if (outcome === 'saved') showSnackbar('Backup saved');
  }

  async function restore() {
    const bytes = await openFile(refuseIfTooLarge);
    if (!bytes) return;
    const { backup, plan } = await withProgress('Checking the file', async (onProgress) => {
      const decoded = await decodeBackup(bytes, onProgress);
      return {
        backup: decoded,
        plan: describeMerge(await previewRestore(database, decoded), 'planned'),
      };
    });
    if (!plan) return showSnackbar(NOTHING_NEW);

    const isAccepted = await confirm({
      title: 'Restore this backup?',
      message: `${plan}. Nothing will be deleted.`,
      acceptLabel: 'Restore',
      isDestructive: false,
    });
    if (!isAccepted) return;
    withdrawUndos();
    const counts = await withProgress('Restoring', (onProgress) => writeBackup(backup, onProgress));
    showSnackbar(describeMerge(counts, 'done') ?? NOTHING_NEW);
    void search.prepare();
  }

  async function attempt(job: () => Promise<void>, apology: string) {
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(null);
    await job().catch((error: unknown) => {
      // The system's Back can leave Settings while the job runs.
      const tell = navigation.isFocused() ? setFailure : showSnackbar;
      tell(describeFailure(error, apology));
    });
    isBusy.current = false;
  }

  return {
    failure,
    backUp: () =>
      void attempt(backUp, 'Could not back up. Check that there is free space, then try again.'),
    restore: () => void attempt(restore, 'Could not restore, and nothing was changed. Try again.'),
  };
}
