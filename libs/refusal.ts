import { PrivateError, reportError } from './errors';

/** Something that a rule forbids. Its message is written for the person who tried it. */
export class Refusal extends PrivateError {
  override name = 'Refusal';
}

export const IN_TRASH = 'This project is in Trash; restore it first';

/** A refusal explains itself. Anything else is a fault: it is reported, and `apology` is shown. */
export function describeFailure(error: unknown, apology: string): string {
  if (!(error instanceof Refusal)) {
    reportError(error);
    return apology;
  }
  if (error.cause) reportError(error.cause);
  return error.message;
}

export function describeWriteFailure(error: unknown): string {
  return describeFailure(error, 'Could not save; try again');
}
