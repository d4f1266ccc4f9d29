import { BackupSettings } from '@/components/backup/backup-settings';
import { About } from '@/components/settings/about';
import { CategorySettings } from '@/components/settings/category-settings';
import { ReminderSettings } from '@/components/settings/reminder-settings';
import { StackScreen } from '@/components/ui/screen';
import { useCategories } from '@/hooks/queries/use-categories';
import { useSettings } from '@/hooks/queries/use-settings';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function SettingsScreen() {
  const settings = useSettings();
  const categories = useCategories();
  return (
    <StackScreen title="Settings">
      {settings && categories && (
        <CategorySettings
          categories={categories}
          above={
            <>
              <ReminderSettings settings={settings} />
              <BackupSettings />
            </>
          }
          below={<About />}
        />
      )}
    </StackScreen>
  );
}
