import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { queryClient } from '../queries/query-client';
import { useServices } from './services';
import { SETTINGS_KEY } from '../queries/use-settings';
import { useAppState } from './use-app-state';

const RETRY_MS = 60_000;

export function useReminderStatus() {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribe, () => reminders.status);
}

/** Keeps reminders in step for as long as the app runs. Call it once, beneath the navigator. */
export function useReminderLifecycle(onTap: (projectId: string | null) => void): void {
  const { reminders } = useServices();
  const handleTap = useEffectEvent(onTap);

  useAppState((isActive) => {
    if (isActive) void reminders.reconcile();
  });

  const { lastPassFailed } = useReminderStatus();
  useEffect(() => {
    if (!lastPassFailed) return undefined;
    const timer = setInterval(() => void reminders.reconcile(), RETRY_MS);
    return () => clearInterval(timer);
  }, [lastPassFailed, reminders]);

  useEffect(() => {
    const stops = [
      reminders.subscribe(() => void queryClient.invalidateQueries({ queryKey: SETTINGS_KEY })),
      reminders.onTap((projectId) => handleTap(projectId)),
      reminders.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [reminders]);
}
