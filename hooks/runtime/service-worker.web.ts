import { reportError } from '@/libs/errors';

/** Lets the web build open offline. Only `build:web` generates the worker, and not every browser allows one. */
export function registerServiceWorker(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(reportError);
}
