import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { CountTiles } from '@/components/dashboard/count-tiles';
import { Deadlines } from '@/components/dashboard/deadlines';
import { SilenceLine } from '@/components/dashboard/silence-line';
import { AddButton } from '@/components/projects/add-button';
import { NoProjects } from '@/components/projects/no-projects';
import { IconButton } from '@/components/ui/button';
import { screenStyles, TabScreen } from '@/components/ui/screen';
import { SNACKBAR_CLEARANCE } from '@/constants/theme';
import { useDashboard } from '@/hooks/queries/use-dashboard';
import { useSilence } from '@/hooks/runtime/use-reminders';

export default function DashboardScreen() {
  const dashboard = useDashboard();
  const silence = useSilence();
  return (
    <TabScreen
      title="Dashboard"
      action={
        <IconButton
          label="Settings"
          icon="settings"
          size={24}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      {dashboard && (
        <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
          {silence && <SilenceLine silence={silence} />}
          <CountTiles counts={dashboard.counts} />
          {dashboard.counts.all === 0 ? (
            <NoProjects title="No projects yet" />
          ) : (
            <Deadlines dashboard={dashboard} />
          )}
        </ScrollView>
      )}
      <AddButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: SNACKBAR_CLEARANCE },
});
