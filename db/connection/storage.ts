/** A phone gives the app its documents to itself, and never evicts them. */
export async function claimStorage(_databaseName: string): Promise<void> {}

export const FAILED_WRITE_BREAKS_CONNECTION: boolean = false;
