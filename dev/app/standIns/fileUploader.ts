import type { FileUploader } from '@/services/device/fileUploader';

export const browserFileUploader: FileUploader = {
  async createFormData({ uri, name }) {
    const response = await fetch(uri);
    const formData = new FormData();
    formData.append('file', await response.blob(), name);
    return formData;
  },
};
