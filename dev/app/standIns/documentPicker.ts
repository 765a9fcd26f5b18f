import type { DocumentPicker } from '@/services/device/documentPicker';

export const browserDocumentPicker: DocumentPicker = {};
