import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ProjectForm } from '@/components/editor/project-form';
import { useProject } from '@/hooks/queries/use-project';
import { useSettings } from '@/hooks/queries/use-settings';
import type { Project } from '@/libs/project';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function EditorScreen() {
  const [id] = [useLocalSearchParams().id].flat(); // An address may repeat the parameter.
  const settings = useSettings();
  const project = useProject(id);
  // Once open, the form stays whatever becomes of the project: it may hold unsaved text.
  const [opened, setOpened] = useState<Project>();
  if (project && !project.deletedAt && opened?.id !== id) setOpened(project);

  if (!settings) return null;
  if (id && opened?.id !== id) {
    const isUneditable = project === null || project?.deletedAt;
    return isUneditable ? <Redirect href={{ pathname: '/project/[id]', params: { id } }} /> : null;
  }
  return (
    <ProjectForm
      key={id}
      project={id ? (project ?? opened) : undefined}
      defaultOffsetMin={settings.defaultReminderOffsetMin}
    />
  );
}
