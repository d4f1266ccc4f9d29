import { ConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar, showWriteFailure } from '@/components/ui/snackbar';
import { useServices } from '@/hooks/runtime/services';
import { useReminderStatus } from '@/hooks/runtime/use-reminders';
import { useSettings } from '@/hooks/queries/use-settings';
import { useWrites } from '@/hooks/queries/use-writes';
import { useState } from 'react';

import { Banner } from './banner';

const EXPLANATION =
  'Android can hold a reminder back for an hour or more unless you allow “Alarms & reminders” for this app.';
const ACTION = 'Allow exact alarms';

function useAllowExactAlarms() {
  const { reminders } = useServices();
  return () =>
    void reminders.allowExactAlarms().catch(() => showSnackbar('Could not open system settings'));
}

export function ExactAlarmsBanner() {
  const onPress = useAllowExactAlarms();
  return (
    <Banner
      title="Reminders may be late"
      message={EXPLANATION}
      action={{ label: ACTION, onPress }}
    />
  );
}

/** Offers the system page once, when the first reminder is set. */
export function ExactAlarmsOffer() {
  const { mayBeLate, hasScheduled } = useReminderStatus();
  const settings = useSettings();
  const { updateSettings } = useWrites();
  const allow = useAllowExactAlarms();
  // Closes the dialog even if the answer cannot be stored.
  const [isAnswered, setAnswered] = useState(false);
  if (isAnswered || !mayBeLate || !hasScheduled || settings?.exactAlarmsOffered !== false)
    return null;

  function close() {
    setAnswered(true);
    updateSettings({ exactAlarmsOffered: true }).catch(showWriteFailure);
  }

  return (
    <ConfirmDialog
      title="Get reminders on time"
      message={EXPLANATION}
      acceptLabel={ACTION}
      cancelLabel="Not now"
      isDestructive={false}
      onCancel={close}
      onAccept={() => {
        close();
        allow();
      }}
    />
  );
}
