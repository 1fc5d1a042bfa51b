import { Button } from '../../../components/ui/index.js';
import { revokeApiKey } from '../../../data/admin/adminCommands.js';
import { useIsOffline } from '../../../data/admin/useAdminQuery.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';

export function RevokeKeyButton({ apiKey, onRevoked, ...props }) {
  const isOffline = useIsOffline();
  const { run, isRunning } = useConfirmedCommand(revokeApiKey);

  async function confirmRevoke() {
    const isRevoked = await run({
      question: {
        title: `Revoke “${apiKey.label}”?`,
        message: 'Anything that uses this key stops working at once. This can’t be undone.',
        confirmLabel: 'Revoke key',
        isDestructive: true,
      },
      parameters: { keyId: apiKey.id },
      successMessage: 'Key revoked',
    });
    if (isRevoked) onRevoked?.();
  }

  return (
    <Button
      label="Revoke"
      accessibilityLabel={`Revoke ${apiKey.label}`}
      disabled={isOffline || isRunning}
      onPress={confirmRevoke}
      {...props}
    />
  );
}
