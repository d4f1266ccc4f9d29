// Only the device's edge is faked: SQLite's native half, notifications, pickers and measuring.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { phone } from './fakes/phone';
import { closeConnections, sqliteHost } from './node/sqlite';
import { listenToConsole, noise, reports } from './reports';
import { travelTo } from './time-zone';

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./node/sqlite'));
// It would dial Metro, and hang.
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-notifications', () => require('./fakes/expo-notifications'));
// jest-expo poses as Expo Go; these tests are about the built app.
jest.mock('../node_modules/expo/build/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: require('./fakes/phone').phone.uses24Hours }],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's test library forces this mock, which lacks much of the real module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
require('@shopify/flash-list/jestSetup');

const { around } = sqliteHost;
listenToConsole();

beforeEach(() => {
  sqliteHost.directory = mkdtempSync(join(tmpdir(), 'deadlines-'));
  sqliteHost.around = around;
  phone.reset();
  reports.length = 0;
});

afterEach(() => {
  travelTo(process.env.TZ);
  closeConnections();
  rmSync(sqliteHost.directory, { recursive: true });
  expect(noise.splice(0)).toEqual([]);
});
