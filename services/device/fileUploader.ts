/** A file on the device, as a picker returns it. */
export type LocalFile = { uri: string; name: string; mimeType: string };

export interface FileUploader {
  /** Returns a multipart body whose `file` field holds the file. */
  createFormData(file: LocalFile): Promise<FormData>;
}

export const nativeFileUploader: FileUploader = {
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    // React Native streams this descriptor from disk. The DOM's FormData type does not know it.
    formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },
};
