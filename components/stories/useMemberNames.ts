import { useMembers } from '@/lib/queries/members';

/** Returns the names of `userIds`, or null unless all of them are known. */
export function useMemberNames(userIds: readonly string[]): string | null {
  const { data: members = [] } = useMembers();
  const names = members
    .filter((member) => userIds.includes(member.user_id))
    .flatMap((member) => member.display_name ?? []);
  return names.length === userIds.length ? names.join(', ') : null;
}
