import type { Documents } from '@/services/device/documents';

/** The dev server prints, and a download takes the place of the share sheet. */
export function createDocuments(apiUrl: string): Documents {
  return {
    async printPdf(html) {
      const response = await fetch(`${apiUrl}/preview/print`, { method: 'POST', body: html });
      if (!response.ok) throw new Error('The dev server could not print. Is Chromium installed?');
      return URL.createObjectURL(await response.blob());
    },
    async share(uri, type) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: `waypost.${type}`,
      }).click();
    },
  };
}
