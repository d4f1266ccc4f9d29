import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { cancelQuestions } from '@/components/ui/confirm';
import { showSnackbar } from '@/components/ui/snackbar';
import type { Database } from '@/db/connection/database';
import { readDrafts, type KeptDraft } from '@/db/drafts';
import { useServices } from '@/hooks/services';
import { reportError } from '@/libs/errors';

/** The Dashboard lies beneath any editor, so going there would close one that holds typed text. */
async function openDashboard(database: Database) {
  const drafts = await readDrafts(database);
  if (drafts.length === 0 || !router.canDismiss()) router.dismissTo('/');
  else showSnackbar('Save or discard your changes to get to the Dashboard');
}

/** Opens the screens that no tap in the app asks for: kept drafts at launch, then tapped reminders. */
export function useArrivals(): void {
  const { database, reminders } = useServices();
  const pathname = usePathname();
  const { id: idInView = null } = useGlobalSearchParams();
  const [areDraftsOpen, setDraftsOpen] = useState(false);

  const reopen = useEffectEvent((drafts: KeptDraft[]) => {
    // A browser that reloads in the editor has opened one of them already.
    const inView = pathname === '/editor' && drafts.find(({ projectId }) => projectId === idInView);
    for (const { projectId: id } of drafts.filter((draft) => draft !== inView)) {
      router.push({ pathname: '/editor', params: id ? { id } : {} });
    }
  });

  const openTapped = useEffectEvent((id: string | null) => {
    cancelQuestions();
    if (id === null) return void openDashboard(database).catch(reportError);
    // Pushed on top of whatever is open, so an editor is still there on Back.
    if (pathname !== `/project/${id}`) router.push({ pathname: '/project/[id]', params: { id } });
  });

  useEffect(() => {
    void readDrafts(database)
      .then((drafts) => reopen(drafts))
      .catch(reportError)
      .then(() => setDraftsOpen(true));
  }, [database]);

  useEffect(
    () => (areDraftsOpen ? reminders.onTap((id) => openTapped(id)) : undefined),
    [areDraftsOpen, reminders],
  );
}
