import { useMemo } from 'react';

import { deleteCategory, renameCategory } from '@/db/categories';
import type { Database } from '@/db/connection/database';
import { createProject, setCompleted, undoCompletion, updateProject } from '@/db/projects';
import { updateSettings } from '@/db/settings';
import { deleteForever, emptyTrash, moveToTrash, restoreProject } from '@/db/trash';

import { refreshStored } from './query-client';
import { useServices } from '../runtime/services';

/** Every write takes one path: its transaction, then fresh screens, then a reminder pass. */
export function useWrites() {
  const { database, vocabulary, reminders } = useServices();

  return useMemo(() => {
    function through<Args extends unknown[], Result>(
      write: (database: Database, ...args: Args) => Promise<Result>,
    ) {
      return async (...args: Args) => {
        const result = await write(database, ...args);
        vocabulary.forget();
        await refreshStored();
        void reminders.afterWrite();
        return result;
      };
    }
    return {
      createProject: through(createProject),
      updateProject: through(updateProject),
      setCompleted: through(setCompleted),
      undoCompletion: through(undoCompletion),
      moveToTrash: through(moveToTrash),
      restoreProject: through(restoreProject),
      deleteForever: through(deleteForever),
      emptyTrash: through(emptyTrash),
      renameCategory: through(renameCategory),
      deleteCategory: through(deleteCategory),
      updateSettings: through(updateSettings),
    };
  }, [database, vocabulary, reminders]);
}
