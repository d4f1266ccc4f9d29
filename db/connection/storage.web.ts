import { reportError } from '@/libs/errors';

import { OpenElsewhereError } from './problems';

const LOCK = 'deadlines-database';
/** A page that was just left or reloaded takes a moment to let go. */
const LOCK_PATIENCE_MS = 1000;

/** Where expo-sqlite keeps the files that it lends to SQLite, and how many it makes. */
const POOL = { directory: 'expo-sqlite', size: 6 };

let holdsLock = false;

/**
 * Holds a lock for the life of the page. That also keeps the page out of the back/forward cache,
 * where it would go on holding the database's files.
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

/** expo-sqlite fills only an empty pool, so one that ran out of space half made would never open. */
async function fillPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL.directory, { create: true });
  const names: string[] = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 0) return;
  for (let size = names.length; size < POOL.size; size++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/** Makes the browser's storage this tab's alone, and fit to open. */
export async function claimStorage(): Promise<void> {
  if (!isSecureContext) throw new Error('Storage needs HTTPS or localhost');
  if (!holdsLock) await takeLock();
  await fillPool();
  // Without this, a browser that runs short of space may evict the database. Not all offer it.
  navigator.storage.persist?.().catch(reportError);
}

/** A full disk throws straight through SQLite, which is left in the middle of its work. */
export const FAILED_WRITE_BREAKS_CONNECTION: boolean = true;
