/** The local hour at which the morning summary comes. */
export const SUMMARY_HOUR = 8;
