import { router, useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { goBack } from '@/components/ui/screen';

type OpenEditor = { screenKey: string; giveWay: () => void };

/** By project id; a new project has none. */
const openEditors = new Map<string | undefined, OpenEditor>();

/**
 * Makes this screen the project's one editor, until a later screen takes over. From then on it
 * returns false, and closes the screen once that is uncovered: iOS cannot move or remove a sheet
 * that lies beneath another.
 */
export function useIsTheEditor(projectId: string | undefined): boolean {
  const { key: screenKey } = useRoute();
  const [hasGivenWay, setGivenWay] = useState(false);

  useEffect(() => {
    const editor = { screenKey, giveWay: () => setGivenWay(true) };
    openEditors.get(projectId)?.giveWay();
    openEditors.set(projectId, editor);
    return () => {
      if (openEditors.get(projectId) === editor) openEditors.delete(projectId);
    };
  }, [projectId, screenKey]);

  useFocusEffect(
    useCallback(() => {
      if (hasGivenWay) goBack();
    }, [hasGivenWay]),
  );

  return !hasGivenWay;
}

/** Goes back to the project's editor, unless it has none or another editor lies on the way. */
export function useEdit(id: string) {
  const navigation = useNavigation();
  return () => {
    const screens = navigation.getState()?.routes ?? [];
    const topEditor = screens.findLast(({ name }) => name === 'editor');
    const isOnTop = topEditor !== undefined && topEditor.key === openEditors.get(id)?.screenKey;
    router[isOnTop ? 'dismissTo' : 'navigate']({ pathname: '/editor', params: { id } });
  };
}
