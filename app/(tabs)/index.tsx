import { router } from 'expo-router';

import { Overview } from '@/components/dashboard/overview';
import { AddButton } from '@/components/projects/add-button';
import { IconButton } from '@/components/ui/button';
import { TabScreen } from '@/components/ui/screen';

export default function DashboardScreen() {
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
      <Overview />
      <AddButton />
    </TabScreen>
  );
}
