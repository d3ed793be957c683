/**
 * Recognizes a document that is still in view after it was scanned. A key is a
 * duplicate until `windowMs` passes without a sighting of it.
 */
export function createDuplicateFilter(windowMs: number) {
  const lastSeenTimes = new Map<string, number>();
  let latestKey: string | null = null;

  function isWithinWindow(key: string, nowMs: number): boolean {
    const lastSeenMs = lastSeenTimes.get(key);
    // The absolute value keeps a clock that was set back from extending the window.
    return lastSeenMs !== undefined && Math.abs(nowMs - lastSeenMs) <= windowMs;
  }

  return {
    addScannedKey(key: string, nowMs: number): void {
      lastSeenTimes.set(key, nowMs);
      latestKey = key;
    },

    /** Returns whether `key` is a duplicate, and if so restarts its window. */
    recordSighting(key: string, nowMs: number): boolean {
      const isDuplicate = isWithinWindow(key, nowMs);
      if (isDuplicate) {
        lastSeenTimes.set(key, nowMs);
      }
      return isDuplicate;
    },

    /** Call when the reader pauses, so that an expired key is not restarted. */
    deleteExpiredKeys(nowMs: number): void {
      for (const key of lastSeenTimes.keys()) {
        if (!isWithinWindow(key, nowMs)) {
          lastSeenTimes.delete(key);
        }
      }
    },

    /** Call when the reader resumes: the last document may still be in view. */
    restartLatestWindow(nowMs: number): void {
      if (latestKey !== null && lastSeenTimes.has(latestKey)) {
        lastSeenTimes.set(latestKey, nowMs);
      }
    },

    deleteAllKeys(): void {
      lastSeenTimes.clear();
    },
  };
}
