import type { PhotoPicker } from '@/services/device/photoPicker';

/** Returns one photo for each request. */
export function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
  let photoCount = 0;
  return {
    pickPhotos: jest.fn(async (_request) => {
      photoCount += 1;
      const name = `photo-${photoCount}.jpg`;
      return {
        status: 'picked' as const,
        photos: [{ uri: `file:///${name}`, name, mimeType: 'image/jpeg' }],
      };
    }),
    resolvePhoto: jest.fn((photo) => photo),
    deletePhoto: jest.fn(),
    deleteAllPhotos: jest.fn(),
  };
}
