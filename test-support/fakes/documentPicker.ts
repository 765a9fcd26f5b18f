import type { DocumentPicker, PickedDocument } from '@/services/device/documentPicker';

export function createFakeDocumentPicker(overrides: Partial<PickedDocument> = {}): DocumentPicker {
  const document = { uri: 'file:///family.ged', name: 'family.ged', mimeType: 'text/plain' };
  return { pickDocument: async () => ({ ...document, ...overrides }) };
}
