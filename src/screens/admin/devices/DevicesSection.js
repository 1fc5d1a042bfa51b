import { useState } from 'react';
import { formatElapsedTime } from '../../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { IconTile, Pill } from '../../../components/ui/index.js';
import { useAdminDevices } from '../../../data/admin/adminHooks.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { useLayout } from '../../../theme/index.js';
import { getEmptyState } from '../parts/getEmptyState.js';
import { ListToolbar } from '../parts/ListToolbar.js';
import { SectionList } from '../parts/SectionList.js';
import { ColumnHeaders, TableRow } from '../parts/TableRow.js';
import { useListControls } from '../parts/useListControls.js';
import { UserSheet } from '../users/UserSheet.js';
import { getDeviceIcon, getDeviceName } from './describeDevice.js';

const filters = [
  {
    value: 'all',
    label: 'All',
    emptyState: { title: 'No devices', message: 'A device appears here when a member signs in.' },
  },
  {
    value: 'stale',
    label: 'Not syncing',
    emptyState: {
      tone: 'success',
      title: 'Every device is syncing',
      message: 'All of them have synced in the last 7 days.',
    },
  },
];

const columns = {
  title: 'Device',
  cells: [
    { title: 'App version', width: 88 },
    { title: 'Last sync', width: 104 },
    { title: 'Status', width: 108 },
  ],
};

function getStatus({ isCurrent, isStale }) {
  if (isCurrent) return { label: 'This device', tone: 'info' };
  if (isStale) return { label: 'Not syncing', icon: 'alert-outline', tone: 'warning' };
  return { label: 'In use', tone: 'success' };
}

function DeviceRow({ device, timeContext, onPress }) {
  const { isCompact } = useLayout();
  const lastSync = formatElapsedTime(device.lastSyncAt, timeContext);
  const status = getStatus(device);
  const version = device.appVersion && `Version ${device.appVersion}`;
  return (
    <TableRow
      columns={columns}
      leading={
        <IconTile
          icon={getDeviceIcon(device)}
          tone={device.isStale ? 'warning' : 'info'}
          size={38}
        />
      }
      title={getDeviceName(device)}
      subtitle={getMemberName(device.user)}
      cells={[device.appVersion ?? '–', lastSync, <Pill key="status" {...status} />]}
      summary={[version, `Last sync: ${lastSync}`].filter(Boolean).join(' · ')}
      flag={isCompact && (device.isStale || device.isCurrent) ? status : null}
      onPress={onPress}
    />
  );
}

export function DevicesSection({ link, onOpen }) {
  const timeContext = useTimeContext();
  const controls = useListControls(filters, link.filter);
  const list = useAdminDevices(controls.parameters);
  const [openUser, setOpenUser] = useState(null);

  return (
    <>
      <SectionList
        list={list}
        noun="devices"
        toolbar={<ListToolbar controls={controls} placeholder="Search person, model or version" />}
        columnHeaders={<ColumnHeaders columns={columns} />}
        emptyState={getEmptyState(controls, 'tablet-cellphone')}
        renderItem={(device) => (
          <DeviceRow
            device={device}
            timeContext={timeContext}
            onPress={() => setOpenUser(device.user)}
          />
        )}
      />
      {openUser && (
        <UserSheet person={openUser} onOpen={onOpen} onDismiss={() => setOpenUser(null)} />
      )}
    </>
  );
}
