import { useEffect, useEffectEvent } from 'react';

import { confirm } from '@/components/ui/confirm';
import { showSnackbar } from '@/components/ui/snackbar';
import { useSettings } from '@/hooks/queries/use-settings';
import { useWrites } from '@/hooks/queries/use-writes';
import { useServices } from '@/hooks/services';
import { useReminderStatus } from '@/hooks/runtime/use-reminders';
import { reportError } from '@/libs/errors';
import { describeFailure } from '@/libs/refusal';

import { Banner } from './banner';

const EXPLANATION =
  'Android can hold a reminder back for an hour or more unless you allow “Alarms & reminders” for this app.';
const ACTION = 'Allow exact alarms';

function useAllowExactAlarms() {
  const { reminders } = useServices();
  return () =>
    void reminders
      .allowExactAlarms()
      .catch((error) => showSnackbar(describeFailure(error, 'Could not open system settings')));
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
export function useExactAlarmsOffer(): void {
  const { mayBeLate, hasScheduled } = useReminderStatus();
  const isDue = useSettings()?.exactAlarmsOffered === false && mayBeLate && hasScheduled;
  const { updateSettings } = useWrites();
  const allow = useAllowExactAlarms();

  const offer = useEffectEvent(async () => {
    const isAccepted = await confirm({
      title: 'Get reminders on time',
      message: EXPLANATION,
      acceptLabel: ACTION,
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    updateSettings({ exactAlarmsOffered: true }).catch(reportError);
    if (isAccepted) allow();
  });

  useEffect(() => {
    if (isDue) void offer();
  }, [isDue]);
}
