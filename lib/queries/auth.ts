import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { scheduleRevocation } from '@/lib/session/revocation';
import { clearOtherUserData, clearSession, startSession } from '@/lib/session/sessionStore';
import { clearSentCode, recordSentCode } from '@/lib/stores/sentCode';
import {
  requestSignInCode,
  verifySignInCode,
  type SignInCodeVerification,
  type SignInResult,
} from '@/services/api';

import { cacheUser } from './me';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useRequestSignInCode(): ApiMutation<unknown, string> {
  const { locale } = useTranslation();
  return useApiMutation({
    mutationFn: (email: string) => requestSignInCode({ body: { email, locale } }),
    onSuccess: (_response, email) => recordSentCode(email),
  });
}

export function useVerifySignInCode(): ApiMutation<SignInResult, SignInCodeVerification> {
  const deviceServices = useDeviceServices();
  return useApiMutation({
    mutationFn: async (body: SignInCodeVerification) => (await verifySignInCode({ body })).data,
    async onSuccess({ token, user }) {
      clearSentCode();
      await clearOtherUserData(deviceServices, user.id);
      await cacheUser(user);
      await startSession(deviceServices, token);
    },
  });
}

export function useSignOut(): ApiMutation<void> {
  const deviceServices = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      await scheduleRevocation(deviceServices.tokenStorage);
      await clearSession(deviceServices);
    },
  });
}
