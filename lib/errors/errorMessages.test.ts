import { translators } from '@/lib/i18n';
import { httpClient } from '@/services/httpClient';
import {
  createApiFailure,
  installFakeApi,
  offlineFailure,
  timeoutFailure,
} from '@/test-support/fakeApi';

import { getErrorMessage } from './errorMessages';

it.each([
  ['no connection', offlineFailure, 'common.failures.offline'],
  ['a timeout', timeoutFailure, 'common.failures.timeout'],
  ['401', createApiFailure(401, 'unlisted'), 'common.failures.signedOut'],
  ['403', createApiFailure(403, 'unlisted'), 'common.failures.notAllowed'],
  ['404', createApiFailure(404, 'unlisted'), 'common.failures.notFound'],
  ['409', createApiFailure(409, 'unlisted'), 'common.failures.conflict'],
  ['422', createApiFailure(422, 'unlisted', { name: 'required' }), 'common.failures.invalid'],
  ['429', createApiFailure(429, 'unlisted'), 'common.failures.rateLimited'],
  ['500', createApiFailure(500, 'unlisted'), 'common.failures.unexpected'],
  ['a translated code', createApiFailure(403, 'owner_only'), 'common.errors.owner_only'],
  [
    'a translated field code',
    createApiFailure(422, 'unlisted', { code: 'code_wrong' }),
    'auth.errors.code_wrong',
  ],
] as const)('describes %s', async (_name, failure, expectedKey) => {
  installFakeApi({ 'GET /me': failure });

  const error = await httpClient.get('/me').catch((caughtError) => caughtError);

  expect(getErrorMessage(error, translators.ru)).toBe(translators.ru(expectedKey));
});
