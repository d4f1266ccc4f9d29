import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/** Holds back every way out of the screen (Cancel, Back, the dismiss gesture) while it has changes. */
export function useDiscardGuard(hasChanges: boolean) {
  const [heldExit, setHeldExit] = useState<{ repeat: () => void } | null>(null);
  const [isReleased, setReleased] = useState(false);
  const disablePrevention = usePreventRemove(hasChanges && !isReleased, ({ repeat }) =>
    setHeldExit({ repeat }),
  );

  /** Leaves by `exit` without asking. */
  function release(exit: () => void) {
    setHeldExit(null);
    setReleased(true);
    disablePrevention();
    exit();
  }

  return {
    isAsking: heldExit !== null,
    stay: () => setHeldExit(null),
    discard: () => heldExit && release(heldExit.repeat),
    release,
  };
}
