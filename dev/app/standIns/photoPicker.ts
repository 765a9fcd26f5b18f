import type { LocalFile } from '@/services/device/fileUploader';
import type { PhotoPicker } from '@/services/device/photoPicker';

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,.heic';
    input.multiple = allowsMultiple;
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
}

/** Both sources open the file dialog. Unlike the phone's copies, object URLs end with the page. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos({ maxCount }) {
    const files = await chooseFiles(maxCount > 1);
    return { status: 'picked', photos: files.slice(0, maxCount).map(toLocalFile) };
  },

  deletePhoto({ uri }) {
    URL.revokeObjectURL(uri);
  },

  deleteAllPhotos() {},
};
