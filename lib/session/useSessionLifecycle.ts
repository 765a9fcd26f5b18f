import { useEffect } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { getErrorStatus } from '@/lib/errors';
import { translate } from '@/lib/i18n';
import { useMe } from '@/lib/queries/me';
import { setLocale } from '@/lib/stores/locale';
import { showToast } from '@/lib/stores/toast';
import { useIsOffline } from '@/lib/useIsOffline';
import { httpClient, isCurrentSessionError } from '@/services/httpClient';

import { revokeSignedOutToken } from './revocation';
import { expireSession, restoreSession, setDataOwner, useSessionStore } from './sessionStore';

/** Restores the stored session, ends it when the server rejects it, and follows its user. */
export function useSessionLifecycle(): void {
  const deviceServices = useDeviceServices();
  const status = useSessionStore((state) => state.status);
  const isOffline = useIsOffline();
  const { id: userId, locale: userLocale } = useMe().data ?? {};

  useEffect(() => {
    void restoreSession(deviceServices);
  }, [deviceServices]);

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorStatus(error) === 401 && isCurrentSessionError(error)) {
        void expireSession(deviceServices);
        showToast({ message: translate('common.failures.signedOut'), tone: 'info' });
      }
      throw error;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [deviceServices]);

  useEffect(() => {
    if (status !== 'restoring' && !isOffline) {
      void revokeSignedOutToken(deviceServices.tokenStorage);
    }
  }, [status, isOffline, deviceServices]);

  useEffect(() => {
    if (userId) {
      void setDataOwner(userId);
    }
  }, [userId]);

  useEffect(() => {
    if (userLocale) {
      setLocale(userLocale);
    }
  }, [userLocale]);
}
