import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void) {
  visualViewport?.addEventListener('resize', onChange);
  visualViewport?.addEventListener('scroll', onChange);
  return () => {
    visualViewport?.removeEventListener('resize', onChange);
    visualViewport?.removeEventListener('scroll', onChange);
  };
}

function measure(): number {
  if (!visualViewport) return 0;
  const { height, scale, offsetTop } = visualViewport;
  return Math.max(0, Math.round(innerHeight - height * scale - offsetTop));
}

/** A phone's browser lays its keyboard over the page, and shrinks only the visual viewport. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, measure);
}
