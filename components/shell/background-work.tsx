import { useEffect } from 'react';

import { useExactAlarmsOffer } from '@/components/settings/exact-alarms';
import { showSnackbar } from '@/components/ui/snackbar';
import { useClock } from '@/hooks/runtime/use-clock';
import { onRefreshFailure, refreshStored } from '@/hooks/queries/query-client';
import { useReminderLifecycle, useReminderStatus } from '@/hooks/runtime/use-reminders';

import { useArrivals } from './use-arrivals';

function reportStaleScreen() {
  showSnackbar(
    'Could not load the latest changes',
    { label: 'Retry', onPress: () => void refreshStored() },
    'reads',
  );
}

/** What runs behind every screen: the clock, the reminders, and word of their troubles. */
export function BackgroundWork() {
  useClock();
  useReminderLifecycle();
  useArrivals();
  useExactAlarmsOffer();
  const { lastPassFailed } = useReminderStatus();

  useEffect(() => {
    if (lastPassFailed)
      showSnackbar('Could not update a reminder; the app will try again', undefined, 'reminders');
  }, [lastPassFailed]);

  useEffect(() => onRefreshFailure(reportStaleScreen), []);

  return null;
}
