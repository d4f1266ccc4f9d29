import * as Notifications from 'expo-notifications';

export const CHANNEL_ID = 'deadlines-vibrating';
// Version 1.0 made this one, which does not vibrate. An app cannot change a channel that exists.
const FIRST_CHANNEL_ID = 'deadlines';

const { HIGH, NONE } = Notifications.AndroidImportance;

/** Creates the channel if need be, and tells whether the person lets it through. */
export async function openChannel(): Promise<boolean> {
  const channels = await Notifications.getNotificationChannelsAsync();
  const first = channels.find(({ id }) => id === FIRST_CHANNEL_ID);
  const current = channels.find(({ id }) => id === CHANNEL_ID);
  if ((current ?? first)?.importance === NONE) return false;

  if (!current) {
    // It takes over what the person set for the first one.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Deadline reminders',
      importance: first?.importance ?? HIGH,
      enableVibrate: true,
      ...(first?.sound === null && { sound: null }),
    });
  }
  // Deleting a channel takes its notifications out of the tray.
  if (first && (await Notifications.getPresentedNotificationsAsync()).length === 0) {
    await Notifications.deleteNotificationChannelAsync(FIRST_CHANNEL_ID);
  }
  return true;
}
