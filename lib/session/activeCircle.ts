import { createContext, use } from 'react';

import { useCircles } from '@/lib/queries/circles';
import type { CircleRead } from '@/services/api';

import { useSessionStore } from './sessionStore';

export const ActiveCircleContext = createContext<CircleRead | null>(null);

/** Returns the circle that the user opened last, if they are still a member of it. */
export function useOptionalActiveCircle(): CircleRead | undefined {
  const activeCircleId = useSessionStore((state) => state.activeCircleId);
  return useCircles().data?.find(({ id }) => id === activeCircleId);
}

/** For screens under app/(circle). */
export function useActiveCircle(): CircleRead {
  const circle = use(ActiveCircleContext);
  if (!circle) {
    throw new Error('useActiveCircle must be called in a route under app/(circle).');
  }
  return circle;
}
