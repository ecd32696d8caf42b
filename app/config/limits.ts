export const REQUEST_TIMEOUT_MS = 8_000;

/** Interval at which a failed query repeats until the server answers. */
export const RECOVERY_INTERVAL_MS = 10_000;

export const CLOSING_SOON_MINUTES = 30;

/** A listing older than this asks the user to call first. */
export const STALE_LISTING_DAYS = 365;

export const MAX_HANDOUT_RESOURCES = 10;
