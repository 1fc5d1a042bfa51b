import { setEmailsNotifications } from '../../data/account/accountCommands.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { useConnection } from '../../data/sync/syncHooks.js';
import { Card, SwitchRow, useToast } from '../ui/index.js';

const unavailableReasons = {
  offline: 'Connect to change this.',
  expired: 'Sign in again to change this.',
};

/** The account's setting for e-mail about unread notifications. The server stores it. */
export function EmailSwitchCard({ title }) {
  const { user } = useAccount();
  const showToast = useToast();
  const unavailableReason = unavailableReasons[useConnection()];
  const { run, isRunning } = useCommand(setEmailsNotifications);
  if (!user) return null;

  async function saveSetting(emailsNotifications) {
    if (isRunning) return;
    const { isOk, errorMessage } = await run({ emailsNotifications });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  const description = ['One e-mail for what is still unread after ten minutes.', unavailableReason];
  return (
    <Card title={title}>
      <SwitchRow
        label="E-mail me what I miss"
        description={description.filter(Boolean).join(' ')}
        value={isRunning ? !user.emailsNotifications : user.emailsNotifications}
        disabled={Boolean(unavailableReason)}
        onValueChange={saveSetting}
      />
    </Card>
  );
}
