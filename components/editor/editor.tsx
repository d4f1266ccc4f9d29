import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useCategories } from '@/hooks/queries/use-categories';
import { useClients } from '@/hooks/queries/use-clients';
import { useProject } from '@/hooks/queries/use-project';
import { useSettings } from '@/hooks/queries/use-settings';
import { useDraftKeeper } from '@/hooks/runtime/use-draft-keeper';
import type { Project } from '@/libs/project';

import { useIsTheEditor } from './one-editor';
import { ProjectForm } from './project-form';

type Props = { id: string | undefined };

export function Editor({ id }: Props) {
  return useIsTheEditor(id) && <FormOnceRead id={id} />;
}

/** Shows the form once all that it holds is read, so that no field moves under a finger. */
function FormOnceRead({ id }: Props) {
  const settings = useSettings();
  const clients = useClients();
  const categories = useCategories();
  const keeper = useDraftKeeper(id ?? null);
  const stored = useProject(id);
  // Once open, the form stays whatever becomes of the project: it may hold unsaved text.
  const [project, setProject] = useState<Project>();
  if (stored && stored !== project && (project || !stored.deletedAt)) setProject(stored);

  if (id && !project) {
    const isUneditable = stored === null || stored?.deletedAt;
    return isUneditable ? <Redirect href={{ pathname: '/project/[id]', params: { id } }} /> : null;
  }
  if (!settings || !clients || !categories || !keeper) return null;
  return (
    <ProjectForm
      project={project}
      keeper={keeper}
      clients={clients}
      categories={categories}
      defaultOffsetMin={settings.defaultReminderOffsetMin}
    />
  );
}
