import type { PhotoPicker } from '@/services/device/photoPicker';

export const browserPhotoPicker: PhotoPicker = {};
