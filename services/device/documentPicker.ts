import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './fileUploader';

export type PickedDocument = LocalFile & { byteCount?: number };

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Phones know no MIME type for GEDCOM, so any filter would grey those files out.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    if (!assets) {
      return null;
    }
    const [{ uri, name, mimeType, size }] = assets;
    return { uri, name, mimeType: mimeType ?? 'application/octet-stream', byteCount: size };
  },
};
