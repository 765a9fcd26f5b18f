import { useState } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { getErrorStatus } from '@/lib/errors';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { deletePortrait, setPortrait, type PhotoRead } from '@/services/api';
import type { LocalFile } from '@/services/device/fileUploader';
import { uploadFile } from '@/services/uploadFile';

import { useApiMutation, type ApiMutation } from './useApiMutation';

/** `progress` covers all `total` files, from 0 to 1. `number` starts at 1. */
export type UploadProgress = { number: number; total: number; progress: number };

export type PhotoUpload = {
  /** Returns the photo IDs by file URI. A file that an earlier call sent is not sent again. */
  uploadPhotos: (files: LocalFile[]) => Promise<Record<string, string>>;
  /** Makes the next call send every file, after the server has expired an unused upload. */
  resetUploads: () => void;
  progress: UploadProgress | null;
  /** The file that the server refused last, which a retry cannot fix. */
  refusedUri: string | null;
};

export function usePhotoUpload(): PhotoUpload {
  const { id: circleId } = useActiveCircle();
  const { fileUploader } = useDeviceServices();
  const [photoIdsByUri] = useState(() => new Map<string, string>());
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [refusedUri, setRefusedUri] = useState<string | null>(null);

  async function uploadPhoto(file: LocalFile, index: number, total: number): Promise<void> {
    function onProgress(fileProgress: number): void {
      setProgress({ number: index + 1, total, progress: (index + fileProgress) / total });
    }

    onProgress(0);
    try {
      const path = `/circles/${circleId}/photos`;
      const photo = await uploadFile<PhotoRead>(fileUploader, { path, file, onProgress });
      photoIdsByUri.set(file.uri, photo.id);
    } catch (error) {
      const status = getErrorStatus(error);
      setRefusedUri(status === 413 || status === 422 ? file.uri : null);
      throw error;
    } finally {
      setProgress(null);
    }
  }

  async function uploadPhotos(files: LocalFile[]): Promise<Record<string, string>> {
    for (const [index, file] of files.entries()) {
      if (!photoIdsByUri.has(file.uri)) {
        await uploadPhoto(file, index, files.length);
      }
    }
    return Object.fromEntries(photoIdsByUri);
  }

  return { uploadPhotos, resetUploads: () => photoIdsByUri.clear(), progress, refusedUri };
}

type PortraitMutation = ApiMutation<unknown, LocalFile | null> & {
  progress: UploadProgress | null;
};

/** Uploads a file as the person's portrait, or with null removes the portrait. */
export function useSetPortrait(personId: string): PortraitMutation {
  const { id: circleId } = useActiveCircle();
  const { photoPicker } = useDeviceServices();
  const { uploadPhotos, progress } = usePhotoUpload();
  const path = { circle_id: circleId, person_id: personId };
  const mutation = useApiMutation({
    async mutationFn(file: LocalFile | null) {
      if (!file) {
        return deletePortrait({ path });
      }
      const photoIds = await uploadPhotos([file]);
      return setPortrait({ path, body: { photo_id: photoIds[file.uri] } });
    },
    onSuccess: (_response, file) => file && photoPicker.deletePhoto(file),
    // People, the tree, dates and questions all show portraits.
    invalidates: [['circles', circleId]],
  });
  return { ...mutation, progress };
}
