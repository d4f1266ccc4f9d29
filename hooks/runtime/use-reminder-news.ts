import { useCallback } from 'react';

import { readProject } from '@/db/projects';
import { readSettings } from '@/db/settings';
import { difference, isEmpty } from '@/libs/difference';
import { reportError } from '@/libs/errors';
import type { Project } from '@/libs/project';
import { describeReminder } from '@/libs/reminder-outlook';
import { silenceOf } from '@/libs/silence';

import { useServices } from '../services';
import { useDates } from '../state/use-dates';

/** `news` is null for a project with no reminder. */
type Listener = (news: string | null, project: Project) => void;

/** Returns what tells when a project that was just written will ring, or why it will not. */
export function useReminderNews() {
  const { database, reminders } = useServices();
  const dates = useDates();

  return useCallback(
    (id: string, listener: Listener) => {
      async function tell(project: Project) {
        const { remindersEnabled } = await readSettings(database);
        const silence = silenceOf(reminders.status.permission, remindersEnabled);
        const [line] = describeReminder(project, silence, Date.now(), dates).lines;
        listener(line?.text ?? null, project);
        return silence;
      }

      async function tellUntilAnswered() {
        const written = await readProject(database, id);
        if (!written || (await tell(written)) !== 'unanswered') return;
        // The write may have opened the system's prompt. Its answer, which a pass reads, is news.
        await reminders.afterWrite();
        await reminders.reconcile();
        const current = await readProject(database, id);
        const isStillSo = current !== null && isEmpty(difference(current, written));
        if (isStillSo && reminders.status.permission !== 'unanswered') await tell(current);
      }

      tellUntilAnswered().catch(reportError);
    },
    [database, reminders, dates],
  );
}
