import { useAtomValue } from 'jotai';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { nowAtom } from '@/hooks/state/now';
import { useDates } from '@/hooks/state/use-dates';
import { dateAfter, isOverTenYearsAhead } from '@/libs/deadline';
import { isTimeSkipped } from '@/libs/form';

import { DeadlineInputs } from './deadline-inputs';
import { useFormValue, type Form } from './form-state';

const QUICK_DATES = [
  { label: 'Today', days: 0, testID: 'deadline-today' },
  { label: 'Tomorrow', days: 1, testID: 'deadline-tomorrow' },
  { label: 'In a week', days: 7, testID: 'deadline-week' },
];

export function DeadlineField({ form }: { form: Form }) {
  const now = useAtomValue(nowAtom);
  const dates = useDates();
  const date = useFormValue(form, (state) => state.date);
  const time = useFormValue(form, (state) => state.time);
  const deadline = useFormValue(form, (state) => state.deadline);
  const isCompleted = useFormValue(form, ({ project }) => project?.status === 'completed');
  const error = useFormValue(form, ({ errors }) => errors.deadline);

  return (
    <Field label="Deadline">
      <DeadlineInputs date={date} time={time} isInvalid={!!error} onChange={form.change} />
      <ChipGroup label="Quick dates">
        {QUICK_DATES.map(({ days, ...chip }) => (
          <Chip
            key={days}
            {...chip}
            isSelected={date === dateAfter(now, days)}
            onPress={() => form.change({ date: dateAfter(now, days) })}
          />
        ))}
      </ChipGroup>
      {error && <Message tone="error">{error}</Message>}
      {deadline !== null && isTimeSkipped(time, deadline) && (
        <Message tone="warning">
          {`The clocks skip that time, so the deadline will be ${dates.time(deadline)}`}
        </Message>
      )}
      {deadline !== null && Date.parse(deadline) < now && !isCompleted && (
        <Message tone="warning">This deadline has already passed</Message>
      )}
      {deadline !== null && isOverTenYearsAhead(deadline, now) && (
        <Message tone="warning">This deadline is more than ten years ahead</Message>
      )}
    </Field>
  );
}
