import { Platform } from 'react-native';

import { ReminderOutlook } from '@/components/projects/reminder-outlook';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import type { Reminded } from '@/libs/reminder-outlook';
import { REMINDER_CHOICES } from '@/libs/reminder-offset';

const BROWSER_LIMIT = Platform.OS === 'web' && (
  <Message tone="note">In a browser, reminders ring only while this page is open.</Message>
);

type Props = { reminder: Reminded; onChange: (offsetMin: number | null) => void };

export function ReminderField({ reminder, onChange }: Props) {
  return (
    <Field label="Reminder">
      <ChipGroup label="Reminder">
        {REMINDER_CHOICES.map(({ value, label }) => (
          <Chip
            key={label}
            testID={`reminder-${value ?? 'none'}`}
            label={label}
            isSelected={value === reminder.reminderOffsetMin}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
      <ReminderOutlook reminder={reminder} ifItWillRing={BROWSER_LIMIT} />
    </Field>
  );
}
