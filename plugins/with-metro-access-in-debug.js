const { join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';

/**
 * The main manifest blocks INTERNET, so a release build lacks it by default.
 * Debug builds load their code from Metro, and get it back in their own manifests.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const root = project.modRequest.platformProjectRoot;
        const path = join(root, 'app/src', variant, 'AndroidManifest.xml');
        const file = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        const others = (file.manifest['uses-permission'] ?? []).filter(
          ({ $ }) => $['android:name'] !== INTERNET,
        );
        file.manifest['uses-permission'] = [
          ...others,
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, file);
      }
      return project;
    },
  ]);
