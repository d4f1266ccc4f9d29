import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CHANNEL_ID, openChannel } from './android-channel';
import { projectIdOf, type LocalNotification, type NotificationId } from '../slots';
import type { DevicePermission, ReminderDevice } from './types';

// iOS silently keeps only 64 pending notifications; Android throws past 500 alarms.
const CAPACITY = Platform.OS === 'ios' ? 60 : 200;
// iOS rejects a time that has passed by the moment the call reaches it.
const SHORTEST_LEAD_MS = 2000;
// Expo Go may reject a channel of ours, and delivers through one of its own.
const channelId = Platform.OS === 'android' && !isRunningInExpoGo() ? CHANNEL_ID : undefined;

const idOf = ({ identifier }: Notifications.NotificationRequest) => identifier as NotificationId;

async function readPermission(): Promise<DevicePermission> {
  const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return !channelId || (await openChannel()) ? 'granted' : 'refused';
  }
  if (status === 'undetermined') return 'unanswered';
  return canAskAgain ? 'withheld' : 'refused';
}

async function post(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
) {
  const { id, title, body } = notification;
  const projectId = projectIdOf(notification);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: projectId ? { projectId } : {} },
    trigger,
  });
}

function onTap(listener: (id: NotificationId) => void) {
  let lastTap: string | undefined;
  // A tap that launches the app can arrive both as an event and as the last response.
  function report(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    const { request, date } = response.notification;
    const tap = `${request.identifier} ${date}`;
    Notifications.clearLastNotificationResponse();
    if (tap !== lastTap) listener(idOf(request));
    lastTap = tap;
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createPhoneDevice(): ReminderDevice {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true, // Android hides the banner of a silent notification.
      shouldSetBadge: false,
    }),
  });

  return {
    capacity: CAPACITY,
    readPermission,
    async requestPermission() {
      if (channelId) await openChannel(); // Android 13 shows no prompt until a channel exists.
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    hasExactAlarms: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    // Not Android's `alarmClock` delivery, which shows the alarm icon for as long as one is set,
    // nor iOS's time-sensitive alerts, whose entitlement every build would have to be signed with.
    arm: (notification) =>
      post(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(notification.fireAt, Date.now() + SHORTEST_LEAD_MS),
        channelId,
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(idOf),
    showNow: (notification) => post(notification, channelId ? { channelId } : null),
    listDelivered: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => idOf(request)),
    dismiss: Notifications.dismissNotificationAsync,
    onTap,
    onChange(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
