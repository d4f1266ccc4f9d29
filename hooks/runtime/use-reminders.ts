import { useEffect, useSyncExternalStore } from 'react';

import { silenceOf } from '@/libs/silence';

import { refreshStored } from '../queries/query-client';
import { useSettings } from '../queries/use-settings';
import { useServices } from '../services';
import { useAppState } from './use-app-state';

export function useReminderStatus() {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribe, () => reminders.status);
}

/** Why no reminder can ring, or null if they can. */
export function useSilence() {
  return silenceOf(useReminderStatus().permission, useSettings()?.remindersEnabled ?? true);
}

/** Keeps reminders in step for as long as the app runs. Call it once. */
export function useReminderLifecycle(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.onSwitched(() => void refreshStored()), [reminders]);
  useEffect(() => reminders.start(), [reminders]);
  useAppState((isActive) => {
    if (isActive) void reminders.reconcile();
  });
}
