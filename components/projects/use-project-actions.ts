import { useMemo } from 'react';

import { showUndo, showWriteFailure } from '@/components/ui/snackbar';
import { useWrites } from '@/hooks/queries/use-writes';
import type { ProjectBasics } from '@/libs/project';
import { quoteBriefly } from '@/libs/text';

type Named = Pick<ProjectBasics, 'id' | 'name'>;
type Target = Named & Pick<ProjectBasics, 'status'>;

/** Actions that are saved at once and can be taken back. None of them rejects. */
export function useProjectActions() {
  const writes = useWrites();

  return useMemo(
    () => ({
      toggleCompleted: ({ id, name, status }: Target) =>
        writes.setCompleted(id, status !== 'completed').then((change) => {
          if (!change) return;
          const verb = status === 'completed' ? 'Reopened' : 'Completed';
          showUndo(id, `${verb} ${quoteBriefly(name)}`, () => writes.undoChange(change));
        }, showWriteFailure),

      moveToTrash: ({ id, name }: Target, onMoved?: () => void) =>
        writes.moveToTrash(id).then(() => {
          showUndo(id, `Moved ${quoteBriefly(name)} to Trash`, () => writes.takeOutOfTrash(id));
          onMoved?.();
        }, showWriteFailure),

      takeOutOfTrash: ({ id, name }: Named) =>
        writes.takeOutOfTrash(id).then(() => {
          showUndo(id, `Restored ${quoteBriefly(name)}`, () => writes.moveToTrash(id));
        }, showWriteFailure),
    }),
    [writes],
  );
}

export type ProjectActions = ReturnType<typeof useProjectActions>;
