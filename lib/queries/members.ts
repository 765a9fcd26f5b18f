import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import { listMembers, type MemberRead } from '@/services/api';

export function useMembers(): UseQueryResult<MemberRead[]> {
  const circle = useActiveCircle();
  return useQuery({
    queryKey: ['circles', circle.id, 'members'],
    queryFn: async () => (await listMembers({ path: { circle_id: circle.id } })).data,
  });
}
