import { catalogs, type Translate, type TranslationKey } from '@/constants/locales';

import {
  getErrorCode,
  getErrorStatus,
  getFieldErrorCodes,
  isOfflineError,
  isTimeoutError,
} from './apiError';

const KEYS_BY_STATUS: Record<number, TranslationKey> = {
  401: 'common.failures.signedOut',
  403: 'common.failures.notAllowed',
  404: 'common.failures.notFound',
  409: 'common.failures.conflict',
  413: 'common.failures.tooLarge',
  422: 'common.failures.invalid',
  429: 'common.failures.rateLimited',
};

/** Their messages make sense only beside the field. */
const GENERIC_FIELD_CODES = ['required', 'too_long', 'invalid'];

/** Searches the `errors` object of every namespace for a server error code. */
function findErrorKey(code: string | undefined): TranslationKey | undefined {
  for (const [namespace, catalog] of Object.entries<object>(catalogs.en)) {
    if (code && 'errors' in catalog && Object.hasOwn(catalog.errors as object, code)) {
      return `${namespace}.errors.${code}` as TranslationKey;
    }
  }
  return undefined;
}

/** Returns what the user reads for any failed request. */
export function getErrorMessage(error: unknown, t: Translate): string {
  if (isOfflineError(error)) {
    return t('common.failures.offline');
  }
  if (isTimeoutError(error)) {
    return t('common.failures.timeout');
  }
  const [fieldErrorKey] = Object.values(getFieldErrorCodes(error))
    .filter((code) => !GENERIC_FIELD_CODES.includes(code))
    .map(findErrorKey);
  const statusKey = KEYS_BY_STATUS[getErrorStatus(error) ?? 0];
  return t(
    findErrorKey(getErrorCode(error)) ?? fieldErrorKey ?? statusKey ?? 'common.failures.unexpected',
  );
}

/** Returns a message for each rejected request field. A nested field counts as its parent. */
export function getFieldErrorMessages(
  error: unknown,
  t: Translate,
): Partial<Record<string, string>> {
  const entries = Object.entries(getFieldErrorCodes(error)).map(([fieldPath, code]) => [
    fieldPath.split('.')[0],
    t(findErrorKey(code) ?? 'common.failures.invalidField'),
  ]);
  return Object.fromEntries(entries);
}
