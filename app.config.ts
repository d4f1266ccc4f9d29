import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.deadlinetracker';
const BLACK = '#000000';

/** Android wants a whole number that rises with each version: 1.2.3 is 1002003. */
const versionCode = version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);

/** What the template and the libraries' own manifests add, and the app does not use. */
const UNUSED_PERMISSIONS = [
  // The template and expo-file-system
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging, which expo-notifications links for push
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // The install referrer, which expo-application links
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications links for icon badges
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Deadlines',
  slug: 'deadline-tracker',
  scheme: 'deadlines',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: version },
  android: {
    package: APP_ID,
    versionCode,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', themeColor: BLACK },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    // Routes fetched on demand would fail in a browser that has since gone offline.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BLACK },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#0A84FF',
        enableRemoteNotifications: false,
      },
    ],
    './plugins/with-metro-access-in-debug',
  ],
};

export default config;
