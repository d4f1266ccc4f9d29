import { reportError } from '@/libs/errors';

/** The calls of one pass. One that fails is reported, and stops no other. */
export class Attempts {
  hasFailed = false;

  /** Undefined if the call fails. */
  async resultOf<Result>(call: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await call();
    } catch (error) {
      reportError(error);
      this.hasFailed = true;
      return undefined;
    }
  }

  async succeeds(call: () => Promise<void>): Promise<boolean> {
    return (await this.resultOf(() => call().then(() => true))) ?? false;
  }
}
