import { useEffect } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { getErrorStatus } from '@/lib/errors';
import { translate } from '@/lib/i18n';
import { useMe } from '@/lib/queries/me';
import { setLocale } from '@/lib/stores/locale';
import { showToast } from '@/lib/stores/toast';
import { httpClient } from '@/services/httpClient';

import { clearSession, restoreSession, useSessionStore } from './sessionStore';

/** Restores the stored session, ends it when the server rejects it, and follows its language. */
export function useSessionLifecycle(): void {
  const deviceServices = useDeviceServices();
  const userLocale = useMe().data?.locale;

  useEffect(() => {
    void restoreSession(deviceServices);
  }, [deviceServices]);

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorStatus(error) === 401 && useSessionStore.getState().status === 'signedIn') {
        void clearSession(deviceServices);
        showToast({ message: translate('common.failures.signedOut'), tone: 'info' });
      }
      throw error;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [deviceServices]);

  useEffect(() => {
    if (userLocale) {
      setLocale(userLocale);
    }
  }, [userLocale]);
}
