import { formatElapsedTime } from '../../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { IconTile, Pill } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { describeSoftware, getDeviceIcon, getDeviceName } from '../devices/describeDevice.js';
import { DetailGroup, DetailItem } from '../parts/Details.js';
import { EraseDeviceButton } from './EraseDeviceButton.js';

function SignedInDevice({ device, timeContext }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const lastSync = `Last sync: ${formatElapsedTime(device.lastSyncAt, timeContext)}`;
  const details = [describeSoftware(device), lastSync, device.isExpired && 'Session expired'];
  const tone = device.isStale || device.isExpired ? 'warning' : 'info';
  const style = isCompact && styles.below;
  const action = device.isCurrent ? (
    <Pill label="This device" tone="info" style={style} />
  ) : (
    <EraseDeviceButton device={device} style={style} />
  );
  return (
    <DetailItem
      leading={<IconTile icon={getDeviceIcon(device)} tone={tone} size={36} />}
      title={getDeviceName(device)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={!isCompact && action}
    >
      {isCompact && action}
    </DetailItem>
  );
}

function SignedOutDevice({ device, timeContext }) {
  const signOutTime = formatElapsedTime(device.signedOutAt, timeContext);
  return (
    <DetailItem
      leading={<IconTile icon={getDeviceIcon(device)} tone="neutral" size={36} />}
      title={getDeviceName(device)}
      subtitle={`Signed out: ${signOutTime}${device.erasedAt ? '' : ' · Erases when it next connects'}`}
      trailing={
        device.erasedAt ? (
          <Pill label="Erased" icon="check" tone="success" />
        ) : (
          <Pill label="Waiting" icon="clock-outline" tone="warning" />
        )
      }
    />
  );
}

export function UserDevices({ user: { isGuest, devices, signedOutDevices } }) {
  const timeContext = useTimeContext();
  return (
    <DetailGroup
      title="Devices"
      emptyText={
        isGuest ? 'A guest’s devices aren’t managed here.' : 'Not signed in on any device.'
      }
    >
      {devices.map((device) => (
        <SignedInDevice key={device.id} device={device} timeContext={timeContext} />
      ))}
      {signedOutDevices.map((device) => (
        <SignedOutDevice key={device.id} device={device} timeContext={timeContext} />
      ))}
    </DetailGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  below: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
