/** A page that clears the storage of the origin it is loaded in, then posts a message to its WebView. */
export const CLEAR_STORAGE_HTML = `<script>
  function deleteDatabase({ name }) {
    return new Promise((resolve) => {
      const request = indexedDB.deleteDatabase(name);
      request.onsuccess = resolve;
      request.onerror = resolve;
    });
  }

  async function clearStorage() {
    localStorage.clear();
    await Promise.all((await indexedDB.databases()).map(deleteDatabase));
    await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
  }

  clearStorage().finally(() => window.ReactNativeWebView.postMessage('cleared'));
</script>`;
