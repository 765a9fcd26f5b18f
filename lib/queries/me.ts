import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from '@/lib/session/sessionStore';
import { getMe, updateMe, type UserRead, type UserUpdate } from '@/services/api';

import { persister } from './persister';
import { queryClient } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export const meKey = ['me'] as const;

export function useMe(): UseQueryResult<UserRead> {
  return useQuery({
    queryKey: meKey,
    queryFn: async ({ signal }) => (await getMe({ signal })).data,
    enabled: useIsSignedIn(),
  });
}

/** For screens behind the sign-in guard, which renders them only once the user is loaded. */
export function useCurrentUser(): UserRead {
  const { data: user } = useMe();
  if (!user) {
    throw new Error('useCurrentUser must be called in a route that requires sign-in.');
  }
  return user;
}

export async function cacheUser(user: UserRead): Promise<void> {
  queryClient.setQueryData(meKey, user);
  await persister.persistQueryByKey(meKey, queryClient);
}

export function useUpdateProfile(): ApiMutation<UserRead, UserUpdate> {
  return useApiMutation({
    mutationFn: async (body: UserUpdate) => (await updateMe({ body })).data,
    async onSuccess(user, changes) {
      await cacheUser(user);
      // The server writes labels in the user's language and times in the user's zone.
      if (changes.locale || changes.time_zone) {
        void queryClient.invalidateQueries({ queryKey: ['circles'] });
      }
    },
  });
}
