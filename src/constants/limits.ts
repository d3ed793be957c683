export const MIN_AGE_RANGE = { min: 18, max: 25 };
export const RETENTION_DAYS_RANGE = { min: 1, max: 365 };
export const PIN_LENGTH_RANGE = { min: 4, max: 6 };
export const MAX_NOTES_LENGTH = 1000;

export const DEFAULT_MIN_AGE = 21;
export const DEFAULT_RETENTION_DAYS = 30;
