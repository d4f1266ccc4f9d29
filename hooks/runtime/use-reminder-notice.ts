import { useAtomValue } from 'jotai';

import type { Project } from '@/libs/project';
import { describeReminder } from '@/libs/reminder-notice';

import { nowAtom } from '../state/now';
import { useDates } from '../state/use-dates';
import { useReminderStatus } from './use-reminders';
import { useSettings } from '../queries/use-settings';

export function useReminderNotice(
  deadline: string | null,
  offsetMin: number | null,
  project?: Project,
) {
  const facts = {
    deadline,
    offsetMin,
    isCompleted: Boolean(project?.completedAt),
    isTrashed: Boolean(project?.deletedAt),
    remindersEnabled: useSettings()?.remindersEnabled ?? true,
    isBlocked: useReminderStatus().isBlocked,
  };
  return describeReminder(facts, useAtomValue(nowAtom), useDates());
}
