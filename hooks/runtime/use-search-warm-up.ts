import { useEffect } from 'react';

import { useServices } from '../services';

// Long enough for the first screen to be read and drawn.
const AFTER_LAUNCH_MS = 250;

/** Reads the word list in the lull after launch, so that no list or guess shares its time. */
export function useSearchWarmUp(): void {
  const { search } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => void search.prepare(), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [search]);
}
