const STORE_TIMEOUT_MS = 10000;

export type StoreFailure = 'timeout' | 'rejected';

/**
 * Waits at most `STORE_TIMEOUT_MS` for `request`, and never rejects. A timeout
 * does not cancel `request`, so its own handlers still run on a late response.
 */
export function waitForStore(
  request: Promise<unknown>,
): Promise<'completed' | StoreFailure> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve('timeout'), STORE_TIMEOUT_MS);
    request
      .then(
        () => resolve('completed'),
        () => resolve('rejected'),
      )
      .finally(() => clearTimeout(timeoutId));
  });
}
