import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccess } from '@/lib/session/useAccess';
import { setPendingInviteToken, usePendingInviteStore } from '@/lib/stores/pendingInvite';

/** Reopens an invite once sign-in and profile setup are complete. Rendered after the root stack. */
export function PendingInviteRedirect(): null {
  const access = useAccess();
  const token = usePendingInviteStore((state) => state.token);
  const canJoin = access === 'account' || access === 'circle';

  useEffect(() => {
    if (canJoin && token) {
      setPendingInviteToken(null);
      router.navigate({ pathname: '/join/[token]', params: { token } });
    }
  }, [canJoin, token]);

  return null;
}
