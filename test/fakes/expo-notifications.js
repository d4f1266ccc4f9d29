// The part of expo-notifications that the app calls, over the fake phone. The enums are real.
import { AndroidImportance } from '../../node_modules/expo-notifications/build/NotificationChannelManager.types';
import { IosAuthorizationStatus } from '../../node_modules/expo-notifications/build/NotificationPermissions.types';
import { SchedulableTriggerInputTypes } from '../../node_modules/expo-notifications/build/Notifications.types';
import { phone } from './phone';

function permissions() {
  const { permission, isAndroid } = phone;
  const granted = permission === 'granted';
  // Android 13 and later answer alike before asking and after one refusal.
  if (isAndroid) return { granted, status: granted ? 'granted' : 'denied', canAskAgain: true };
  const [status, iosStatus] = {
    unasked: ['undetermined', IosAuthorizationStatus.NOT_DETERMINED],
    granted: ['granted', IosAuthorizationStatus.AUTHORIZED],
    provisional: ['undetermined', IosAuthorizationStatus.PROVISIONAL],
    denied: ['denied', IosAuthorizationStatus.DENIED],
  }[permission];
  return { granted, status, canAskAgain: status !== 'denied', ios: { status: iosStatus } };
}

const nativeCalls = {
  getPermissionsAsync: permissions,
  async requestPermissionsAsync() {
    if (phone.permission === 'unasked' && (phone.channels.size > 0 || !phone.isAndroid)) {
      phone.prompts++;
      phone.permission = await phone.promptAnswer;
    }
    return permissions();
  },
  getExactAlarmPermissionsAsync: () => ({ granted: !phone.isAndroid || phone.exactAlarms }),
  requestExactAlarmPermissionsAsync() {
    phone.exactAlarmPages++;
    phone.setExactAlarms(phone.exactAlarmAnswer);
    return { granted: phone.exactAlarms };
  },
  getNotificationChannelsAsync: () => [...phone.channels.values()],
  setNotificationChannelAsync: (id, settings) => phone.createChannel(id, settings),
  deleteNotificationChannelAsync: (id) => phone.deleteChannel(id),
  scheduleNotificationAsync(request) {
    phone.add(request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: (id) => void phone.pending.delete(id),
  cancelAllScheduledNotificationsAsync: () => phone.pending.clear(),
  getAllScheduledNotificationsAsync: () =>
    [...phone.pending.values()].map(({ request }) => request),
  getPresentedNotificationsAsync: () => [...phone.tray.values()],
  dismissNotificationAsync: (id) => void phone.tray.delete(id),
};

const recorded = Object.entries(nativeCalls).map(([name, call]) => [
  name,
  async (...args) => {
    phone.calls.push(name);
    await phone.beforeCall(name, () => call(...args));
    return call(...args);
  },
]);

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

module.exports = {
  ...Object.fromEntries(recorded),
  AndroidImportance,
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (handler) => void (phone.handler = handler),
  addNotificationReceivedListener: (listener) => listen(phone.receivedListeners, listener),
  addNotificationResponseReceivedListener: (listener) => listen(phone.responseListeners, listener),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
