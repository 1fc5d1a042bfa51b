import { useState } from 'react';
import { formatElapsedTime, formatShortDate } from '../../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { Avatar, Banner, Button, Pill } from '../../../components/ui/index.js';
import { transferWorkspace } from '../../../data/admin/adminCommands.js';
import { useAdminWorkspace } from '../../../data/admin/adminHooks.js';
import { formatFileSize } from '../../../data/attachments/formatFileSize.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { DetailGroup, DetailItem, DetailSheet, DetailValue } from '../parts/Details.js';
import { PersonPicker } from '../parts/PersonPicker.js';
import { StaleBanner } from '../parts/StaleBanner.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';

function Owners({ owners }) {
  return (
    <DetailGroup title={owners.length > 1 ? 'Owners' : 'Owner'} emptyText="No owner">
      {owners.map((owner) => {
        const name = getMemberName(owner);
        return (
          <DetailItem
            key={owner.id}
            leading={<Avatar name={name} colorKey={owner.id} isMuted={!owner.isActive} size={36} />}
            title={name}
            subtitle={owner.displayName && owner.email}
            trailing={!owner.isActive && <Pill label="Deactivated" tone="warning" />}
          />
        );
      })}
    </DetailGroup>
  );
}

function Figures({ workspace }) {
  const timeContext = useTimeContext();
  const figures = {
    Members: workspace.memberCount.toLocaleString(),
    Guests: workspace.guestCount.toLocaleString(),
    Tables: workspace.tableCount.toLocaleString(),
    Rows: workspace.rowCount.toLocaleString(),
    Storage: formatFileSize(workspace.storageBytes),
    'Last activity': formatElapsedTime(workspace.lastActivityAt, timeContext),
    Created: formatShortDate(workspace.createdAt, timeContext),
  };
  return (
    <DetailGroup title="Size and use">
      {Object.entries(figures).map(([label, value]) => (
        <DetailValue key={label} label={label} value={value} />
      ))}
    </DetailGroup>
  );
}

/** The detail of `listedWorkspace`, which it reads again. Mount it while it is open. */
export function WorkspaceSheet({ listedWorkspace, onDismiss }) {
  const query = useAdminWorkspace(listedWorkspace.id);
  const workspace = query.data ?? listedWorkspace;
  const { run, isRunning } = useConfirmedCommand(transferWorkspace);
  const [isPicking, setIsPicking] = useState(false);

  function confirmTransfer(user) {
    const name = getMemberName(user);
    setIsPicking(false);
    run({
      question: {
        title: `Transfer “${workspace.name}” to ${name}?`,
        message:
          'They become its only owner and can see everything in it. The current owners become editors and are told by e-mail.',
        confirmLabel: 'Transfer',
      },
      parameters: { workspaceId: workspace.id, userId: user.id },
      successMessage: `${name} now owns ${workspace.name}`,
    });
  }

  return (
    <DetailSheet
      title={workspace.name}
      subtitle="Only its members see what’s inside."
      onDismiss={onDismiss}
      footer={
        <Button
          label="Transfer ownership"
          icon="account-switch-outline"
          variant={workspace.needsOwner ? 'primary' : 'secondary'}
          loading={isRunning}
          disabled={query.isOffline}
          onPress={() => setIsPicking(true)}
        />
      }
    >
      <StaleBanner query={{ ...query, data: workspace }} />
      {workspace.needsOwner && (
        <Banner
          tone="warning"
          title="Needs an owner"
          message="Nobody can change its tables or members until you transfer it."
        />
      )}
      <Owners owners={workspace.owners} />
      <Figures workspace={workspace} />
      {isPicking && (
        <PersonPicker
          title="Choose the new owner"
          subtitle={workspace.name}
          filter="activeMembers"
          onSelect={confirmTransfer}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </DetailSheet>
  );
}
