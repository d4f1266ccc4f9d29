import { startTransition, useEffect, useState } from 'react';

/** Turns true `ms` after mounting, in a draw that gives way to any touch. */
export function useHasWaited(ms: number): boolean {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setWaited(true)), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasWaited;
}
