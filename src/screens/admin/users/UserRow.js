import { accentColors } from '@fieldstone/domain';
import { formatCount } from '../../../components/format/formatCount.js';
import { formatElapsedTime } from '../../../components/format/formatRecentTime.js';
import { Avatar, Pill, Switch } from '../../../components/ui/index.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { TableRow } from '../parts/TableRow.js';
import { useUserActions } from './useUserActions.js';

const [, , orange, , violet, slate] = accentColors;

export const userColumns = {
  title: 'User',
  cells: [
    { title: 'Role', width: 96 },
    { title: 'Last seen', width: 100 },
    { title: 'Devices', width: 56, isEndAligned: true },
  ],
  action: { title: 'Active', width: 64, isEndAligned: true },
};

function getRole({ isAdmin, isGuest }) {
  if (isGuest) return { label: 'Guest', color: orange };
  return isAdmin ? { label: 'Admin', color: violet } : { label: 'Member', color: slate };
}

function formatLastSeen({ isGuest, lastSeenAt }, timeContext) {
  if (lastSeenAt) return formatElapsedTime(lastSeenAt, timeContext);
  return isGuest ? '–' : 'Never';
}

export function UserRow({ user, timeContext, onPress }) {
  const { setActive, isDisabled } = useUserActions();
  const name = getMemberName(user);
  const role = getRole(user);
  const lastSeen = formatLastSeen(user, timeContext);
  const facts = user.isActive
    ? [user.lastSeenAt && lastSeen, user.deviceCount && formatCount(user.deviceCount, 'device')]
    : ['Deactivated'];

  return (
    <TableRow
      columns={userColumns}
      leading={<Avatar name={name} colorKey={user.id} isMuted={!user.isActive} size={38} />}
      title={name}
      subtitle={user.displayName && user.email}
      cells={[<Pill key="role" {...role} />, lastSeen, user.deviceCount?.toLocaleString() ?? '–']}
      summary={[role.label, ...facts].filter(Boolean).join(' · ')}
      action={
        <Switch
          key={user.id}
          accessibilityLabel={`${name} is active`}
          value={user.isActive}
          disabled={isDisabled}
          onValueChange={(isActive) => setActive(user, isActive)}
        />
      }
      onPress={onPress}
    />
  );
}
