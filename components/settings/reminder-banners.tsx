import { Linking, Platform } from 'react-native';

import { useServices } from '@/hooks/runtime/services';
import { useReminderStatus } from '@/hooks/runtime/use-reminders';

import { Banner } from './banner';
import { ExactAlarmsBanner } from './exact-alarms';

// No page may open the browser's own settings.
const HOW_TO_ALLOW =
  Platform.OS === 'web'
    ? {
        message:
          'Allow notifications for this site in the browser’s settings, then switch reminders on.',
      }
    : {
        message: 'Allow notifications for this app in system settings, then switch reminders on.',
        action: { label: 'Open system settings', onPress: () => void Linking.openSettings() },
      };

export function ReminderBanners({ remindersEnabled }: { remindersEnabled: boolean }) {
  const { reminders } = useServices();
  const { isBlocked, mayBeLate, lastPassFailed } = useReminderStatus();
  return (
    <>
      {isBlocked && <Banner title="Notifications are not allowed" {...HOW_TO_ALLOW} />}
      {mayBeLate && remindersEnabled && <ExactAlarmsBanner />}
      {lastPassFailed && (
        <Banner
          title="Some reminders could not be updated"
          message="Your projects are saved. The app tries again every minute while it is open."
          action={{ label: 'Retry', onPress: () => void reminders.reconcile() }}
        />
      )}
    </>
  );
}
