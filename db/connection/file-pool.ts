// In a browser, expo-sqlite lends SQLite its files from a pool. Each starts with the path that it
// stands for, or with NUL while it is spare.
const POOL_DIRECTORY = 'expo-sqlite';
const PATH_BYTES = 512;

/** The database and its journal. Temporary tables stay in memory. */
const FILES_NEEDED = 2;

async function pathOf(pool: FileSystemDirectoryHandle, entry: string): Promise<string> {
  const file = await (await pool.getFileHandle(entry)).getFile();
  return (await file.slice(0, PATH_BYTES).text()).split('\0')[0] ?? '';
}

/**
 * Leaves the pool exactly the files that the database needs. With fewer it cannot open, and
 * expo-sqlite refills only an empty pool. With more, the journal takes each in turn, and Chromium
 * keeps the room that each once used: a failed `VACUUM` would leave none for the next save.
 */
export async function fitPool(databaseName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });

  const spares: string[] = [];
  let sparesNeeded = FILES_NEEDED;
  for await (const entry of pool.keys()) {
    const path = await pathOf(pool, entry);
    if (path === '') spares.push(entry);
    else if (path.includes(`/${databaseName}`)) sparesNeeded--;
  }

  for (const entry of spares.slice(sparesNeeded)) await pool.removeEntry(entry);
  for (let count = spares.length; count < sparesNeeded; count++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
