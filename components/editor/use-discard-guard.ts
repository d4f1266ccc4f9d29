import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { cancelQuestions, confirm } from '@/components/ui/confirm';

type Guarded = { hasChanges: boolean; isSaving: () => boolean };

/** Holds back every way out of the screen (Cancel, Back, the dismiss gesture) while it has changes. */
export function useDiscardGuard({ hasChanges, isSaving }: Guarded, onDiscard: () => void): void {
  const [isDiscarded, setDiscarded] = useState(false);

  usePreventRemove(hasChanges && !isDiscarded, async ({ repeat }) => {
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
    onDiscard();
    setDiscarded(true);
    repeat();
  });
}
