import type { DocumentPicker } from '@/services/device/documentPicker';

export function createFakeDocumentPicker(): DocumentPicker {
  return {};
}
