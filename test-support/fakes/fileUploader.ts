import type { FileUploader } from '@/services/device/fileUploader';

export function createFakeFileUploader(): FileUploader {
  return {};
}
