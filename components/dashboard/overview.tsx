import { ScrollView, StyleSheet } from 'react-native';

import { NoProjects } from '@/components/projects/no-projects';
import { screenStyles } from '@/components/ui/screen';
import { SNACKBAR_CLEARANCE } from '@/constants/theme';
import { useDashboard } from '@/hooks/queries/use-dashboard';
import { useSilence } from '@/hooks/runtime/use-reminders';

import { CountTiles } from './count-tiles';
import { Deadlines } from './deadlines';
import { SilenceLine } from './silence-line';

/** All of the Dashboard that a read changes. */
export function Overview() {
  const dashboard = useDashboard();
  const silence = useSilence();
  if (!dashboard) return null;
  return (
    <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
      {silence && <SilenceLine silence={silence} />}
      <CountTiles counts={dashboard.counts} />
      {dashboard.counts.all === 0 ? (
        <NoProjects title="No projects yet" />
      ) : (
        <Deadlines dashboard={dashboard} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: SNACKBAR_CLEARANCE },
});
