import { router, useIsFocused } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { showSnackbar } from '@/components/ui/snackbar';
import { readProject } from '@/db/projects';
import { readSettings } from '@/db/settings';
import { useServices, type Services } from '@/hooks/services';
import { revealProjectAtom } from '@/hooks/state/list';
import { useDates } from '@/hooks/state/use-dates';
import type { Dates } from '@/libs/dates';
import { reportError } from '@/libs/errors';
import { describeReminder } from '@/libs/reminder-outlook';
import { silenceOf } from '@/libs/silence';

async function tellWhenItRings({ database, reminders }: Services, id: string, dates: Dates) {
  async function tell() {
    const project = await readProject(database, id);
    const { remindersEnabled } = await readSettings(database);
    const silence = silenceOf(reminders.status.permission, remindersEnabled);
    if (!project) return null;
    const [line] = describeReminder(project, silence, Date.now(), dates).lines;
    showSnackbar(line ? `Saved. ${line.text}` : 'Saved with no reminder', undefined, 'saved');
    return silence;
  }
  if ((await tell()) !== 'unanswered') return;
  // This save may have opened the system's prompt, whose answer is news.
  await reminders.afterWrite();
  if (reminders.status.permission !== 'unanswered') await tell();
}

/** Returns to Detail after an edit, or to the list after a create, and says when the reminder rings. */
export function useLeaveWhenSaved(savedId: string | null, isNew: boolean): void {
  const services = useServices();
  const dates = useDates();
  const revealProject = useSetAtom(revealProjectAtom);
  // A reminder that was tapped during the write has a screen above this one, which must stay.
  const isFocused = useIsFocused();

  const leave = useEffectEvent((id: string) => {
    if (isNew) revealProject(id);
    router.dismissTo(isNew ? '/projects' : { pathname: '/project/[id]', params: { id } });
  });
  const tell = useEffectEvent((id: string) => tellWhenItRings(services, id, dates));

  useEffect(() => {
    if (savedId === null || !isFocused) return undefined;
    leave(savedId);
    // Once the editor has gone: any sooner, drawing the snackbar would hold up the next screen.
    return () => void tell(savedId).catch(reportError);
  }, [savedId, isFocused]);
}
