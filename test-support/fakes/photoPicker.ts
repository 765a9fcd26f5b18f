import type { PhotoPicker } from '@/services/device/photoPicker';

export function createFakePhotoPicker(): PhotoPicker {
  return {};
}
