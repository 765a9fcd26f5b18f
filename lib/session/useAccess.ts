import type { Href } from 'expo-router';

import { useCircles } from '@/lib/queries/circles';
import { useMe } from '@/lib/queries/me';

import { useOptionalActiveCircle } from './activeCircle';
import { useSessionStore } from './sessionStore';

/** Which routes the user may open. `unavailable` is a session whose user failed to load. */
type Access = 'loading' | 'unavailable' | 'signedOut' | 'profileSetup' | 'account' | 'circle';

export function useAccess(): Access {
  const { status, activeCircleId } = useSessionStore();
  const me = useMe();
  const circles = useCircles();
  const activeCircle = useOptionalActiveCircle();

  if (status !== 'signedIn') {
    return status === 'signedOut' ? 'signedOut' : 'loading';
  }
  if (!me.data) {
    return me.isFetched ? 'unavailable' : 'loading';
  }
  if (me.data.display_name === null) {
    return 'profileSetup';
  }
  if (activeCircle) {
    return 'circle';
  }
  return activeCircleId && !circles.isFetched ? 'loading' : 'account';
}

/** Whether sign-in and profile setup are complete. */
export function useHasProfile(): boolean {
  const access = useAccess();
  return access === 'account' || access === 'circle';
}

const START_ROUTES: Partial<Record<Access, Href>> = {
  signedOut: '/sign-in',
  profileSetup: '/profile-setup',
  account: '/circles',
};

/** Returns the first route that the guards allow. Navigation to a guarded route is ignored. */
export function useStartRoute(): Href {
  return START_ROUTES[useAccess()] ?? '/';
}
