import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { LocalFile } from './fileUploader';

export type PhotoRequest = {
  source: 'library' | 'camera';
  maxCount: number;
  /** Lets the user crop one photo to a square. */
  isSquare: boolean;
};

/** `photos` is empty when the user cancels. */
export type PhotoResult = { status: 'picked'; photos: LocalFile[] } | { status: 'cameraDenied' };

export interface PhotoPicker {
  /** The returned files are the app's own copies, and survive a restart until they are deleted. */
  pickPhotos(request: PhotoRequest): Promise<PhotoResult>;
  /** Returns a picked photo with its current URI. iOS moves the app's files on each update. */
  resolvePhoto(photo: LocalFile): LocalFile;
  deletePhoto(photo: LocalFile): void;
  deleteAllPhotos(): void;
}

/** Keeps a 48-megapixel photo under the upload limit. */
const JPEG_QUALITY = 0.85;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'picked-photos');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** The picker writes to the cache directory, which the system may empty under a draft. */
async function storeAsset(asset: ImagePickerAsset): Promise<LocalFile> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const pickedFile = new File(asset.uri);
  const storedFile = new File(directory, `${randomUUID()}${pickedFile.extension}`);
  await pickedFile.move(storedFile);
  return { uri: storedFile.uri, name: storedFile.name, mimeType: asset.mimeType ?? 'image/jpeg' };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount, isSquare }) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'cameraDenied' };
    }
    const options: ImagePickerOptions = {
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
      allowsEditing: isSquare,
      aspect: [1, 1],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker(options);
    // Older Android pickers ignore selectionLimit.
    const acceptedAssets = (assets ?? []).slice(0, maxCount);
    return { status: 'picked', photos: await Promise.all(acceptedAssets.map(storeAsset)) };
  },

  resolvePhoto(photo) {
    return { ...photo, uri: new File(getPhotoDirectory(), photo.name).uri };
  },

  deletePhoto({ name }) {
    deleteIfExists(new File(getPhotoDirectory(), name));
  },

  deleteAllPhotos() {
    deleteIfExists(getPhotoDirectory());
  },
};
