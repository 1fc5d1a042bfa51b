import { useState } from 'react';
import { formatCount } from '../../../components/format/formatCount.js';
import { formatElapsedTime } from '../../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { WorkspaceIcon } from '../../../components/workspaces/WorkspaceIcon.js';
import { useAdminWorkspaces } from '../../../data/admin/adminHooks.js';
import { formatFileSize } from '../../../data/attachments/formatFileSize.js';
import { getEmptyState } from '../parts/getEmptyState.js';
import { ListToolbar } from '../parts/ListToolbar.js';
import { SectionList } from '../parts/SectionList.js';
import { ColumnHeaders, TableRow } from '../parts/TableRow.js';
import { useListControls } from '../parts/useListControls.js';
import { describeOwners } from './describeWorkspace.js';
import { WorkspaceSheet } from './WorkspaceSheet.js';

const filters = [
  {
    value: 'all',
    label: 'All',
    emptyState: {
      title: 'No workspaces yet',
      message: 'The workspaces that your members create appear here.',
    },
  },
  {
    value: 'withGuests',
    label: 'With guests',
    emptyState: {
      title: 'No workspace has guests',
      message: 'Nothing is shared outside your organization.',
    },
  },
  {
    value: 'needsOwner',
    label: 'Needs an owner',
    emptyState: {
      tone: 'success',
      title: 'Every workspace has an owner',
      message: 'A workspace appears here when its only owner is deactivated.',
    },
  },
];

const columns = {
  title: 'Workspace and owner',
  cells: [
    { title: 'Members', width: 60, isEndAligned: true },
    { title: 'Guests', width: 48, isEndAligned: true },
    { title: 'Rows', width: 66, isEndAligned: true },
    { title: 'Storage', width: 68, isEndAligned: true },
    { title: 'Last activity', width: 92, isEndAligned: true },
  ],
};

function WorkspaceRow({ workspace, timeContext, onPress }) {
  const { memberCount, guestCount, rowCount, needsOwner } = workspace;
  const storage = formatFileSize(workspace.storageBytes);
  const lastActivity = formatElapsedTime(workspace.lastActivityAt, timeContext);
  const counts = [
    formatCount(memberCount, 'member'),
    guestCount > 0 && formatCount(guestCount, 'guest'),
    formatCount(rowCount, 'row'),
    storage,
  ];
  return (
    <TableRow
      columns={columns}
      leading={<WorkspaceIcon workspace={workspace} size={38} />}
      title={workspace.name}
      subtitle={describeOwners(workspace)}
      flag={needsOwner && { label: 'Needs an owner', icon: 'alert-outline', tone: 'warning' }}
      cells={[
        ...[memberCount, guestCount, rowCount].map((count) => count.toLocaleString()),
        storage,
        lastActivity,
      ]}
      summary={`${counts.filter(Boolean).join(' · ')}\nLast activity: ${lastActivity}`}
      onPress={onPress}
    />
  );
}

export function WorkspacesSection({ link }) {
  const timeContext = useTimeContext();
  const controls = useListControls(filters, link.filter);
  const list = useAdminWorkspaces(controls.parameters);
  const [openWorkspace, setOpenWorkspace] = useState(null);

  return (
    <>
      <SectionList
        list={list}
        noun="workspaces"
        toolbar={<ListToolbar controls={controls} placeholder="Search name or owner" />}
        columnHeaders={<ColumnHeaders columns={columns} />}
        emptyState={getEmptyState(controls, 'view-grid-outline')}
        renderItem={(workspace) => (
          <WorkspaceRow
            workspace={workspace}
            timeContext={timeContext}
            onPress={() => setOpenWorkspace(workspace)}
          />
        )}
      />
      {openWorkspace && (
        <WorkspaceSheet listedWorkspace={openWorkspace} onDismiss={() => setOpenWorkspace(null)} />
      )}
    </>
  );
}
