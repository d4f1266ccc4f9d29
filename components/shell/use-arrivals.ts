import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { cancelQuestions } from '@/components/ui/confirm';
import { readDrafts, type KeptDraft } from '@/db/drafts';
import { useServices } from '@/hooks/runtime/services';
import { reportError } from '@/libs/errors';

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
    if (id === null) return router.dismissTo('/');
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
