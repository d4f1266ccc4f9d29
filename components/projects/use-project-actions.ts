import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { showUndo, showWriteFailure } from '@/components/ui/snackbar';
import { useWrites } from '@/hooks/queries/use-writes';
import { reportError } from '@/libs/errors';
import type { ProjectBasics } from '@/libs/project';

type Named = Pick<ProjectBasics, 'id' | 'name'>;
type Target = Named & Pick<ProjectBasics, 'status'>;

function offerUndo(id: string, message: string, undo: () => Promise<void>) {
  // A browser would buzz the whole phone, or log an error if it may not.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
  showUndo(id, message, () => void undo().catch(showWriteFailure));
}

/** Actions that are saved at once and can be taken back. None of them rejects. */
export function useProjectActions() {
  const writes = useWrites();

  return useMemo(
    () => ({
      toggleCompleted: ({ id, name, status }: Target) =>
        writes.setCompleted(id, status !== 'completed').then((change) => {
          const verb = status === 'completed' ? 'Reopened' : 'Completed';
          if (change) offerUndo(id, `${verb} “${name}”`, () => writes.undoChange(change));
        }, showWriteFailure),

      moveToTrash: ({ id, name }: Target, onMoved?: () => void) =>
        writes.moveToTrash(id).then(() => {
          offerUndo(id, `Moved “${name}” to Trash`, () => writes.takeOutOfTrash(id));
          onMoved?.();
        }, showWriteFailure),

      restore: ({ id, name }: Named) =>
        writes.takeOutOfTrash(id).then(() => {
          offerUndo(id, `Restored “${name}”`, () => writes.moveToTrash(id));
        }, showWriteFailure),
    }),
    [writes],
  );
}

export type ProjectActions = ReturnType<typeof useProjectActions>;
