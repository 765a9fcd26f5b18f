import { useQueryClient } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';

/** Returns the pull-to-refresh handler of a screen that shows several of the circle's resources. */
export function useRefreshCircle(): () => Promise<void> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['circles', circleId] });
}
