import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { DetailActions } from '@/components/detail/detail-actions';
import { MissingProject } from '@/components/detail/missing-project';
import { ProjectFacts } from '@/components/detail/project-facts';
import { ProjectHeading } from '@/components/detail/project-heading';
import { useEdit } from '@/components/editor/one-editor';
import { TextButton } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { screenStyles, StackScreen } from '@/components/ui/screen';
import { sizes } from '@/constants/theme';
import { useProject } from '@/hooks/queries/use-project';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function ProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProject(id);
  const edit = useEdit(id);

  return (
    <StackScreen
      title="Project"
      action={project?.deletedAt === null && <TextButton label="Edit" isBold onPress={edit} />}
    >
      {project === null && <MissingProject />}
      {project && (
        <>
          <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
            <ProjectHeading project={project} />
            <ProjectFacts project={project} />
          </ScrollView>
          <Footer>
            <DetailActions project={project} />
          </Footer>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.snackbar * 2 },
});
