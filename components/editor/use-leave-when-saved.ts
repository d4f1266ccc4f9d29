import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { clearSaved, showSaved } from '@/components/ui/snackbar';
import { useReminderNews } from '@/hooks/runtime/use-reminder-news';

/** Returns to Detail after an edit, or to the list after a create, and says when the reminder rings. */
export function useLeaveWhenSaved(savedId: string | null, isNew: boolean): void {
  const navigation = useNavigation();
  const tellNews = useReminderNews();

  // A reminder that was tapped during the write has a screen above this one, which must stay.
  useFocusEffect(
    useCallback(() => {
      if (savedId === null) return clearSaved();
      if (isNew) return router.dismissTo('/projects');
      // A draft that reopened at launch has no Detail beneath it, and may have another editor.
      const beneath = navigation.getState()?.routes.at(-2);
      const way = beneath?.name === 'project/[id]' ? 'dismissTo' : 'replace';
      router[way]({ pathname: '/project/[id]', params: { id: savedId } });
    }, [savedId, isNew, navigation]),
  );

  const tell = useEffectEvent((id: string) =>
    tellNews(id, (news) => showSaved(id, news ? `Saved. ${news}` : 'Saved with no reminder')),
  );
  // Once the editor has gone: any sooner, drawing the snackbar would hold up the next screen.
  useEffect(() => (savedId === null ? undefined : () => tell(savedId)), [savedId]);
}
