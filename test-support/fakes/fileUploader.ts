import type { FileUploader } from '@/services/device/fileUploader';

export function createFakeFileUploader(): FileUploader {
  return {
    async createFormData({ name }) {
      const formData = new FormData();
      formData.append('file', name);
      return formData;
    },
  };
}
