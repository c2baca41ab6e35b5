/** Registers the service worker that the build writes. Browsers allow one only over https. */
export function enableOfflineStart(): void {
  if (!('serviceWorker' in navigator)) return;

  window.addEventListener('load', () => {
    const isInstalled = window.matchMedia('(display-mode: standalone)').matches;
    // The app works online without either, and both are tried again at the next start.
    void Promise.allSettled([
      navigator.serviceWorker.register('/app/service-worker.js'),
      // Protects queued edits from eviction. Firefox asks the user, so a mere visit does not.
      isInstalled && navigator.storage.persist(),
    ]);
  });
}
