import { Icon } from '../ui/index.js';

const deliveryMarks = {
  pending: { name: 'clock-outline', size: 'xs', accessibilityLabel: 'Waiting to send' },
  sent: { name: 'check', size: 'sm', accessibilityLabel: 'Sent' },
  read: { name: 'check-all', size: 'sm', color: 'accentText', accessibilityLabel: 'Read' },
  failed: { name: 'alert-circle', size: 'sm', color: 'error', accessibilityLabel: 'Not sent' },
};

export function DeliveryMark({ delivery }) {
  return <Icon {...deliveryMarks[delivery]} />;
}
