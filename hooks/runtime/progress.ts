import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { atom, useSetAtom } from 'jotai';

import { reportError } from '@/libs/errors';
import type { OnProgress } from '@/libs/progress';

import { onceOutOfForeground } from './foreground';

const DRAW_EVERY_MS = 50;

/** The long job that is under way. It outlives the screen that started it. */
export const progressAtom = atom<{ label: string; fraction: number } | null>(null);

/** The job may hold the database meanwhile, and Android runs no timer while the app is paused. */
function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = onceOutOfForeground(resolve);
    setTimeout(() => {
      stopWatching();
      resolve();
    });
  });
}

/** Not `useKeepAwake`: in a browser it never lets go of a lock that is granted after the job ends. */
function keepAwakeDuring(job: Promise<unknown>): void {
  activateKeepAwakeAsync()
    .then(() => Promise.allSettled([job]))
    .then(() => deactivateKeepAwake())
    .catch(reportError);
}

/** Returns a runner that shows a job's progress, with the screen awake and drawing. */
export function useWithProgress() {
  const setProgress = useSetAtom(progressAtom);

  return <Result>(label: string, job: (onProgress: OnProgress) => Promise<Result>) => {
    let drawnAt = -Infinity;
    async function onProgress(fraction: number) {
      if (fraction < 1 && performance.now() - drawnAt < DRAW_EVERY_MS) return;
      setProgress({ label, fraction });
      await letScreenDraw();
      drawnAt = performance.now();
    }

    const running = onProgress(0).then(() => job(onProgress));
    keepAwakeDuring(running);
    return running.finally(() => setProgress(null));
  };
}
