import { roleDetails } from '../../../components/members/roleDetails.js';
import { Button, Pill, SwitchRow } from '../../../components/ui/index.js';
import { WorkspaceIcon } from '../../../components/workspaces/WorkspaceIcon.js';
import { useAdminUser } from '../../../data/admin/adminHooks.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { DetailGroup, DetailItem, DetailSheet } from '../parts/Details.js';
import { QueryPlaceholder } from '../parts/QueryState.js';
import { StaleBanner } from '../parts/StaleBanner.js';
import { UserDevices } from './UserDevices.js';
import { useUserActions } from './useUserActions.js';

function UserAccess({ user }) {
  const { setActive, setAdmin, isDisabled } = useUserActions();
  return (
    <DetailGroup title="Access">
      <SwitchRow
        label="Active"
        description={
          user.isGuest ? 'Can open the workspaces shared with them.' : 'Can sign in and sync.'
        }
        value={user.isActive}
        disabled={isDisabled}
        onValueChange={(isActive) => setActive(user, isActive)}
      />
      {!user.isGuest && (
        <SwitchRow
          label="Admin"
          description="Can use this console."
          value={user.isAdmin}
          disabled={isDisabled}
          onValueChange={(isAdmin) => setAdmin(user, isAdmin)}
        />
      )}
    </DetailGroup>
  );
}

function UserWorkspaces({ workspaces }) {
  return (
    <DetailGroup title="Workspaces" emptyText="Not in any of your organization’s workspaces.">
      {workspaces.map((workspace) => {
        const { label, color } = roleDetails[workspace.role];
        return (
          <DetailItem
            key={workspace.id}
            leading={<WorkspaceIcon workspace={workspace} size={32} />}
            title={workspace.name}
            trailing={<Pill label={workspace.isOnlyOwner ? 'Only owner' : label} color={color} />}
          />
        );
      })}
    </DetailGroup>
  );
}

/** The detail of one user. `person` names them while it loads. Mount it while it is open. */
export function UserSheet({ person, onOpen, onDismiss }) {
  const query = useAdminUser(person.id);
  const user = query.data;
  const name = getMemberName(person);

  function openActivity() {
    onDismiss();
    onOpen({ section: 'audit', actorId: person.id, actorName: name });
  }

  return (
    <DetailSheet
      title={name}
      subtitle={person.displayName && person.email}
      size="large"
      onDismiss={onDismiss}
      footer={
        <Button
          label="Show their actions"
          icon="text-box-search-outline"
          variant="secondary"
          onPress={openActivity}
        />
      }
    >
      <StaleBanner query={query} />
      {user ? (
        <>
          <UserAccess user={user} />
          <UserDevices user={user} />
          <UserWorkspaces workspaces={user.workspaces} />
        </>
      ) : (
        <QueryPlaceholder query={query} noun="user" />
      )}
    </DetailSheet>
  );
}
