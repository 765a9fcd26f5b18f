import { AxiosError, isAxiosError } from 'axios';

type ErrorBody = { code?: string; field_errors?: Record<string, string> };

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

/** Returns the HTTP status, or undefined if the server did not answer. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's snake_case error code. */
export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Returns the error code of each rejected request field. */
export function getFieldErrorCodes(error: unknown): Record<string, string> {
  return getErrorBody(error)?.field_errors ?? {};
}

export function isOfflineError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

/** Returns whether the same request may succeed later. */
export function isTemporaryError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isOfflineError(error) || isTimeoutError(error) || status >= 500;
}
