import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { cancelQuestions } from '@/components/ui/confirm';
import { showSnackbar } from '@/components/ui/snackbar';
import { useDraftedProjects } from '@/hooks/runtime/use-draft-keeper';
import { useServices } from '@/hooks/services';
import { reportError } from '@/libs/errors';

/** The Dashboard lies beneath any editor, so going there would close one that holds typed text. */
function openDashboard(drafted: unknown[]) {
  if (drafted.length === 0 || !router.canDismiss()) router.dismissTo('/');
  else showSnackbar('Save or discard your changes to get to the Dashboard');
}

/** Opens the screens that no tap in the app asks for: kept drafts at launch, then tapped reminders. */
export function useArrivals(): void {
  const { reminders } = useServices();
  const readDrafted = useDraftedProjects();
  const pathname = usePathname();
  const { id: idInView = null } = useGlobalSearchParams();
  const [areDraftsOpen, setDraftsOpen] = useState(false);

  const reopenDrafts = useEffectEvent(async () => {
    const drafted = await readDrafted();
    // A browser that reloads in the editor has opened one already.
    const isFirstOpen = pathname === '/editor' && drafted[0] === idInView;
    for (const id of drafted.slice(isFirstOpen ? 1 : 0)) {
      router.push({ pathname: '/editor', params: id ? { id } : {} });
    }
  });

  const openTapped = useEffectEvent((id: string | null) => {
    cancelQuestions();
    if (id === null) return void readDrafted().then(openDashboard).catch(reportError);
    // Pushed on top of whatever is open, so an editor is still there on Back.
    if (pathname !== `/project/${id}`) router.push({ pathname: '/project/[id]', params: { id } });
  });

  useEffect(() => {
    void reopenDrafts()
      .catch(reportError)
      .then(() => setDraftsOpen(true));
  }, []);

  useEffect(
    () => (areDraftsOpen ? reminders.onTap((id) => openTapped(id)) : undefined),
    [areDraftsOpen, reminders],
  );
}
