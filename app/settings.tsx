import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { About } from '@/components/settings/about';
import { CategorySettings } from '@/components/settings/category-settings';
import { ReminderSettings } from '@/components/settings/reminder-settings';
import { screenStyles, StackScreen } from '@/components/ui/screen';
import { sizes } from '@/constants/theme';
import { useCategories } from '@/hooks/queries/use-categories';
import { useSettings } from '@/hooks/queries/use-settings';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function SettingsScreen() {
  const settings = useSettings();
  const categories = useCategories();
  return (
    <StackScreen title="Settings">
      {settings && categories && (
        <KeyboardAwareScrollView
          bottomOffset={sizes.touch * 2.5} // Room for a rename's error line and its buttons.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenStyles.content}
        >
          <ReminderSettings settings={settings} />
          <CategorySettings categories={categories} />
          <About />
        </KeyboardAwareScrollView>
      )}
    </StackScreen>
  );
}
