/** Where `navigator.connection` exists NetInfo listens only to that, and can miss these events. */
export function addNetworkListener(listener: () => void): void {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
}
