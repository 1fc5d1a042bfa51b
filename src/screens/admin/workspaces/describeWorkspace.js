import { getMemberName } from '../../../data/members/memberQueries.js';

/** Returns "Anna Weber", "Anna Weber and 2 more" or "Omar Haddad (deactivated)". */
export function describeOwners({ owners: [firstOwner, ...otherOwners] }) {
  if (!firstOwner) return 'No owner';
  const name = `${getMemberName(firstOwner)}${firstOwner.isActive ? '' : ' (deactivated)'}`;
  return otherOwners.length > 0 ? `${name} and ${otherOwners.length} more` : name;
}
