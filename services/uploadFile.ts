import type { FileUploader, LocalFile } from './device/fileUploader';
import { httpClient } from './httpClient';

/** Enough for 20 MB at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

type UploadRequest = {
  /** Relative to the API's base URL. */
  path: string;
  file: LocalFile;
  /** Receives the share of bytes sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

/** Posts a multipart `file` field. The generated client cannot, because it requires a Blob. */
export async function uploadFile<Response>(
  fileUploader: FileUploader,
  { path, file, onProgress, signal }: UploadRequest,
): Promise<Response> {
  const formData = await fileUploader.createFormData(file);
  const { data } = await httpClient.post<Response>(path, formData, {
    // Android rejects a multipart body under any other type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data;
}
