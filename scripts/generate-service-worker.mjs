// Usage: node scripts/generate-service-worker.mjs DIRECTORY
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

const [directory] = process.argv.slice(2);

/** While a build is being copied to it, a server answers a missing file with index.html. That must not be kept. */
function withIntegrity(entry) {
  const digest = hash('sha256', readFileSync(join(directory, entry.url)), 'base64');
  return { ...entry, integrity: `sha256-${digest}` };
}

const { count, size, warnings } = await generateSW({
  globDirectory: directory,
  swDest: join(directory, 'service-worker.js'),
  globPatterns: ['**/*'],
  // By default Workbox leaves out node_modules, where Expo puts the fonts and WebAssembly.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  // A file with a hash in its name can come from the HTTP cache, where the page has just put it.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
  navigateFallback: 'index.html',
  // Every page, the first included, keeps its build until it closes.
  clientsClaim: true,
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// Workbox only warns of a file that it left out, and the app would then not open offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);
