// Bundles code that uses the app's data layer so that plain Node can run it on real SQLite.
import { join, parse } from 'node:path';

import { build } from 'esbuild';

const root = join(import.meta.dirname, '../..');

const STAND_INS = {
  'react-native': "export const Platform = { OS: 'node' };",
  'expo-crypto': "export { randomUUID } from 'node:crypto';",
  './SQLiteDevToolsClient': `export const registerDatabaseForDevToolsAsync = () => {};
    export const unregisterDatabaseForDevToolsAsync = () => {};`,
};

const deviceEdge = {
  name: 'device-edge',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^expo-sqlite$/ }, () => ({
      path: join(root, 'node_modules/expo-sqlite/src/SQLiteDatabase.ts'),
    }));
    onResolve({ filter: /^\.\/ExpoSQLite$/ }, () => ({ path: join(root, 'test/node/sqlite.ts') }));
    onResolve({ filter: /./ }, ({ path }) =>
      path in STAND_INS ? { path, namespace: 'stand-in' } : null,
    );
    onLoad({ filter: /./, namespace: 'stand-in' }, ({ path }) => ({ contents: STAND_INS[path] }));
  },
};

/** Returns the path of the bundle. */
export async function bundle(entry, directory = join(root, 'build/node')) {
  const outfile = join(directory, `${parse(entry).name}.mjs`);
  await build({
    entryPoints: [join(root, entry)],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    mainFields: ['module', 'main'],
    loader: { '.sql': 'text' },
    plugins: [deviceEdge],
    logLevel: 'error',
  });
  return outfile;
}
