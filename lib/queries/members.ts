import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  listMembers,
  removeMember,
  revokeAllInvites,
  transferOwnership,
  updateMember,
  type MemberRead,
  type MemberUpdate,
} from '@/services/api';

import { circleListKey, refreshCircles } from './circles';
import { useCurrentUser } from './me';
import { useApiMutation, type ApiMutation } from './useApiMutation';

type RoleChange = { userId: string; role: MemberUpdate['role'] };

type MemberRemoval = { userId: string; shouldRevokeInvites: boolean };

function getMembersKey(circleId: string): QueryKey {
  return ['circles', circleId, 'members'];
}

export function useMembers(): UseQueryResult<MemberRead[]> {
  const circle = useActiveCircle();
  return useQuery({
    queryKey: getMembersKey(circle.id),
    queryFn: async () => (await listMembers({ path: { circle_id: circle.id } })).data,
    // People join from other devices while the owner waits to see them.
    staleTime: 0,
  });
}

export function useChangeMemberRole(): ApiMutation<unknown, RoleChange> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: ({ userId, role }: RoleChange) =>
      updateMember({ path: { circle_id: circle.id, user_id: userId }, body: { role } }),
    invalidates: [getMembersKey(circle.id)],
  });
}

export function useRemoveMember(): ApiMutation<void, MemberRemoval> {
  const circle = useActiveCircle();
  return useApiMutation({
    async mutationFn({ userId, shouldRevokeInvites }: MemberRemoval) {
      // Revoking first leaves no moment in which the removed member can join again.
      if (shouldRevokeInvites) {
        await revokeAllInvites({ path: { circle_id: circle.id } });
      }
      await removeMember({ path: { circle_id: circle.id, user_id: userId } });
    },
    invalidates: [['circles', circle.id], circleListKey],
  });
}

export function useTransferOwnership(): ApiMutation<unknown, string> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: (userId: string) =>
      transferOwnership({ path: { circle_id: circle.id }, body: { user_id: userId } }),
    onSuccess: refreshCircles,
    invalidates: [getMembersKey(circle.id)],
  });
}

export function useLeaveCircle(): ApiMutation<unknown> {
  const circle = useActiveCircle();
  const user = useCurrentUser();
  return useApiMutation({
    mutationFn: () => removeMember({ path: { circle_id: circle.id, user_id: user.id } }),
    onSuccess: refreshCircles,
  });
}
