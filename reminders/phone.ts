import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ContentLookup, ReminderPlatform } from './types';

// iOS silently keeps only 64 pending notifications; Android throws past 500 alarms.
const CAPACITY = Platform.OS === 'ios' ? 60 : 200;
// iOS rejects a time that has passed by the moment the call reaches it.
const SHORTEST_LEAD_MS = 2000;
// Expo Go may reject a channel of ours, and delivers through one of its own.
const USES_CHANNEL = Platform.OS === 'android' && !isRunningInExpoGo();
const channelId = USES_CHANNEL ? 'deadlines' : undefined;

/** Creating a channel that exists changes nothing that the person has set, and reports it. */
async function isChannelOpen(): Promise<boolean> {
  if (!channelId) return true;
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Deadline reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { status, ios } = await Notifications.getPermissionsAsync();
  const isAllowed =
    status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isAllowed && (await isChannelOpen());
}

function onTap(listener: (notificationId: string) => void) {
  let lastTap: string | undefined;
  // A tap that launches the app can arrive both as an event and as the last response.
  function report(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    const { request, date } = response.notification;
    const tap = `${request.identifier} ${date}`;
    Notifications.clearLastNotificationResponse();
    if (tap !== lastTap) listener(request.identifier);
    lastTap = tap;
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createPhoneReminders(lookUp: ContentLookup): ReminderPlatform {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true, // Android hides the banner of a silent notification.
      shouldSetBadge: false,
    }),
  });

  async function post(
    projectId: string,
    fireAt: Date,
    trigger: () => Notifications.NotificationTriggerInput,
  ) {
    const content = await lookUp(projectId, fireAt);
    if (!content) return null;
    return Notifications.scheduleNotificationAsync({
      identifier: content.id,
      content: { title: content.title, body: content.body, sound: true, data: { projectId } },
      trigger: trigger(),
    });
  }

  return {
    scheduler: {
      async schedule(projectId, fireAt) {
        // The system accepts a notification that it will never show, without a word.
        if (!(await hasPermission()) || fireAt.getTime() <= Date.now()) return null;
        return post(projectId, fireAt, () => ({
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt.getTime(), Date.now() + SHORTEST_LEAD_MS),
          channelId,
        }));
      },
      cancel: Notifications.cancelScheduledNotificationAsync,
      cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    },
    device: {
      capacity: CAPACITY,
      hasPermission,
      async requestPermission() {
        await isChannelOpen(); // Android 13 shows no prompt until a channel exists.
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
      },
      hasExactAlarms: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
      async requestExactAlarms() {
        await Notifications.requestExactAlarmPermissionsAsync();
      },
      listPending: async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map((one) => one.identifier),
      listDelivered: async () =>
        (await Notifications.getPresentedNotificationsAsync()).map((one) => one.request.identifier),
      async showNow(projectId, fireAt) {
        await post(projectId, fireAt, () => (channelId ? { channelId } : null));
      },
      dismiss: Notifications.dismissNotificationAsync,
      onTap,
      onDelivered(listener) {
        const subscription = Notifications.addNotificationReceivedListener(listener);
        return () => subscription.remove();
      },
    },
  };
}
