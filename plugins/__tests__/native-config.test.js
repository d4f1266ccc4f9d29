// Generates the native projects as a release build would, and reads what they declare.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

import packageJson from '../../package.json';

const root = join(__dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'deadlines-'));
const read = (pattern) => readFileSync(join(copy, globSync(pattern, { cwd: copy })[0]), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'assets', 'plugins'])
    cpSync(join(root, name), join(copy, name), { recursive: true });
  writeFileSync(join(copy, 'package.json'), JSON.stringify({ ...packageJson, version: '2.13.4' }));
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    NODE_ENV: 'production',
  };
  const prebuild = [
    join(root, 'node_modules/expo/bin/cli'),
    'prebuild',
    '--no-install',
    '--platform',
    Platform.OS,
  ];
  execFileSync(process.execPath, prebuild, { cwd: copy, env, stdio: 'pipe' });
});
afterAll(() => rmSync(copy, { recursive: true }));

function permissionsIn(manifest) {
  const tags = manifest.match(/<uses-permission\b[^>]*>/g) ?? [];
  const namesOf = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1]);
  return { kept: namesOf(false), removed: namesOf(true) };
}

if (Platform.OS === 'android') {
  const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);

  test('a release build asks only for what reminders and haptics use', () => {
    const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
      cwd: root,
    });
    const fromLibraries = libraries.flatMap(
      (path) => permissionsIn(readFileSync(join(root, path), 'utf8')).kept,
    );
    const { kept, removed } = permissionsIn(manifest('main'));
    const merged = new Set([...kept, ...fromLibraries].filter((name) => !removed.includes(name)));
    expect([...merged].sort()).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(removed).toEqual(
      expect.arrayContaining(['INTERNET', 'com.google.android.c2dm.permission.RECEIVE']),
    );
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', (variant) => {
    expect(permissionsIn(manifest(variant)).kept).toContain('INTERNET');
  });

  test('there is no cloud backup, and the splash is black', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
    expect(read('android/app/src/main/res/values/colors.xml')).toContain(
      '"splashscreen_background">#000000',
    );
  });

  test('the build number follows the version', () => {
    expect(read('android/app/build.gradle')).toMatch(/versionCode\W+2013004\b/);
  });
} else {
  test('the build number follows the version', () => {
    expect(read('ios/*/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>2\.13\.4</);
  });

  test('there is no push entitlement or background mode, and the app is dark from launch', () => {
    expect(read('ios/*/*.entitlements')).not.toContain('aps-environment');
    expect(read('ios/*/Info.plist')).not.toContain('UIBackgroundModes');
    expect(read('ios/*/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Dark/);
  });
}
