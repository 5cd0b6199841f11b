export const CLEARED_MESSAGE = 'cleared';

/** A page that clears the storage of the origin it is loaded in, then posts the result to its WebView. */
export const CLEAR_STORAGE_HTML = `<script>
  function deleteDatabase({ name }) {
    return new Promise((resolve, reject) => {
      const request = indexedDB.deleteDatabase(name);
      request.onsuccess = resolve;
      request.onerror = reject;
    });
  }

  async function clearStorage() {
    localStorage.clear();
    await Promise.all((await indexedDB.databases()).map(deleteDatabase));
    // The Cache API exists only in a secure context.
    if (window.caches) await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
  }

  clearStorage().then(
    () => window.ReactNativeWebView.postMessage('${CLEARED_MESSAGE}'),
    () => window.ReactNativeWebView.postMessage('failed'),
  );
</script>`;
