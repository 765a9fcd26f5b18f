import { router } from 'expo-router';
import { useEffect } from 'react';

import { setPendingInviteToken, usePendingInviteStore } from '@/lib/stores/pendingInvite';

/** Reopens a pending invite. Mounted after the root stack once profile setup is complete. */
export function PendingInviteRedirect(): null {
  const token = usePendingInviteStore((state) => state.token);

  useEffect(() => {
    if (token) {
      setPendingInviteToken(null);
      router.navigate({ pathname: '/join/[token]', params: { token } });
    }
  }, [token]);

  return null;
}
