import { Button } from '../../../components/ui/index.js';
import { eraseDevice } from '../../../data/admin/adminCommands.js';
import { useIsOffline } from '../../../data/admin/useAdminQuery.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { getDeviceName } from '../devices/describeDevice.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';

export function EraseDeviceButton({ device, ...props }) {
  const isOffline = useIsOffline();
  const { run, isRunning } = useConfirmedCommand(eraseDevice);
  const deviceName = getDeviceName(device);

  function confirmErase() {
    run({
      question: {
        title: `Sign out and erase ${deviceName}?`,
        message: `It’s signed out at once, and erases its workspaces, messages and files the next time it connects. Changes that it hasn’t sent are kept until ${getMemberName(device.user)} signs in on it again.`,
        confirmLabel: 'Sign out and erase',
        isDestructive: true,
      },
      parameters: { deviceId: device.id },
      successMessage: `${deviceName} signed out`,
    });
  }

  return (
    <Button
      label="Sign out and erase"
      accessibilityLabel={`Sign out and erase ${deviceName}`}
      variant="dangerOutline"
      loading={isRunning}
      disabled={isOffline}
      onPress={confirmErase}
      {...props}
    />
  );
}
