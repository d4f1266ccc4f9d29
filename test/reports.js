import { format } from 'node:util';

import { REPORT_TAG } from '@/libs/errors';

/** What the app has sent to its error reporter during this test. */
export const reports = [];

/** All else that was logged. A test must end with this empty. */
export const noise = [];

export function listenToConsole() {
  for (const level of ['log', 'info', 'warn', 'error']) {
    console[level] = (first, ...rest) =>
      first === REPORT_TAG ? reports.push(rest[0]) : noise.push(format(first, ...rest));
  }
}
