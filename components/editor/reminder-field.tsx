import { useAtomValue } from 'jotai';
import { Platform } from 'react-native';

import { ReminderOutlook } from '@/components/projects/reminder-outlook';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { nowAtom } from '@/hooks/state/now';
import { REMINDER_CHOICES } from '@/libs/reminder-offset';
import { reminderIfSaved } from '@/libs/reminder-outlook';

import { useFormValue, type Form } from './form-state';

const BROWSER_LIMIT = Platform.OS === 'web' && (
  <Message tone="note">In a browser, reminders ring only while this page is open.</Message>
);

export function ReminderField({ form }: { form: Form }) {
  const project = useFormValue(form, (state) => state.project);
  const deadline = useFormValue(form, (state) => state.deadline);
  const offsetMin = useFormValue(form, (state) => state.reminderOffsetMin);
  const reminder = reminderIfSaved(project, deadline, offsetMin, useAtomValue(nowAtom));
  return (
    <Field label="Reminder">
      <ChipGroup label="Reminder">
        {REMINDER_CHOICES.map(({ value, label }) => (
          <Chip
            key={label}
            testID={`reminder-${value ?? 'none'}`}
            label={label}
            isSelected={value === offsetMin}
            onPress={() => form.change({ reminderOffsetMin: value })}
          />
        ))}
      </ChipGroup>
      <ReminderOutlook reminder={reminder} ifItWillRing={BROWSER_LIMIT} />
    </Field>
  );
}
