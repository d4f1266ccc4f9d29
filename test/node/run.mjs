// Usage: node test/node/run.mjs ENTRY [arguments]
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bundle } from './bundle.mjs';

const [entry, ...args] = process.argv.slice(2);
const directory = mkdtempSync(join(tmpdir(), 'deadlines-'));
// Phones have no JIT, so neither does this.
const flags = ['--jitless', '--no-warnings'];
const { status } = spawnSync(
  process.execPath,
  [...flags, await bundle(entry, directory), ...args],
  {
    stdio: 'inherit',
    env: { ...process.env, SCRATCH_DIRECTORY: directory },
  },
);
rmSync(directory, { recursive: true });
process.exit(status ?? 1);
