/** The local hour at which "tonight" starts in counts and filters. */
export const NIGHT_START_HOUR = 6;

export const DUPLICATE_WINDOW_MS = 3000;
export const TEXT_CAPTURE_TIMEOUT_MS = 8000;
export const AUTO_RETURN_SECONDS = 10;
export const REPEAT_WINDOW_HOURS = 12;
