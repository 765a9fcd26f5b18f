import { router } from 'expo-router';

import { useStartRoute } from '@/lib/session/useAccess';

/** A deep link leaves no history, and Home is not open to a user without a circle. */
export function useCloseJoinFlow(): () => void {
  const startRoute = useStartRoute();
  return () => (router.canGoBack() ? router.back() : router.replace(startRoute));
}
