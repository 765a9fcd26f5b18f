import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { clearSession, startSession } from '@/lib/session/sessionStore';
import {
  requestSignInCode,
  signOut,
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
  });
}

export function useVerifySignInCode(): ApiMutation<SignInResult, SignInCodeVerification> {
  const deviceServices = useDeviceServices();
  return useApiMutation({
    mutationFn: async (body: SignInCodeVerification) => (await verifySignInCode({ body })).data,
    async onSuccess({ token, user }) {
      await cacheUser(user);
      await startSession(deviceServices, token);
    },
  });
}

export function useSignOut(): ApiMutation<void> {
  const deviceServices = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      // Without a connection the token cannot be revoked, but the device must still forget it.
      await signOut().catch(() => undefined);
      await clearSession(deviceServices);
    },
  });
}
