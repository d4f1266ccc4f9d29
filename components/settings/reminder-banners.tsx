import { Linking, Platform } from 'react-native';

import type { Settings } from '@/db/settings';
import { useServices } from '@/hooks/services';
import { useReminderStatus, useSilence } from '@/hooks/runtime/use-reminders';
import { reportError } from '@/libs/errors';

import { Banner } from './banner';
import { ExactAlarmsBanner } from './exact-alarms';

// No page may open the browser's own settings.
const HOW_TO_ALLOW =
  Platform.OS === 'web'
    ? { step: 'Allow notifications for this site in the browser’s settings' }
    : {
        step: 'Allow notifications for this app in system settings',
        action: {
          label: 'Open system settings',
          onPress: () => void Linking.openSettings().catch(reportError),
        },
      };

export function ReminderBanners({ settings }: { settings: Settings }) {
  const { reminders } = useServices();
  const { mayBeLate, lastPassFailed } = useReminderStatus();
  const silence = useSilence();
  const nextStep = settings.offByRefusal
    ? 'and reminders come back by themselves'
    : 'then switch reminders on';

  return (
    <>
      {silence === 'refused' && (
        <Banner
          title="Notifications are not allowed"
          message={`${HOW_TO_ALLOW.step}, ${nextStep}.`}
          action={HOW_TO_ALLOW.action}
        />
      )}
      {silence === 'unanswered' && (
        <Banner
          title="Reminders need your permission"
          message="None can ring until you allow notifications."
          action={{ label: 'Allow notifications', onPress: () => void reminders.askPermission() }}
        />
      )}
      {silence === 'unsupported' && (
        <Banner
          title="This browser cannot show notifications"
          message="For reminders, use the phone app or a desktop browser."
        />
      )}
      {mayBeLate && silence === null && <ExactAlarmsBanner />}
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
