import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from '@/lib/session/sessionStore';
import {
  createCircle,
  listCircles,
  updateCircle,
  type CircleCreate,
  type CircleRead,
} from '@/services/api';

import { persister } from './persister';
import { circleListKey, evictQueries, queryClient } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export { circleListKey };

function getCachedCircles(): CircleRead[] {
  return queryClient.getQueryData<CircleRead[]>(circleListKey) ?? [];
}

/** Also evicts each circle that the user has left, and refetches one where their role changed. */
async function fetchCircles({ signal }: { signal: AbortSignal }): Promise<CircleRead[]> {
  const { data: circles } = await listCircles({ signal });
  for (const cachedCircle of getCachedCircles()) {
    const queryKey = ['circles', cachedCircle.id];
    const circle = circles.find(({ id }) => id === cachedCircle.id);
    if (!circle) {
      await evictQueries(queryKey);
    } else if (circle.role !== cachedCircle.role) {
      // Cached records carry `can_edit`.
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  return circles;
}

export function useCircles(): UseQueryResult<CircleRead[]> {
  return useQuery({ queryKey: circleListKey, queryFn: fetchCircles, enabled: useIsSignedIn() });
}

/** Call it after leaving or deleting a circle. */
export async function refreshCircles(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: circleListKey, refetchType: 'all' });
}

/** Adds or replaces a circle that the server has just returned. */
export async function cacheCircle(circle: CircleRead): Promise<void> {
  await queryClient.cancelQueries({ queryKey: circleListKey });
  const circles = getCachedCircles();
  const index = circles.findIndex(({ id }) => id === circle.id);
  const updatedCircles = [...circles];
  updatedCircles[index === -1 ? circles.length : index] = circle;
  queryClient.setQueryData(circleListKey, updatedCircles);
  await persister.persistQueryByKey(circleListKey, queryClient);
  void refreshCircles();
}

export function useCreateCircle(): ApiMutation<CircleRead, CircleCreate> {
  return useApiMutation({
    async mutationFn(body: CircleCreate) {
      const { name, type } = body;
      const { data: circle } = await createCircle({ body });
      if (circle.name === name && circle.type === type) {
        return circle;
      }
      // The server replayed an earlier attempt, and the form has changed since.
      return (await updateCircle({ path: { circle_id: circle.id }, body: { name, type } })).data;
    },
    onSuccess: cacheCircle,
  });
}
