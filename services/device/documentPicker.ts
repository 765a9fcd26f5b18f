export type DocumentPicker = Record<string, never>;

export const nativeDocumentPicker: DocumentPicker = {};
