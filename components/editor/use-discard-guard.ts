import { usePreventRemove } from 'expo-router';

import { cancelQuestions, confirm } from '@/components/ui/confirm';

type Guarded = { hasChanges: boolean; isSaving: () => boolean; discard: () => void };

/** Holds back every way out of the screen (Cancel, Back, the dismiss gesture) while it has changes. */
export function useDiscardGuard({ hasChanges, isSaving, discard }: Guarded): void {
  usePreventRemove(hasChanges, async ({ repeat }) => {
    // It is too late to discard, and the form must still be here if the write fails.
    if (isSaving()) return;
    cancelQuestions();
    const isAccepted = await confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      acceptLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (!isAccepted) return;
    discard();
    repeat();
  });
}
