import type { PhotoPicker } from '@/services/device/photoPicker';

import { chooseFiles, toLocalFile } from './chooseFiles';

/** Both sources open the file dialog. Unlike the phone's copies, object URLs end with the page. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos({ maxCount }) {
    const files = await chooseFiles({ accept: 'image/*,.heic', allowsMultiple: maxCount > 1 });
    return { status: 'picked', photos: files.slice(0, maxCount).map(toLocalFile) };
  },

  resolvePhoto: (photo) => photo,

  deletePhoto({ uri }) {
    URL.revokeObjectURL(uri);
  },

  deleteAllPhotos() {},
};
