import { Platform } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { useReminderNotice } from '@/hooks/runtime/use-reminder-notice';
import type { Project } from '@/libs/project';
import { REMINDER_CHOICES } from '@/libs/reminder-offset';

type Props = {
  value: number | null;
  deadline: string | null;
  project: Project | undefined;
  onChange: (offsetMin: number | null) => void;
};

export function ReminderField({ value, deadline, project, onChange }: Props) {
  const notice = useReminderNotice(deadline, value, project);
  return (
    <Field label="Reminder">
      <ChipGroup label="Reminder">
        {REMINDER_CHOICES.map((choice) => (
          <Chip
            key={choice.label}
            testID={`reminder-${choice.value ?? 'none'}`}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipGroup>
      {notice && <Message tone={notice.tone}>{notice.text}</Message>}
      {Platform.OS === 'web' && value !== null && (
        <Message tone="note">In a browser, reminders ring only while this page is open.</Message>
      )}
    </Field>
  );
}
