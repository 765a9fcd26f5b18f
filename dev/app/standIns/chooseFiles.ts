import type { LocalFile } from '@/services/device/fileUploader';

type FileDialogOptions = { accept?: string; allowsMultiple?: boolean };

/** Opens the browser's file dialog. Resolves with no files when the user cancels. */
export function chooseFiles({
  accept = '',
  allowsMultiple = false,
}: FileDialogOptions = {}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = allowsMultiple;
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
}
