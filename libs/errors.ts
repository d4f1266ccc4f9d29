/** The one place that a caught error goes. */
export function reportError(error: unknown): void {
  console.warn(error instanceof Error ? error.name : typeof error);
}
