import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
  type CircleRead,
  type InvitePreview,
  type InviteRead,
} from '@/services/api';

import { cacheCircle } from './circles';
import { queryClient } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

function getInvitesKey(circleId: string): QueryKey {
  return ['circles', circleId, 'invites'];
}

/** For the owner only. */
export function useInvites(): UseQueryResult<InviteRead[]> {
  const circle = useActiveCircle();
  return useQuery({
    queryKey: getInvitesKey(circle.id),
    queryFn: async () => (await listInvites({ path: { circle_id: circle.id } })).data,
    staleTime: 0,
  });
}

export function useCreateInvite(): ApiMutation<unknown> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: () => createInvite({ path: { circle_id: circle.id } }),
    // Awaited, so that the button stays busy until the new link is on screen.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getInvitesKey(circle.id) }),
  });
}

export function useRevokeInvite(): ApiMutation<unknown, string> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: (inviteId: string) =>
      revokeInvite({ path: { circle_id: circle.id, invite_id: inviteId } }),
    invalidates: [getInvitesKey(circle.id)],
  });
}

export function useInvitePreview(token: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: ['invitePreview', token],
    queryFn: async () => (await previewInvite({ path: { token } })).data,
    meta: { isPersisted: false },
    gcTime: 0,
  });
}

export function useAcceptInvite(): ApiMutation<CircleRead, string> {
  return useApiMutation({
    mutationFn: async (token: string) => (await acceptInvite({ path: { token } })).data,
    onSuccess: cacheCircle,
  });
}
