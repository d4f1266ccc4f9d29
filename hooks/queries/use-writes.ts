import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import { deleteCategory, putCategoryBack, renameCategory } from '@/db/categories';
import type { Database } from '@/db/connection/database';
import {
  createProject,
  postponeProject,
  setCompleted,
  undoChange,
  updateProject,
} from '@/db/projects';
import { updateSettings } from '@/db/settings';
import { deleteForever, emptyTrash, moveToTrash, takeOutOfTrash } from '@/db/trash';

import { useServices, type Services } from '../services';
import { revealProjectAtom } from '../state/list';
import { refreshStored } from './query-client';

type Write<Args extends unknown[], Result> = (database: Database, ...args: Args) => Promise<Result>;

/** The path of a change that screens show: its transaction, fresh screens, then a reminder pass. */
function throughPath<Args extends unknown[], Result>(
  { database, reminders }: Services,
  write: Write<Args, Result>,
) {
  return async (...args: Args) => {
    const result = await write(database, ...args);
    await refreshStored();
    void reminders.afterWrite();
    return result;
  };
}

export function useWrite<Args extends unknown[], Result>(write: Write<Args, Result>) {
  const services = useServices();
  return useMemo(() => throughPath(services, write), [services, write]);
}

export function useWrites() {
  const services = useServices();
  const revealProject = useSetAtom(revealProjectAtom);
  return useMemo(
    () => ({
      // The list goes to the new project as it is read again, so it is there when it is uncovered.
      createProject: throughPath(services, async (...args: Parameters<typeof createProject>) => {
        const id = await createProject(...args);
        revealProject(id);
        return id;
      }),
      updateProject: throughPath(services, updateProject),
      setCompleted: throughPath(services, setCompleted),
      postponeProject: throughPath(services, postponeProject),
      undoChange: throughPath(services, undoChange),
      moveToTrash: throughPath(services, moveToTrash),
      takeOutOfTrash: throughPath(services, takeOutOfTrash),
      deleteForever: throughPath(services, deleteForever),
      emptyTrash: throughPath(services, emptyTrash),
      renameCategory: throughPath(services, renameCategory),
      deleteCategory: throughPath(services, deleteCategory),
      putCategoryBack: throughPath(services, putCategoryBack),
      updateSettings: throughPath(services, updateSettings),
    }),
    [services, revealProject],
  );
}
