export type FileUploader = Record<string, never>;

export const nativeFileUploader: FileUploader = {};
