import { useAtomValue } from 'jotai';
import { Platform } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { useSilence } from '@/hooks/runtime/use-reminders';
import { nowAtom } from '@/hooks/state/now';
import { useDates } from '@/hooks/state/use-dates';
import { describeReminder, type Reminded } from '@/libs/reminder-notice';
import { REMINDER_CHOICES } from '@/libs/reminder-offset';

type Props = { reminder: Reminded; onChange: (offsetMin: number | null) => void };

export function ReminderField({ reminder, onChange }: Props) {
  const notice = describeReminder(reminder, useSilence(), useAtomValue(nowAtom), useDates());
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
      {notice && <Message tone={notice.tone}>{notice.text}</Message>}
      {notice?.whyMoved && <Message tone="note">{notice.whyMoved}</Message>}
      {Platform.OS === 'web' && notice?.state === 'ahead' && (
        <Message tone="note">In a browser, reminders ring only while this page is open.</Message>
      )}
    </Field>
  );
}
