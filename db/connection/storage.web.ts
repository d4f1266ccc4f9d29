import { reportError } from '@/libs/errors';
import { OpenElsewhereError } from '@/libs/storage-problem';

import { fitPool } from './file-pool';

const LOCK = 'deadlines-database';
/** A page that was just left or reloaded takes a moment to let go. */
const LOCK_PATIENCE_MS = 1000;

let holdsLock = false;

/**
 * Holds a lock for the life of the page. A page in the back/forward cache would go on holding the
 * database's files, but no browser keeps one there whose lock another page wants.
 */
function takeLock(): Promise<void> {
  const signal = AbortSignal.timeout(LOCK_PATIENCE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, { signal }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch((cause: unknown) =>
        reject(signal.aborted ? new OpenElsewhereError('The lock is taken', { cause }) : cause),
      );
  });
}

/** Makes the browser's storage this tab's alone, and fit to open. */
export async function claimStorage(databaseName: string): Promise<void> {
  if (!isSecureContext) throw new Error('Storage needs HTTPS or localhost');
  if (!holdsLock) await takeLock();
  await fitPool(databaseName).catch((cause: Error) => {
    // A tab that still runs version 1.0 holds the files, and no lock.
    const isHeld = cause.name === 'NoModificationAllowedError';
    throw isHeld ? new OpenElsewhereError('The files are in use', { cause }) : cause;
  });
  // Without this, a browser that runs short of space may evict the database. Not all offer it.
  navigator.storage.persist?.().catch(reportError);
}

/** A full disk throws straight through SQLite, which is left in the middle of its work. */
export const FAILED_WRITE_BREAKS_CONNECTION: boolean = true;
