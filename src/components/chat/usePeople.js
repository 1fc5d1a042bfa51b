import { useMemo } from 'react';
import { useAccount } from '../../data/account/accountHooks.js';
import { useMembers } from '../../data/members/memberHooks.js';
import { getMemberName } from '../../data/members/memberQueries.js';

/**
 * Returns `{ currentUserId, activePeople: [{userId, name, role}], getName(userId) }`.
 * `getName` also names removed members, whose messages remain.
 */
export function usePeople(workspaceId) {
  const { user } = useAccount();
  const { data: members } = useMembers(workspaceId);

  return useMemo(() => {
    const people = (members ?? []).map((member) => ({ ...member, name: getMemberName(member) }));
    const names = new Map(people.map(({ userId, name }) => [userId, name]));
    if (user) names.set(user.id, getMemberName(user));
    return {
      currentUserId: user?.id,
      activePeople: people.filter(({ status }) => status === 'active'),
      getName: (userId) => names.get(userId) ?? 'Former member',
    };
  }, [members, user]);
}
