export type PhotoPicker = Record<string, never>;

export const nativePhotoPicker: PhotoPicker = {};
