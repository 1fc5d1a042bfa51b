import { useState } from 'react';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { useAdminUsers } from '../../../data/admin/adminHooks.js';
import { useLayout } from '../../../theme/index.js';
import { getStats } from '../overview/getStats.js';
import { getEmptyState } from '../parts/getEmptyState.js';
import { ListToolbar } from '../parts/ListToolbar.js';
import { SectionList } from '../parts/SectionList.js';
import { StatCards } from '../parts/StatCards.js';
import { ColumnHeaders } from '../parts/TableRow.js';
import { useListControls } from '../parts/useListControls.js';
import { userColumns, UserRow } from './UserRow.js';
import { UserSheet } from './UserSheet.js';

const filters = [
  { value: 'all', label: 'All', emptyState: { title: 'No users' } },
  { value: 'admins', label: 'Admins', emptyState: { title: 'No admins' } },
  {
    value: 'guests',
    label: 'Guests',
    emptyState: {
      title: 'No guests',
      message: 'People from outside your organization appear here once they join a workspace.',
    },
  },
  {
    value: 'deactivated',
    label: 'Deactivated',
    emptyState: {
      title: 'Nobody is deactivated',
      message: 'Switch someone off when they leave, and they lose access at once.',
    },
  },
];

function UserStats({ overview }) {
  const { users, devices, guests } = getStats(overview);
  return <StatCards stats={[users, devices, guests]} />;
}

export function UsersSection({ overviewQuery: { data: overview }, link, onOpen }) {
  const { isCompact } = useLayout();
  const timeContext = useTimeContext();
  const controls = useListControls(filters, link.filter);
  const list = useAdminUsers(controls.parameters);
  const [openUser, setOpenUser] = useState(null);

  return (
    <>
      <SectionList
        list={list}
        noun="users"
        header={overview && !isCompact && <UserStats overview={overview} />}
        toolbar={<ListToolbar controls={controls} placeholder="Search name or e-mail" />}
        columnHeaders={<ColumnHeaders columns={userColumns} />}
        emptyState={getEmptyState(controls, 'account-multiple-outline')}
        renderItem={(user) => (
          <UserRow user={user} timeContext={timeContext} onPress={() => setOpenUser(user)} />
        )}
      />
      {openUser && (
        <UserSheet person={openUser} onOpen={onOpen} onDismiss={() => setOpenUser(null)} />
      )}
    </>
  );
}
