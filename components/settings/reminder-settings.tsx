import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles, Section } from '@/components/ui/card';
import { ChoiceDialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Message } from '@/components/ui/message';
import { showWriteFailure } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { Settings } from '@/db/settings';
import { useServices } from '@/hooks/services';
import { useReminderStatus } from '@/hooks/runtime/use-reminders';
import { useWrites } from '@/hooks/queries/use-writes';
import { useDates } from '@/hooks/state/use-dates';
import { atHour } from '@/libs/dates';
import { SUMMARY_HOUR } from '@/libs/morning-summary';
import { describeOffset, REMINDER_CHOICES } from '@/libs/reminder-offset';

import { ReminderBanners } from './reminder-banners';
import { SwitchRow } from './switch-row';

export function ReminderSettings({ settings }: { settings: Settings }) {
  const { reminders } = useServices();
  const { updateSettings } = useWrites();
  const { firstWaitingAt } = useReminderStatus();
  const dates = useDates();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <Section title="Reminders">
      <ReminderBanners settings={settings} />
      <Card>
        <SwitchRow
          label="Reminders"
          value={settings.remindersEnabled}
          onValueChange={(isOn) => void reminders.setEnabled(isOn).catch(showWriteFailure)}
        />
        <SwitchRow
          label="Morning summary"
          value={settings.summaryEnabled}
          onValueChange={(summaryEnabled) =>
            void updateSettings({ summaryEnabled }).catch(showWriteFailure)
          }
        />
        <Touchable style={cardStyles.row} onPress={() => setChoosing(true)}>
          <Text style={styles.shrinks}>Default reminder</Text>
          <View style={[styles.value, styles.shrinks]}>
            <Text color="secondary" style={styles.shrinks}>
              {describeOffset(settings.defaultReminderOffsetMin)}
            </Text>
            <Icon name="chevron-down" color="secondary" size={16} />
          </View>
        </Touchable>
      </Card>
      <Message tone="note">{`While reminders are on, the summary comes at ${dates.time(atHour(dates.now, SUMMARY_HOUR))} if a project with a reminder is due or newly overdue. The default applies to new projects only.`}</Message>
      {firstWaitingAt !== null && (
        <Message tone="note">
          {`Reminders are set until ${dates.dateTime(firstWaitingAt)}. Later ones are added whenever you open the app.`}
        </Message>
      )}
      {isChoosing && (
        <ChoiceDialog
          title="Default reminder"
          choices={REMINDER_CHOICES}
          selected={settings.defaultReminderOffsetMin}
          onSelect={(defaultReminderOffsetMin) =>
            void updateSettings({ defaultReminderOffsetMin }).catch(showWriteFailure)
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinks: { flexShrink: 1 },
});
