import { Card, SwitchRow, useToast } from '../../../components/ui/index.js';
import { updatePolicy } from '../../../data/admin/adminCommands.js';
import { useAdminCommand, useIsOffline } from '../../../data/admin/useAdminQuery.js';

export function GuestPolicyCard({ policy: { allowsGuestInvitations } }) {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { run, isRunning } = useAdminCommand(updatePolicy);

  async function changePolicy(value) {
    const { isOk, errorMessage } = await run({ allowsGuestInvitations: value });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  return (
    <Card>
      <SwitchRow
        label="Members can invite guests"
        description={
          allowsGuestInvitations
            ? 'Workspace owners can share with people outside your organization.'
            : 'Only admins can invite people from outside. Current guests keep their access.'
        }
        icon="account-plus-outline"
        value={allowsGuestInvitations}
        disabled={isOffline || isRunning}
        onValueChange={changePolicy}
      />
    </Card>
  );
}
