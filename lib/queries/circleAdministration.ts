import { useActiveCircle } from '@/lib/session/activeCircle';
import { deleteCircle, updateCircle, type CircleRead } from '@/services/api';

import { cacheCircle, refreshCircles } from './circles';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useRenameCircle(): ApiMutation<CircleRead, string> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: async (name: string) =>
      (await updateCircle({ path: { circle_id: circle.id }, body: { name } })).data,
    onSuccess: cacheCircle,
  });
}

export function useDeleteCircle(): ApiMutation<unknown> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: () => deleteCircle({ path: { circle_id: circle.id } }),
    onSuccess: refreshCircles,
  });
}
