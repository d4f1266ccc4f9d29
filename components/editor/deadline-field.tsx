import { useAtomValue } from 'jotai';

import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { nowAtom } from '@/hooks/state/now';
import { useDates } from '@/hooks/state/use-dates';
import { isTimeSkipped, type Draft, type DraftChanges } from '@/libs/draft';

import { DeadlineInputs } from './deadline-inputs';

type Props = {
  draft: Draft;
  deadline: string | null;
  isCompleted: boolean;
  error?: string;
  onChange: (change: DraftChanges) => void;
};

export function DeadlineField({ draft, deadline, isCompleted, error, onChange }: Props) {
  const now = useAtomValue(nowAtom);
  const dates = useDates();
  return (
    <Field label="Deadline" error={error}>
      <DeadlineInputs date={draft.date} time={draft.time} isInvalid={!!error} onChange={onChange} />
      {deadline !== null && isTimeSkipped(draft, deadline) && (
        <Message tone="warning">
          {`The clocks skip that time, so the deadline will be ${dates.time(deadline)}`}
        </Message>
      )}
      {deadline !== null && Date.parse(deadline) < now && !isCompleted && (
        <Message tone="warning">This deadline has already passed</Message>
      )}
    </Field>
  );
}
