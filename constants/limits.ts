// Limits that the server enforces too are in contracts/.

export const MAX_SOFTWARE_NOTES_LENGTH = 2_000;
export const MAX_TRIP_DISTANCE = 5_000;
export const MAX_CHARGING_KWH = 300;
export const MAX_ESTIMATED_RANGE = 2_000;
export const MAX_INTERVAL_MONTHS = 600;
export const MAX_RATE_CENTS_PER_MILE = 500;

/** Calls per month on the free plan, for diagnoses and for extractions each. */
export const FREE_MONTHLY_QUOTA = 5;
