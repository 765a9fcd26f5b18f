import type { DocumentPicker } from '@/services/device/documentPicker';

import { chooseFiles, toLocalFile } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { ...toLocalFile(file), byteCount: file.size } : null;
  },
};
