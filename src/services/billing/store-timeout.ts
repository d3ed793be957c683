const STORE_TIMEOUT_MS = 10000;

/**
 * Settles like `request`, or rejects after `STORE_TIMEOUT_MS`. A timeout does
 * not cancel `request`, so its own handlers still run on a late response.
 */
export function waitForStore<Response>(
  request: Promise<Response>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No store response in ${STORE_TIMEOUT_MS} ms.`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
