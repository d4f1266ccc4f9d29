const MOST_CAUSES = 5;
const MOST_FRAMES = 6;

// Engines and native modules quote the values that they complain about.
const QUOTED = /\B["'`“‘].*["'`”’]\B/s;
// What they quote after these words is a name in the code.
const CODE_NAME = /\b(function|Calling the|module|field|Property|reading) '([\w.$]+)'/g;
// Expo chains a native error's causes inside one message.
const NATIVE_CAUSE = '\n→ Caused by: ';
const FRAME = /:\d+:\d+\)?$/;

/** Starts every line that `reportError` logs. */
export const REPORT_TAG = '[Deadlines]';

/** An error whose message may hold a person's text, and is therefore never reported. */
export class PrivateError extends Error {}

/** `error`, then what caused it, and so on. */
export function causesOf(error: unknown, most = MOST_CAUSES): unknown[] {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause === undefined || most === 1 ? [error] : [error, ...causesOf(cause, most - 1)];
}

function safeMessage(error: Error): string {
  // A `SyntaxError` repeats the JSON or the pattern that it could not parse.
  if (error instanceof PrivateError || error.name === 'SyntaxError') return '';
  // Drizzle lists the values of a failed query.
  if ('params' in error) return 'Failed query';
  const parts = error.message.replace(CODE_NAME, '$1 $2').split(NATIVE_CAUSE);
  return parts.map((part) => part.replace(QUOTED, '“…”')).join(NATIVE_CAUSE);
}

function summarize(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  return [error.name, safeMessage(error)].filter(Boolean).join(': ');
}

function framesOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.filter((line) => FRAME.test(line)).slice(0, MOST_FRAMES);
}

/** What went wrong, why and where, without any project's text. */
export function describeError(error: unknown): string {
  return [causesOf(error).map(summarize).join('\nCaused by '), ...framesOf(error)].join('\n');
}

/** The one place that a caught error goes: the device's own log. */
export function reportError(error: unknown): void {
  console.warn(REPORT_TAG, describeError(error));
}
