import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Message } from '@/components/ui/message';
import { useSilence } from '@/hooks/runtime/use-reminders';
import { nowAtom } from '@/hooks/state/now';
import { useDates } from '@/hooks/state/use-dates';
import { describeReminder, type Reminded } from '@/libs/reminder-outlook';

type Props = { reminder: Reminded; ifItWillRing?: ReactNode };

/** The lines that say when a reminder will ring, or why it will not. */
export function ReminderOutlook({ reminder, ifItWillRing }: Props) {
  const now = useAtomValue(nowAtom);
  const { willRing, lines } = describeReminder(reminder, useSilence(), now, useDates());
  return (
    <>
      {lines.map(({ tone, text }) => (
        <Message key={text} tone={tone}>
          {text}
        </Message>
      ))}
      {willRing && ifItWillRing}
    </>
  );
}
