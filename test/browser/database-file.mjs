// Puts a database into the browser's storage from outside, so the app ships no seeding code.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { bundle } from '../node/bundle.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'deadlines-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
const seeding = await import(
  pathToFileURL(await bundle('test/browser/seed-entry.ts', scratch)).href
);
let files = 0;

export const { sampleProjects } = seeding;

/** The bytes of a database holding `projects`, after any statements in `sql` have run on it. */
export async function buildDatabase(projects, sql = []) {
  const path = join(scratch, `${files++}.db`);
  const database = await seeding.createSeededFile(path, projects);
  for (const statement of [sql].flat()) await database.write(({ run }) => run(statement, []));
  seeding.closeConnections();
  return readFileSync(path);
}

/** Replaces the app's database, leaving `page` on a blank page of the app's origin. */
export async function installDatabase(page, bytes) {
  await page.goto('/');
  await page.getByTestId('tile-total').waitFor();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unroute('**/blank');
  const CHUNK = 8_000_000;
  for (let start = 0; start < bytes.length; start += CHUNK) {
    const chunk = bytes.subarray(start, start + CHUNK).toString('base64');
    await page.evaluate(writeChunk, { start, chunk });
  }
}

/** Whether `text` is anywhere in the database's files, free pages included. */
export function storageHolds(page, text) {
  return page.evaluate(async (wanted) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return false;
  }, text);
}

// expo-sqlite keeps a pool of files, each opening with a header that holds its database's path.
async function writeChunk({ start, chunk }) {
  const HEADER_BYTES = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const header = await (await handle.getFile()).slice(0, 512).text();
    if (!header.includes('deadlines.db\0')) continue;
    const open = (tries) =>
      handle.createWritable({ keepExistingData: true }).catch(async (error) => {
        if (tries === 0) throw error;
        // The app's worker lets go of the file a moment after its page has closed.
        await new Promise((resolve) => setTimeout(resolve, 50));
        return open(tries - 1);
      });
    const writable = await open(100);
    await writable.truncate(HEADER_BYTES + start);
    await writable.write({
      type: 'write',
      position: HEADER_BYTES + start,
      data: Uint8Array.fromBase64(chunk),
    });
    return writable.close();
  }
  throw new Error('The app has not created its database');
}
