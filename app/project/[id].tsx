import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';

import { DetailActions } from '@/components/detail/detail-actions';
import { MissingProject } from '@/components/detail/missing-project';
import { ProjectFacts } from '@/components/detail/project-facts';
import { ProjectHeading } from '@/components/detail/project-heading';
import { TextButton } from '@/components/ui/button';
import { screenStyles, StackScreen } from '@/components/ui/screen';
import { useProject } from '@/hooks/queries/use-project';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function ProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProject(id);
  const edit = () => router.navigate({ pathname: '/editor', params: { id } });

  return (
    <StackScreen
      title="Project"
      action={project?.deletedAt === null && <TextButton label="Edit" isBold onPress={edit} />}
    >
      {project === null && <MissingProject />}
      {project && (
        <ScrollView contentContainerStyle={screenStyles.content}>
          <ProjectHeading project={project} />
          <DetailActions project={project} />
          <ProjectFacts project={project} />
        </ScrollView>
      )}
    </StackScreen>
  );
}
