import { catalogs, type Translate, type TranslationKey } from '@/constants/locales';

import { getErrorCode, getErrorStatus, isOfflineError, isTimeoutError } from './apiError';

const KEYS_BY_STATUS: Record<number, TranslationKey> = {
  401: 'common.failures.signedOut',
  403: 'common.failures.notAllowed',
  404: 'common.failures.notFound',
  409: 'common.failures.conflict',
  413: 'common.failures.tooLarge',
  422: 'common.failures.invalid',
  429: 'common.failures.rateLimited',
};

/** Searches the `errors` object of every namespace for a server error code. */
export function findErrorKey(code: string | undefined): TranslationKey | undefined {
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
  const statusKey = KEYS_BY_STATUS[getErrorStatus(error) ?? 0];
  return t(findErrorKey(getErrorCode(error)) ?? statusKey ?? 'common.failures.unexpected');
}
