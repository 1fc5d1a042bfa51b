import { Avatar } from '../../../components/ui/index.js';
import { useAdminUsers } from '../../../data/admin/adminHooks.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { PickerSheet } from './PickerSheet.js';
import { useSearch } from './useSearch.js';

function getRowProps(user) {
  const name = getMemberName(user);
  return {
    title: name,
    subtitle: user.displayName ? user.email : undefined,
    leading: <Avatar name={name} colorKey={user.id} isMuted={!user.isActive} size={36} />,
  };
}

/** Chooses one of the users that pass `filter`. Mount it while it is open. */
export function PersonPicker({ filter = 'all', ...props }) {
  const { search, searchProps } = useSearch();
  const list = useAdminUsers({ search, filter });
  return (
    <PickerSheet
      {...props}
      list={list}
      noun="people"
      searchProps={searchProps}
      getRowProps={getRowProps}
    />
  );
}
