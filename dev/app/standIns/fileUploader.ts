import type { FileUploader } from '@/services/device/fileUploader';

export const browserFileUploader: FileUploader = {};
