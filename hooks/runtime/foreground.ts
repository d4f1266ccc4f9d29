import { AppState } from 'react-native';

/** Calls `listener` once, now if it can. Returns what calls it off. */
function once(wantsActive: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', check);
  function check() {
    if ((AppState.currentState === 'active') !== wantsActive) return;
    subscription.remove();
    listener();
  }
  check();
  return () => subscription.remove();
}

export const onceInForeground = (listener: () => void) => once(true, listener);
export const onceOutOfForeground = (listener: () => void) => once(false, listener);
