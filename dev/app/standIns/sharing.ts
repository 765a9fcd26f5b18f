import type { Sharing } from '@/services/device/sharing';

/** Copies shared text to the clipboard and downloads shared files. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),

  async shareFile({ name, mimeType, content }) {
    const part = typeof content === 'string' ? content : new Uint8Array(content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    link.download = name;
    link.click();
  },

  async shareDownload({ name, mimeType, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    const content = new Uint8Array(await response.arrayBuffer());
    await browserSharing.shareFile({ name, mimeType, content });
  },

  // Downloads belong to the browser.
  deleteSharedFiles() {},
};
