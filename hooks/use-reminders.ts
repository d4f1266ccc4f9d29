import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { queryClient } from './query-client';
import { useServices } from './services';
import { SETTINGS_KEY } from './use-settings';

export function useReminderStatus() {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribe, () => reminders.status);
}

/** Keeps reminders in step for as long as the app runs. Call it once, beneath the navigator. */
export function useReminderLifecycle(onTap: (projectId: string | null) => void): void {
  const { reminders } = useServices();
  const handleTap = useEffectEvent(onTap);

  useEffect(() => {
    const stops = [
      reminders.subscribe(() => void queryClient.invalidateQueries({ queryKey: SETTINGS_KEY })),
      reminders.onTap((projectId) => handleTap(projectId)),
      reminders.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [reminders]);
}
