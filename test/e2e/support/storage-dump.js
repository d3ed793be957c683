/** Runs in the page, so it must not reference anything outside its own body. */
async function readWebStorage() {
  const cachedUrls = {};
  for (const cacheName of await caches.keys()) {
    const cache = await caches.open(cacheName);
    cachedUrls[cacheName] = (await cache.keys()).map(request => request.url);
  }
  const rootDirectory = await navigator.storage.getDirectory();
  return {
    localStorage: { ...localStorage },
    sessionStorage: { ...sessionStorage },
    caches: cachedUrls,
    files: await Array.fromAsync(rootDirectory.keys()),
  };
}

/**
 * Returns all that the origin has stored. `localStorage`, `sessionStorage` and
 * `caches` are objects; `indexedDB` (databases with their records) and `files`
 * (names in the origin private file system) are arrays.
 */
export async function dumpBrowserStorage(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return {
    ...(await page.evaluate(readWebStorage)),
    indexedDB: origins.flatMap(origin => origin.indexedDB ?? []),
  };
}
