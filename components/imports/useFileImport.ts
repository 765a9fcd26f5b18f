import { isAxiosError } from 'axios';
import { useState } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { getErrorCode, getErrorMessage, getErrorStatus, reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { usePreviewFile } from '@/lib/queries/imports';
import type { DateOrder, ImportErrorResponse, ImportPreview } from '@/services/api';
import type { PickedDocument } from '@/services/device/documentPicker';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

type FileImportState =
  | { step: 'idle' }
  | { step: 'uploading'; file: PickedDocument; progress: number }
  | { step: 'dateOrder'; file: PickedDocument; ambiguousDate: string }
  | { step: 'rejected'; file: PickedDocument; reason: string }
  | { step: 'review'; preview: ImportPreview };

type FileImport = {
  state: FileImportState;
  chooseFile: () => void;
  uploadFile: (file: PickedDocument, dateOrder?: DateOrder) => void;
  reset: () => void;
};

function getErrorValue(error: unknown): string {
  return (isAxiosError<ImportErrorResponse>(error) && error.response?.data.value) || '';
}

/** Takes a file from the picker to its preview. */
export function useFileImport(): FileImport {
  const { t } = useTranslation();
  const { documentPicker } = useDeviceServices();
  const previewFile = usePreviewFile();
  const [state, setState] = useState<FileImportState>({ step: 'idle' });

  function getRejectionReason(error: unknown): string {
    const code = getErrorCode(error);
    if (code === 'import_encoding_mismatch' || code === 'import_csv_malformed') {
      return t(`imports.file.${code}`, { value: getErrorValue(error) });
    }
    return getErrorStatus(error) === 413 ? t('imports.file.tooLarge') : getErrorMessage(error, t);
  }

  function handleUploadError(file: PickedDocument, error: unknown): true {
    if (getErrorCode(error) === 'import_date_order_required') {
      setState({ step: 'dateOrder', file, ambiguousDate: getErrorValue(error) });
    } else {
      setState({ step: 'rejected', file, reason: getRejectionReason(error) });
    }
    return true;
  }

  function uploadFile(file: PickedDocument, dateOrder?: DateOrder): void {
    // The server would cut the upload short, which a phone reports as a lost connection.
    if ((file.byteCount ?? 0) > MAX_FILE_BYTES) {
      setState({ step: 'rejected', file, reason: t('imports.file.tooLarge') });
      return;
    }
    // A throttled progress event can arrive after the response.
    const onProgress = (progress: number): void =>
      setState((current) => (current.step === 'uploading' ? { ...current, progress } : current));
    setState({ step: 'uploading', file, progress: 0 });
    previewFile.mutate(
      { file, dateOrder, onProgress },
      {
        onSuccess: (preview) => setState({ step: 'review', preview }),
        onError: (error) => handleUploadError(file, error),
      },
    );
  }

  function chooseFile(): void {
    documentPicker.pickDocument().then((file) => file && uploadFile(file), reportError);
  }

  return { state, chooseFile, uploadFile, reset: () => setState({ step: 'idle' }) };
}
