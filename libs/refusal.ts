/** A write that a rule forbids. Its message is written for the person who tried it. */
export class Refusal extends Error {}

export function describeWriteFailure(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Could not save; try again';
}
