import { router } from 'expo-router';
import { useEffect } from 'react';

import { ExactAlarmsOffer } from '@/components/settings/exact-alarms';
import { showSnackbar } from '@/components/ui/snackbar';
import { useClock } from '@/hooks/runtime/use-clock';
import { onRefreshFailure, refreshStored } from '@/hooks/queries/query-client';
import { useReminderLifecycle, useReminderStatus } from '@/hooks/runtime/use-reminders';

// Pushed on top of whatever is open, so a draft in the editor is still there on Back.
function openFromReminder(id: string | null) {
  if (id === null) router.dismissTo('/');
  else router.push({ pathname: '/project/[id]', params: { id } });
}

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
  useReminderLifecycle(openFromReminder);
  const { lastPassFailed } = useReminderStatus();

  useEffect(() => {
    if (lastPassFailed)
      showSnackbar('Could not update a reminder; the app will try again', undefined, 'reminders');
  }, [lastPassFailed]);

  useEffect(() => onRefreshFailure(reportStaleScreen), []);

  return <ExactAlarmsOffer />;
}
