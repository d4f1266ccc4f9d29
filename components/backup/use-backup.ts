import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { confirm } from '@/components/ui/confirm';
import { showSnackbar, withdrawUndos } from '@/components/ui/snackbar';
import { useBackupJobs } from '@/hooks/queries/use-backup-jobs';
import { openFile, saveFile } from '@/hooks/runtime/files';
import { useWithProgress } from '@/hooks/runtime/progress';
import { refuseIfTooLarge } from '@/libs/backup/decode';
import { describeNoChange, describePlan, describeResult } from '@/libs/backup/describe';
import { backupFileName } from '@/libs/backup/encode';
import { describeFailure } from '@/libs/refusal';

/** Why a job did nothing. It stays under the rows, since it can be too long for a snackbar. */
type Explanation = { tone: 'error' | 'warning'; text: string };

export function useBackup() {
  const navigation = useNavigation();
  const jobs = useBackupJobs();
  const withProgress = useWithProgress();
  const isBusy = useRef(false);
  const [explanation, setExplanation] = useState<Explanation | null>(null);

  function explain(tone: Explanation['tone'], text: string) {
    // The system's Back can leave Settings while the job runs.
    if (navigation.isFocused()) setExplanation({ tone, text });
    else showSnackbar(text);
  }

  async function backUp() {
    const bytes = await withProgress('Backing up', jobs.create);
    const outcome = await saveFile(backupFileName(new Date()), bytes);
    if (outcome === 'saved') showSnackbar('Backup saved');
  }

  async function restore() {
    const bytes = await openFile(refuseIfTooLarge);
    if (!bytes) return;
    const { backup, plan } = await withProgress('Checking the file', (onProgress) =>
      jobs.check(bytes, onProgress),
    );
    const message = describePlan(plan);
    if (!message) return explain('warning', describeNoChange(plan));

    const isAccepted = await confirm({
      title: 'Restore this backup?',
      message,
      acceptLabel: 'Restore',
      isDestructive: false,
    });
    if (!isAccepted) return;
    withdrawUndos();
    const done = await withProgress('Restoring', (onProgress) => jobs.restore(backup, onProgress));
    showSnackbar(describeResult(done));
  }

  async function attempt(job: () => Promise<void>, apology: string) {
    if (isBusy.current) return;
    isBusy.current = true;
    setExplanation(null);
    await job().catch((error: unknown) => explain('error', describeFailure(error, apology)));
    isBusy.current = false;
  }

  return {
    explanation,
    backUp: () =>
      void attempt(backUp, 'Could not back up. Check that there is free space, then try again.'),
    restore: () => void attempt(restore, 'Could not restore, and nothing was changed. Try again.'),
  };
}
