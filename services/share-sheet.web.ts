import type { Sharing } from './sharing';

function ignoreDismissal(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

function downloadBlob(content: Blob, name: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function createSharing(serverUrl: string): Sharing {
  return {
    async share({ title, path }) {
      const url = new URL(path, serverUrl).href;
      if (typeof navigator.share === 'function') {
        await navigator.share({ title, url }).catch(ignoreDismissal);
        return 'offered';
      }
      await navigator.clipboard.writeText(url);
      return 'copied';
    },
    shareText: async ({ name, mimeType, text }) =>
      downloadBlob(new Blob([text], { type: mimeType }), name),
    async shareFile({ name, url }) {
      const response = await fetch(url);
      if (!response.ok)
        throw new Error(`Download of ${name} failed with status ${response.status}`);
      downloadBlob(await response.blob(), name);
    },
  };
}
